import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While a screen is in a mode of its own, Android's Back ends the mode and leaves nothing else. */
export function useAndroidBack(isInMode: boolean, endMode: () => void): void {
  const isFocused = useIsFocused();
  const onBack = useEffectEvent(() => {
    endMode();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isInMode || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', onBack);
    return () => subscription.remove();
  }, [isInMode, isFocused]);
}
