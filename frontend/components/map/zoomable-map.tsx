import type { Room, VenueMap } from '@wellmet/contract/agenda';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { NotLoaded } from '@/components/shell/not-loaded';
import { ScrollPage } from '@/components/shell/scroll-screen';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { noAnswer } from '@/store/api/failure';
import { syncMapImages } from '@/store/saved/map-images';
import { colors } from '@/styles/tokens';
import { layOut, type Size, type Spot } from './geometry';
import { MapPin } from './map-pin';
import { useMapGestures } from './use-map-gestures';

interface Props {
  map: VenueMap;
  rooms: Room[];
  chosenRoomId?: string;
  onPressPin?: (roomId: string) => void;
  onTapSpot?: (spot: Spot) => void;
}

/** The venue's image with the rooms' pins. It takes all the space that its siblings leave. */
export function ZoomableMap({ map, rooms, chosenRoomId, onPressPin, onTapSpot }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const uri = useAppSelector((state) => state.mapImages[map.url]);
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const layout = layOut(map, frame);
  const { gesture, zoom } = useMapGestures(layout, onTapSpot);

  const magnified = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const sameSize = useAnimatedStyle(() => ({ transform: [{ scale: 1 / zoom.get().scale }] }));

  if (!uri) {
    const failure = uri === null ? noAnswer() : undefined;
    return (
      <ScrollPage>
        <NotLoaded source={{ failure, refresh: () => dispatch(syncMapImages()) }} />
      </ScrollPage>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <Animated.View style={[layout.image, magnified]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={t('map.image')}
            allowDownscaling={false}
            cachePolicy="none"
            style={styles.image}
          />
          {rooms.map((room) => (
            <MapPin
              key={room.id}
              room={room}
              isChosen={room.id === chosenRoomId}
              onPress={onPressPin && (() => onPressPin(room.id))}
              style={sameSize}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.sand,
  },
  image: { flex: 1, pointerEvents: 'none' },
});
