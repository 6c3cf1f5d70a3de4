import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeCard } from '@/components/badge/badge-card';
import { NotLoaded } from '@/components/shell/not-loaded';
import { ScrollScreen } from '@/components/shell/scroll-screen';
import { Text } from '@/components/ui/text';
import { useFullBrightness } from '@/hooks/use-full-brightness';
import { useSavedCopy } from '@/hooks/use-saved-copy';
import { savedBadge } from '@/store/saved/badge';

export function BadgeScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useSavedCopy(savedBadge);
  useFullBrightness();

  if (!source.data) {
    return (
      <ScrollScreen title={t('badge.title')}>
        <NotLoaded source={source} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title={t('badge.title')} ground="teal">
      <BadgeCard badge={source.data} />
      <Text color="mist" centered>
        {t('badge.hint')}
      </Text>
    </ScrollScreen>
  );
}
