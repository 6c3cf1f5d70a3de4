import type { Profile } from '@wellmet/contract/accounts';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/forms/form-field';

/** Name, title and company, inside a `FormProvider` whose values hold them. */
export function IdentityFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<Pick<Profile, 'name' | 'title' | 'company'>>();
  const words = { control, autoCapitalize: 'words' } as const;
  const leadsOn = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

  return (
    <>
      <FormField
        {...words}
        {...leadsOn}
        name="name"
        label={t('profile.fields.name')}
        autoComplete="name"
        onSubmitEditing={() => setFocus('title')}
      />
      <FormField
        {...words}
        {...leadsOn}
        name="title"
        label={t('profile.fields.title')}
        textContentType="jobTitle"
        onSubmitEditing={() => setFocus('company')}
      />
      <FormField
        {...words}
        name="company"
        label={t('profile.fields.company')}
        textContentType="organizationName"
      />
    </>
  );
}
