import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Session, SessionFields } from '@wellmet/contract/agenda';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/edition-editor/delete-button';
import { FormField } from '@/components/forms/form-field';
import { AccessListLink } from '@/components/manage/access-list-link';
import { OverlapWarning } from '@/components/manage/overlap-warning';
import { RoomField } from '@/components/manage/room-field';
import { blankSession, draftOf, sessionResolver } from '@/components/manage/session-draft';
import { SessionTimes } from '@/components/manage/session-times';
import { TrackField } from '@/components/manage/track-field';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/error-text';
import { SwitchRow } from '@/components/ui/list-row';
import { useItemEditor } from '@/hooks/use-item-editor';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useAppDispatch } from '@/hooks/use-store';
import { showToast } from '@/store/toast';
import { sessionWrites } from '@/store/writes/agenda';

/** Without a session it makes a new one, on `day` or else on the edition's first. */
type Props = StaticScreenProps<{ session?: Session; day?: string }>;

export function SessionEditorScreen({ route }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { timezone, startDate } = useOpenEdition();
  const { session: before, day = startDate } = route.params;
  const [opened] = useState(() => before ?? { id: randomUUID(), ...blankSession(day, timezone) });
  const { control, handleSubmit } = useForm({
    resolver: sessionResolver(opened, timezone),
    defaultValues: draftOf(opened, timezone),
  });
  const { isDirty, errors } = useFormState({ control });
  const restricted = useController({ control, name: 'restricted' }).field;
  const editor = useItemEditor(sessionWrites, before, isDirty);

  function save(fields: SessionFields): void {
    const session = { ...opened, ...fields };
    editor.save(session);
    if (session.restricted && !opened.restricted) {
      navigation.dispatch(StackActions.replace('SessionEditor', { session }));
      dispatch(showToast({ message: t('manage.sessions.chooseWhoEnters') }));
    } else {
      navigation.goBack();
    }
  }

  const bin = before && (
    <DeleteButton
      title={t('manage.sessions.delete')}
      name={before.title}
      text={t('manage.sessions.deleteText')}
      onDelete={() => editor.remove(before)}
    />
  );
  const footer = (
    <>
      {Object.keys(errors).length > 0 && <ErrorText message={t('manage.sessions.checkFields')} />}
      <Button title={t('common.save')} onPress={handleSubmit(save)} />
    </>
  );

  return (
    <ScrollScreen
      title={t(before ? 'manage.sessions.edit' : 'manage.sessions.add')}
      actions={bin}
      guard={editor.guard}
      footer={footer}
    >
      {opened.restricted && <AccessListLink sessionId={opened.id} />}
      <FormField control={control} name="title" label={t('manage.sessions.title')} />
      <SessionTimes control={control} />
      <OverlapWarning control={control} session={opened} />
      <RoomField control={control} />
      <TrackField control={control} />
      <FormField
        control={control}
        name="speakers"
        label={t('manage.sessions.speakers')}
        hint={t('manage.sessions.speakersHint')}
        autoCapitalize="words"
        autoCorrect={false}
        multiline
      />
      <FormField control={control} name="description" label={t('manage.description')} multiline />
      <FormField
        control={control}
        name="capacity"
        label={t('manage.sessions.capacity')}
        hint={t('manage.sessions.capacityHint')}
        icon="people-outline"
        inputMode="numeric"
      />
      <RowCard>
        <SwitchRow
          icon="lock-closed-outline"
          title={t('agenda.restricted.title')}
          detail={t('manage.sessions.restrictedHint')}
          isOn={restricted.value}
          onChange={restricted.onChange}
        />
      </RowCard>
    </ScrollScreen>
  );
}
