import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useAppSelector } from '@/hooks/use-store';
import { savedMe } from '@/store/saved/accounts';

/** Says what a request shows of its sender, before it is sent. */
export function RequestDisclosure(): ReactNode {
  const { t } = useTranslation();
  const visibility = useAppSelector((state) => savedMe.select(state)?.visibility ?? 'public');
  return <Notice icon="eye-outline" text={t(`connections.discloses.${visibility}`)} />;
}
