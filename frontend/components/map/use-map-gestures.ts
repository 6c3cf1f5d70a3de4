import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { panned, spotAt, WHOLE_MAP, zoomed, type Layout, type Spot, type Zoom } from './geometry';

const DOUBLE_TAP_FACTOR = 2.5;

/** Pinch, pan and double tap, and a single tap on a spot if anyone listens. */
export function useMapGestures(
  layout: Layout,
  onTapSpot?: (spot: Spot) => void,
): { gesture: ComposedGesture; zoom: SharedValue<Zoom> } {
  const zoom = useSharedValue(WHOLE_MAP);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    zoom.set(zoomed(layout, zoom.get(), scaleChange, { x: focalX, y: focalY }));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      zoom.set(panned(layout, zoom.get(), { x: changeX, y: changeY }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart((finger) => {
      'worklet';
      const isZoomedIn = zoom.get().scale > 1;
      const goal = isZoomedIn ? WHOLE_MAP : zoomed(layout, WHOLE_MAP, DOUBLE_TAP_FACTOR, finger);
      zoom.set(withTiming({ ...goal }));
    });

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .enabled(onTapSpot !== undefined)
    .runOnJS(true)
    .onStart((finger) => {
      const spot = spotAt(layout, zoom.get(), finger);
      if (spot) onTapSpot?.(spot);
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap)),
    zoom,
  };
}
