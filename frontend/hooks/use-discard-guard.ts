import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  isAsking: boolean;
  stay: () => void;
  discard: () => void;
  /** Call once the edits are saved, before navigating away. */
  release: () => void;
}

/** Holds a screen with unsaved edits until the person decides. `ScrollScreen` asks them. */
export function useDiscardGuard(hasEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();
  const isReleased = useRef(false);

  usePreventRemove(hasEdits, ({ data }) => {
    if (isReleased.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    isAsking: heldAction !== undefined,
    stay: () => setHeldAction(undefined),
    discard() {
      if (heldAction) navigation.dispatch(heldAction);
    },
    release() {
      isReleased.current = true;
    },
  };
}
