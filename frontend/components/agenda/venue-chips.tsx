import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { useIsNarrow } from '@/hooks/use-is-narrow';

/** The ways from the agenda to the map and the sponsors. */
export function VenueChips(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();

  return (
    <>
      <Chip
        icon={isNarrow ? undefined : 'map-outline'}
        title={t('map.title')}
        onPress={() => navigation.navigate('Map', {})}
      />
      <Chip
        icon={isNarrow ? undefined : 'ribbon-outline'}
        title={t('sponsors.title')}
        onPress={() => navigation.navigate('Sponsors')}
      />
    </>
  );
}
