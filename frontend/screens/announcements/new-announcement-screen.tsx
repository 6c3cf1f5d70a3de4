import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  MAX_ANNOUNCEMENT_BODY_LENGTH,
  MAX_ANNOUNCEMENT_TITLE_LENGTH,
  newAnnouncement,
  type NewAnnouncement,
} from '@wellmet/contract/announcements';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { PostSheet } from '@/components/announcements/post-sheet';
import { FormField } from '@/components/forms/form-field';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useOpenEdition } from '@/hooks/use-open-edition';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppDispatch } from '@/hooks/use-store';
import type { UnpostedAnnouncement } from '@/store/api/announcements';
import { savedReach } from '@/store/saved/announcements';
import { postAnnouncement } from '@/store/writes/announcements';
import { sizes } from '@/styles/tokens';

const BLANK: NewAnnouncement = { title: '', body: '', push: false };

export function NewAnnouncementScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const editionId = useOpenEdition().id;
  const reach = useSavedCopy(savedReach).data;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newAnnouncement),
    defaultValues: BLANK,
  });
  const { value: push = false, onChange: setPush } = useController({ control, name: 'push' }).field;
  const guard = useDiscardGuard(useFormState({ control }).isDirty);
  const [unconfirmed, setUnconfirmed] = useState<UnpostedAnnouncement>();

  // The id is made before the confirmation, so that a double tap there posts once.
  function askToConfirm(fields: NewAnnouncement): void {
    Keyboard.dismiss();
    setUnconfirmed({ ...fields, editionId, id: randomUUID() });
  }

  function post(announcement: UnpostedAnnouncement): void {
    setUnconfirmed(undefined);
    dispatch(postAnnouncement.queue(announcement));
    guard.release();
    navigation.navigate('Home', undefined, { pop: true });
  }

  return (
    <ScrollScreen
      title={t('announcements.compose.title')}
      guard={guard}
      footer={
        <Button title={t('announcements.compose.action')} onPress={handleSubmit(askToConfirm)} />
      }
    >
      <FormField
        control={control}
        name="title"
        label={t('announcements.compose.titleLabel')}
        placeholder={t('announcements.compose.titleExample')}
        limit={MAX_ANNOUNCEMENT_TITLE_LENGTH}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('body')}
      />
      <FormField
        control={control}
        name="body"
        label={t('announcements.compose.bodyLabel')}
        placeholder={t('announcements.compose.bodyExample')}
        limit={MAX_ANNOUNCEMENT_BODY_LENGTH}
        multiline
        style={styles.body}
      />
      {reach?.isPushSetUp === false ? (
        <Notice
          tone="sand"
          icon="notifications-off-outline"
          title={t('announcements.compose.noPush')}
          text={t('announcements.compose.noPushText')}
        />
      ) : (
        <RowCard>
          <SwitchRow
            icon="notifications-outline"
            title={t('announcements.compose.push')}
            detail={t('announcements.compose.pushDetail')}
            isOn={push}
            onChange={setPush}
          />
        </RowCard>
      )}
      {unconfirmed && (
        <PostSheet
          withPush={unconfirmed.push}
          onPost={() => post(unconfirmed)}
          onClose={() => setUnconfirmed(undefined)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: sizes.control * 4 },
});
