import { zodResolver } from '@hookform/resolvers/zod';
import { profile, type ProfileChanges } from '@wellmet/contract/accounts';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Sheet } from '@/components/ui/sheet';
import { useAppDispatch } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { accountsApi } from '@/store/api/accounts';
import { isNameless, savedMe } from '@/store/saved/accounts';
import { IdentityFields } from './identity-fields';
import { VisibilityChoices } from './visibility-choices';

const aboutYou = profile.omit({ bio: true });

interface Props {
  onDone: () => void;
  onClose: () => void;
}

function AboutYouSheet({ onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [editProfile] = accountsApi.useEditProfileMutation();
  const form = useForm({
    resolver: zodResolver(aboutYou),
    defaultValues: { name: '', title: '', company: '' },
  });
  const { control, handleSubmit } = form;
  const visibility = useController({ control, name: 'visibility' });
  const { dirtyFields } = useFormState({ control });

  const saving = useTask(async (changes: ProfileChanges) => {
    dispatch(savedMe.replace(await editProfile(changes).unwrap()));
    onClose();
    onDone();
  });

  const footer = (
    <>
      <ErrorText message={saving.error ?? visibility.fieldState.error?.message} />
      <Button
        title={t('common.continue')}
        busy={saving.isRunning}
        onPress={handleSubmit(saving.run)}
      />
    </>
  );

  return (
    <Sheet
      title={t('profile.aboutYou')}
      hasEdits={Object.keys(dirtyFields).length > 0}
      onClose={onClose}
      footer={footer}
    >
      <FormProvider {...form}>
        <IdentityFields />
      </FormProvider>
      <VisibilityChoices value={visibility.field.value} onChange={visibility.field.onChange} />
    </Sheet>
  );
}

interface AboutYou {
  /** Runs the step at once, or after "About you" for someone who has no name yet. */
  before: (step: () => void) => Promise<void>;
  sheet: ReactNode;
}

export function useAboutYou(): AboutYou {
  const dispatch = useAppDispatch();
  const [next, setNext] = useState<{ step: () => void }>();

  return {
    async before(step) {
      if (await dispatch(isNameless())) setNext({ step });
      else step();
    },
    sheet: next && <AboutYouSheet onDone={next.step} onClose={() => setNext(undefined)} />,
  };
}
