import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 375;

/** Whether a small phone, or large text, makes a row of controls give something up. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_BELOW;
}
