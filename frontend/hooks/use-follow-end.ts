import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type Ref } from 'react';

const NEAR_THE_END = 0.2;

const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_THE_END,
};

type Following<Item> = Partial<FlashListProps<Item>> & { ref: Ref<FlashListRef<Item>> };

/**
 * Props that start a list at its end and keep it there, unless the reader has scrolled away.
 * A new `jumpKey` goes to the end from anywhere.
 */
export function useFollowEnd<Item>(jumpKey: string | undefined): Following<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const isAtEnd = useRef(true);

  useEffect(() => {
    if (jumpKey) ref.current?.scrollToEnd({ animated: false });
  }, [jumpKey]);

  return {
    ref,
    maintainVisibleContentPosition: FROM_THE_BOTTOM,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const hiddenBelow = contentSize.height - contentOffset.y - layoutMeasurement.height;
      isAtEnd.current = hiddenBelow < layoutMeasurement.height * NEAR_THE_END;
    },
    // FlashList follows new items, but can lose the end when it shrinks, as for the keyboard.
    onLayout() {
      if (isAtEnd.current) ref.current?.scrollToEnd({ animated: false });
    },
  };
}
