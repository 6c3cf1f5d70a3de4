import { zodResolver } from '@hookform/resolvers/zod';
import { invitee, type Invitee } from '@wellmet/contract/invitations';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/forms/form-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppDispatch } from '@/hooks/use-store';
import { addAttendee } from '@/store/writes/attendees';

export function AddAttendeeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editionId = useOpenEdition().id;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(invitee),
    defaultValues: { email: '', name: '', company: '' },
  });
  const { isDirty } = useFormState({ control });

  const submit = handleSubmit((person: Invitee) => {
    dispatch(addAttendee.queue({ editionId, invitee: person }));
    onClose();
  });

  // Autofill is off because it would offer the organizer's own details.
  return (
    <Sheet
      title={t('attendees.add.title')}
      hasEdits={isDirty}
      onClose={onClose}
      footer={<Button icon="mail-outline" title={t('attendees.add.confirm')} onPress={submit} />}
    >
      <FormField
        control={control}
        name="email"
        label={t('attendees.add.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('name')}
      />
      <FormField
        control={control}
        name="name"
        label={t('attendees.add.name')}
        hint={t('attendees.add.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('company')}
      />
      <FormField
        control={control}
        name="company"
        label={t('attendees.add.company')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
