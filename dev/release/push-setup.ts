import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { linkedAndroidLibraries } from './autolinking.ts';
import { ROOT } from './expo.ts';
import { check } from './report.ts';

const FCM_TOKEN_SOURCE = join(
  ROOT,
  'node_modules/react-native-notifications/lib/android/app/src/main/java',
  'com/wix/reactnativenotifications/fcm/FcmToken.java',
);

export function checkPushSetup(app: string): void {
  const read = (path: string): string => readFileSync(resolve(app, path), 'utf8');

  check('ios: the app delegate makes each of the three push calls once', () => {
    assert.deepEqual(read('ios/Wellmet/AppDelegate.swift').match(/RNNotifications\.\w+/g), [
      'RNNotifications.startMonitorNotifications',
      'RNNotifications.didRegisterForRemoteNotifications',
      'RNNotifications.didFailToRegisterForRemoteNotificationsWithError',
    ]);
  });

  check('ios: Swift can see the push library', () => {
    assert.match(read('ios/Wellmet/Wellmet-Bridging-Header.h'), /^#import "RNNotifications.h"/m);
  });

  check('ios: the app is entitled to push', () => {
    assert.match(read('ios/Wellmet/Wellmet.entitlements'), /<key>aps-environment<\/key>/);
  });

  check('android: the push library is linked with the application', () => {
    const instances = linkedAndroidLibraries().map(({ packageInstance }) => packageInstance);
    assert.match(instances.join(), /new RNNotificationsPackage\(getApplication\(\)\)/);
  });

  check('android: the push library is patched', () => {
    const isPatched = !read(FCM_TOKEN_SOURCE).includes('.getReactNativeHost()');
    assert.ok(isPatched, 'Run `npm ci`, which applies patches/.');
  });

  check('android: notifications have their status bar icon', () => {
    assert.match(read('android/app/src/main/res/drawable/notification_icon.xml'), /<vector/);
  });

  check('android: without google-services.json, Gradle does not ask for it', () => {
    assert.doesNotMatch(read('android/app/build.gradle'), /google-services/);
  });
}
