import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectPushPermission } from '@/store/push/slice';
import { askPushPermission } from '@/store/push/thunks';

/** The way to notifications for someone who passed on them. Draws nothing while they are on. */
export function PushOffNotice(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectPushPermission);
  if (!permission || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { title: t('announcements.push.settings'), onPress: push.openSettings }
      : { title: t('announcements.push.turnOn'), onPress: () => dispatch(askPushPermission()) };

  return (
    <Notice
      tone="sand"
      icon="notifications-off-outline"
      title={t('announcements.push.off')}
      text={t('announcements.push.offText')}
      action={action}
    />
  );
}
