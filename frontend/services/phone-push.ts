import { ANDROID_CHANNEL_ID, pushLink, type PushLink } from '@wellmet/contract/push';
import { openSettings } from 'expo-linking';
import { t } from 'i18next';
import { PermissionsAndroid, Platform } from 'react-native';
import { Notifications, type Notification } from 'react-native-notifications';
import type { PushGateway, PushPermission } from './push';
import { createHandover } from './push-handover';
import { phoneStorage } from './storage';

// The library cannot tell a refusal from a question that was never asked.
const HAS_ASKED_KEY = 'has-asked-for-push';

const ANDROID_IMPORTANCE_HIGH = 4;

async function checkPermission(): Promise<PushPermission> {
  // Despite its name, this says on both platforms whether notifications are allowed.
  if (await Notifications.isRegisteredForRemoteNotifications()) return 'granted';
  return (await phoneStorage.small.getItem(HAS_ASKED_KEY)) ? 'denied' : 'undetermined';
}

async function askPermission(): Promise<void> {
  await phoneStorage.small.setItem(HAS_ASKED_KEY, 'yes');
  // On iOS this does not wait for the answer. The app checks again when it becomes active.
  if (Platform.OS === 'ios') Notifications.registerRemoteNotifications();
  else await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
}

/** Left alone, neither platform shows a notification while the app is open. */
function showInForeground(): void {
  Notifications.events().registerNotificationReceivedForeground(({ payload }, present) => {
    if (Platform.OS === 'ios') present({ alert: true, sound: true, badge: false });
    else Notifications.postLocalNotification(payload);
  });
}

export function createPhonePush(): PushGateway {
  const tokens = createHandover<string>();
  const taps = createHandover<PushLink>();
  const register = tokens.give;

  function open(notification?: Notification): void {
    const link = pushLink.safeParse(notification?.payload);
    if (link.success) taps.give(link.data);
  }

  Notifications.setNotificationChannel({
    channelId: ANDROID_CHANNEL_ID,
    name: t('announcements.title'),
    importance: ANDROID_IMPORTANCE_HIGH,
  });
  showInForeground();

  const events = Notifications.events();
  events.registerRemoteNotificationsRegistered(({ deviceToken }) => register(deviceToken));
  events.registerNotificationOpened((notification, done) => {
    open(notification);
    done();
  });

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    checkPermission,
    askPermission,
    openSettings,
    register,
    onRegister(handler) {
      Notifications.registerRemoteNotifications();
      return tokens.listen(handler);
    },
    onOpen(handler) {
      // A tap that launched the app comes this way, and not as an event.
      void Notifications.getInitialNotification().then(open);
      return taps.listen(handler);
    },
  };
}
