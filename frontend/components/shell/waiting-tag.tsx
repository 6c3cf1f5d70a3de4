import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/tag';

/** Marks a change that is queued and not yet in force. */
export function WaitingTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag tone="straw" icon="time-outline" title={t('common.waitingToSend')} />;
}
