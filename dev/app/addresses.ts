import Constants from 'expo-constants';
import { Platform } from 'react-native';

// The server runs on the computer that served this bundle.
const host =
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

export const SERVER_URL = `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
export const SURROUNDINGS_URL = `http://${host}:${process.env.EXPO_PUBLIC_SURROUNDINGS_PORT}`;
