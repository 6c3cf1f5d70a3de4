import { useIsFocused } from '@react-navigation/native';
import type { Edition } from '@wellmet/contract/editions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useTask } from '@/hooks/use-task';
import { offerDeclined, selectIsPushOfferDue } from '@/store/push/slice';
import { askPushPermission } from '@/store/push/thunks';

/** Gives the reason for notifications on entering an event, before the phone asks its question. */
export function PushOffer({ edition }: { edition: Edition }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isDue = useAppSelector((state) => selectIsPushOfferDue(state, edition.id));
  const asking = useTask(() => dispatch(askPushPermission()));

  if (!isDue || !isFocused) return null;
  return (
    <ConfirmSheet
      title={t('announcements.push.offer')}
      text={t('announcements.push.reason', { name: edition.name })}
      confirm={{
        title: t('announcements.push.turnOn'),
        variant: 'primary',
        icon: 'notifications-outline',
        onPress: asking.run,
      }}
      error={asking.error}
      cancelTitle={t('announcements.push.notNow')}
      onClose={() => dispatch(offerDeclined(edition.id))}
    />
  );
}
