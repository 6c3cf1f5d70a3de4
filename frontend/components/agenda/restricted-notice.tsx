import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { savedBadge } from '@/store/saved/badge';

export function RestrictedNotice({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const badge = useSavedCopy(savedBadge).data;
  const isAllowed = badge?.allowedSessionIds.includes(sessionId);
  const standing = isAllowed ? 'allowed' : 'notAllowed';

  return (
    <Notice
      tone={isAllowed ? 'mint' : 'straw'}
      icon={isAllowed ? 'lock-open-outline' : 'lock-closed-outline'}
      title={t('agenda.restricted.title')}
      text={t(`agenda.restricted.${badge ? standing : 'unknown'}`)}
    />
  );
}
