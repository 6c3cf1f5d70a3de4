import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './text';

const SHOWN_FROM_SHARE = 0.9;

/** For a limit that few texts come near. It draws nothing until this one does. */
export function NearLimitCounter({ used, limit }: { used: number; limit: number }): ReactNode {
  const { t } = useTranslation();
  if (used < limit * SHOWN_FROM_SHARE) return null;
  return (
    <Text preset="caption" color="muted">
      {t('common.counter', { used, limit })}
    </Text>
  );
}
