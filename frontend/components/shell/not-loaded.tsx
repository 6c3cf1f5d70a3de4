import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '@/components/ui/states';
import type { Source } from '@/hooks/use-saved-copy';
import { useTask } from '@/hooks/use-task';

/** Stands where data would be: as loading, or as the reason it failed with a way to try again. */
export function NotLoaded({ source }: { source: Omit<Source, 'isLoaded'> }): ReactNode {
  const { t } = useTranslation();
  const retry = useTask(source.refresh);

  if (!source.failure) return <LoadingState />;
  return (
    <EmptyState
      icon={source.failure.status === 0 ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.couldNotLoad')}
      text={source.failure.message}
      action={{ title: t('common.tryAgain'), busy: retry.isRunning, onPress: retry.run }}
    />
  );
}
