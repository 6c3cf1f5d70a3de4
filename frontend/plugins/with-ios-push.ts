import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  CodeGenerator,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const TOKEN_CALLBACKS = `  public override func application(
    _ application: UIApplication,
    didRegisterForRemoteNotificationsWithDeviceToken deviceToken: Data
  ) {
    RNNotifications.didRegisterForRemoteNotifications(withDeviceToken: deviceToken)
    super.application(application, didRegisterForRemoteNotificationsWithDeviceToken: deviceToken)
  }

  public override func application(
    _ application: UIApplication,
    didFailToRegisterForRemoteNotificationsWithError error: Error
  ) {
    RNNotifications.didFailToRegisterForRemoteNotificationsWithError(error)
    super.application(application, didFailToRegisterForRemoteNotificationsWithError: error)
  }`;

/** Adds the code once, however often it runs. Throws if the template has lost the anchor. */
function insertAbove(anchor: RegExp, tag: string, newSrc: string, src: string): string {
  return CodeGenerator.mergeContents({ anchor, tag, newSrc, src, offset: 0, comment: '//' })
    .contents;
}

const withDelegateCalls: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const start = '    RNNotifications.startMonitorNotifications()';
    let swift = mod.modResults.contents;
    swift = insertAbove(/let delegate = ReactNativeDelegate\(\)/, 'push-start', start, swift);
    swift = insertAbove(/\/\/ Linking API/, 'push-token', TOKEN_CALLBACKS, swift);
    mod.modResults.contents = swift;
    return mod;
  });

/** The library is Objective-C and no module, so Swift sees it only through this header. */
const withBridgingHeader: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const { platformProjectRoot, projectName = '' } = mod.modRequest;
      const path = join(platformProjectRoot, projectName, `${projectName}-Bridging-Header.h`);
      const header = readFileSync(path, 'utf8');
      writeFileSync(path, insertAbove(/^/, 'push-import', '#import "RNNotifications.h"', header));
      return mod;
    },
  ]);

const withEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    // Xcode changes this to "production" when it signs an archive for the store.
    mod.modResults['aps-environment'] = 'development';
    return mod;
  });

/** What react-native-notifications needs of the iOS project. */
const withIosPush: ConfigPlugin = (config) =>
  withPlugins(config, [withDelegateCalls, withBridgingHeader, withEntitlement]);

export default withIosPush;
