import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this screen is the one that the person is looking at. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  return isFocused && isActive;
}
