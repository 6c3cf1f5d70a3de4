import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/sheet';
import type { DiscardGuard } from '@/hooks/use-discard-guard';

export function DiscardQuestion({ guard }: { guard: DiscardGuard }): ReactNode {
  const { t } = useTranslation();
  if (!guard.isAsking) return null;
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirm={{ title: t('common.discard.confirm'), onPress: guard.discard }}
      cancelTitle={t('common.discard.cancel')}
      onClose={guard.stay}
    />
  );
}
