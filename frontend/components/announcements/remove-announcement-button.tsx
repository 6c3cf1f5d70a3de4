import { useNavigation } from '@react-navigation/native';
import type { Announcement } from '@wellmet/contract/announcements';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useAppDispatch } from '@/hooks/use-store';
import { removeAnnouncement } from '@/store/writes/announcements';

export function RemoveAnnouncementButton({
  announcement,
}: {
  announcement: Announcement;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  function remove(): void {
    setIsAsking(false);
    dispatch(removeAnnouncement.queue(announcement));
    navigation.goBack();
  }

  return (
    <>
      <Button
        variant="quietDanger"
        icon="trash-outline"
        title={t('announcements.remove.action')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('announcements.remove.title')}
          text={t(
            announcement.push ? 'announcements.remove.pushedText' : 'announcements.remove.text',
          )}
          confirm={{ title: t('common.remove'), onPress: remove }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
