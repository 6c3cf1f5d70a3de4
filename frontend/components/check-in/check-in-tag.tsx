import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/tag';
import { useCheckInTime } from '@/hooks/use-check-in-time';
import type { Tone } from '@/styles/tokens';

interface Props {
  checkedInAt: string | null;
  tone?: Tone;
}

export function CheckInTag({ checkedInAt, tone }: Props): ReactNode {
  const { t } = useTranslation();
  const timeOf = useCheckInTime();

  if (!checkedInAt) return <Tag tone="sand" title={t('badge.notCheckedIn')} />;
  const title = t('badge.checkedInAt', { time: timeOf(checkedInAt) });
  return <Tag tone={tone} icon="checkmark-circle" title={title} />;
}
