import type { Reach } from '@wellmet/contract/announcements';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsOffline } from '@/store/reachability';
import { savedReach } from '@/store/saved/announcements';

function describePush(reach: Reach | undefined): string {
  if (!reach) return t('announcements.confirm.pushUncounted');
  if (reach.peopleWithPush === 0) return t('announcements.confirm.pushToNobody');
  return t('announcements.confirm.push', { count: reach.peopleWithPush });
}

interface Props {
  withPush: boolean;
  onPost: () => void;
  onClose: () => void;
}

/** The last step before posting, which says how many people it reaches. */
export function PostSheet({ withPush, onPost, onClose }: Props): ReactNode {
  const reach = useSavedCopy(savedReach).data;
  const isOffline = useAppSelector(selectIsOffline);
  const sentences = [
    t('announcements.confirm.feed'),
    withPush ? describePush(reach) : t('announcements.confirm.noPush'),
    isOffline && t('announcements.confirm.offline'),
  ];

  return (
    <ConfirmSheet
      title={
        reach
          ? t('announcements.confirm.title', { count: reach.people })
          : t('announcements.confirm.titleUncounted')
      }
      text={sentences.filter(Boolean).join(' ')}
      confirm={{
        title: t('announcements.confirm.action'),
        variant: 'primary',
        icon: 'megaphone-outline',
        onPress: onPost,
      }}
      cancelTitle={t('common.discard.cancel')}
      onClose={onClose}
    />
  );
}
