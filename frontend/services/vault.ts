import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from './storage';

// A sign-in belongs to this phone, so it must not travel to another in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneVault: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, secret) => SecureStore.setItemAsync(key, secret, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
