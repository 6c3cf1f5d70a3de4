import type { Room } from '@wellmet/contract/agenda';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/ui/touchable';
import { useAppSelector } from '@/hooks/use-store';
import { savedAgenda } from '@/store/saved/agenda';
import { colors, radii, sizes } from '@/styles/tokens';
import { MapPin } from './map-pin';

/** The part of the map around one room. Draws nothing without a map or a pin. */
export function MapPreview({ room, onPress }: { room: Room; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const map = useAppSelector((state) => savedAgenda.select(state)?.map);
  const uri = useAppSelector((state) => map && state.mapImages[map.url]);
  if (!map || !uri || room.mapY === null) return null;

  // A pin that is a third of the way down the image ends up a third of the way down the window.
  const placement: ViewStyle = {
    aspectRatio: map.width / map.height,
    top: `${room.mapY * 100}%`,
    transform: [{ translateY: `${room.mapY * -100}%` }],
  };

  return (
    <Touchable aria-label={t('map.show')} onPress={onPress} style={styles.window}>
      <View style={[styles.map, placement]}>
        <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
        <MapPin room={room} isChosen />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  window: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.line,
    backgroundColor: colors.sand,
  },
  map: { position: 'absolute', width: '100%' },
});
