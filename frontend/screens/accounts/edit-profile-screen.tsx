import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { MAX_BIO_LENGTH, profile, type ProfileChanges } from '@wellmet/contract/accounts';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IdentityFields } from '@/components/accounts/identity-fields';
import { PhotoPicker } from '@/components/accounts/photo-picker';
import { FormField } from '@/components/forms/form-field';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Button } from '@/components/ui/button';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { savedMe } from '@/store/saved/accounts';
import { selectWaitingProfileChanges } from '@/store/selectors/accounts';
import { editProfile } from '@/store/writes/accounts';

const details = profile.omit({ visibility: true });

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const me = useAppSelector(savedMe.select);
  const waiting = useAppSelector(selectWaitingProfileChanges);
  const { name = '', title = '', company = '', bio = '' } = { ...me, ...waiting };
  const form = useForm({
    resolver: zodResolver(details),
    defaultValues: { name, title, company, bio },
  });
  const { control, handleSubmit } = form;
  const guard = useDiscardGuard(useFormState({ control }).isDirty);

  function save(changes: ProfileChanges): void {
    dispatch(editProfile.queue(changes));
    guard.release();
    navigation.goBack();
  }

  return (
    <ScrollScreen
      title={t('profile.edit')}
      guard={guard}
      footer={<Button title={t('common.save')} onPress={handleSubmit(save)} />}
    >
      {me && <PhotoPicker me={me} />}
      <FormProvider {...form}>
        <IdentityFields />
      </FormProvider>
      <FormField
        control={control}
        name="bio"
        label={t('profile.fields.bio')}
        limit={MAX_BIO_LENGTH}
        multiline
      />
    </ScrollScreen>
  );
}
