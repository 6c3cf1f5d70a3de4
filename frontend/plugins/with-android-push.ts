import { cpSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const GOOGLE_SERVICES_FILE = 'google-services.json';

const withPermission: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(config, ['android.permission.POST_NOTIFICATIONS']);

/** The file is the publisher's own. A build without it starts, and gets no notifications. */
const withGoogleServicesIfPresent: ConfigPlugin = (config) =>
  existsSync(join(__dirname, '..', GOOGLE_SERVICES_FILE))
    ? { ...config, android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_FILE } }
    : config;

/** The library looks for this name. Without it, the status bar shows a blank shape. */
const withStatusBarIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      cpSync(
        join(projectRoot, 'assets/images/notification-icon.xml'),
        join(platformProjectRoot, 'app/src/main/res/drawable/notification_icon.xml'),
      );
      return mod;
    },
  ]);

/** What react-native-notifications needs of the Android project. */
const withAndroidPush: ConfigPlugin = (config) =>
  withPlugins(config, [withPermission, withGoogleServicesIfPresent, withStatusBarIcon]);

export default withAndroidPush;
