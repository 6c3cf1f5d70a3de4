import * as ExpoBrightness from 'expo-brightness';
import { Platform } from 'react-native';

export interface Brightness {
  /** Turns the screen up to full, and gives the function that turns it back. */
  maximize: () => Promise<() => Promise<void>>;
}

export const phoneBrightness: Brightness = {
  async maximize() {
    const before = await ExpoBrightness.getBrightnessAsync();
    await ExpoBrightness.setBrightnessAsync(1);
    // On Android, setting the old level would go on overriding the system's adaptive brightness.
    return Platform.OS === 'android'
      ? ExpoBrightness.restoreSystemBrightnessAsync
      : () => ExpoBrightness.setBrightnessAsync(before);
  },
};
