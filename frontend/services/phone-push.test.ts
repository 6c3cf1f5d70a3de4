// The library's own JavaScript runs here, over a stand-in for its native half.
import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

jest.mock('./storage', () => ({
  phoneStorage: jest.requireActual('@wellmet/test/app/storage').aStorage(),
}));

const native = {
  getInitialNotification: jest.fn(async () => null),
  isRegisteredForRemoteNotifications: jest.fn(async () => false),
  // The first is how iOS is asked for a token, and the second how Android is.
  requestPermissions: issueToken,
  refreshToken: issueToken,
  setNotificationChannel: jest.fn(),
  finishHandlingAction: jest.fn(),
  finishPresentingNotification: jest.fn(),
  postLocalNotification: jest.fn(),
};
NativeModules.RNBridgeModule = native;
NativeModules.RNEventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };

// The library takes its native half as it loads, so it cannot be imported above.
const { createPhonePush } = jest.requireActual('./phone-push');

const link = { editionId: randomUUID(), announcementId: randomUUID() };
const payload = { ...link, identifier: 'one', title: 'Keynote moved', body: 'To the Auditorium.' };

function issueToken() {
  DeviceEventEmitter.emit('remoteNotificationsRegistered', { deviceToken: 'a-token' });
}

afterEach(() => DeviceEventEmitter.removeAllListeners());

test('the gateway names the platform that it runs on', () => {
  expect(createPhonePush().platform).toBe(Platform.OS);
});

test('the token that the platform issues is handed on', () => {
  const handler = jest.fn();

  createPhonePush().onRegister(handler);

  expect(handler.mock.calls).toEqual([['a-token']]);
});

test('the tap that launched the app is reported', async () => {
  native.getInitialNotification.mockResolvedValueOnce(payload);
  const handler = jest.fn();

  createPhonePush().onOpen(handler);

  await waitFor(() => expect(handler.mock.calls).toEqual([[link]]));
});

test('a tap from before anyone listened is reported once', () => {
  const push = createPhonePush();
  const handler = jest.fn();
  DeviceEventEmitter.emit('notificationOpened', { notification: payload });

  push.onOpen(handler)();
  push.onOpen(handler);

  expect(handler.mock.calls).toEqual([[link]]);
});

test('a notification that names no announcement opens nothing', () => {
  const handler = jest.fn();
  createPhonePush().onOpen(handler);

  DeviceEventEmitter.emit('notificationOpened', { notification: { title: 'A test' } });

  expect(handler).not.toHaveBeenCalled();
});

test('a notification that arrives while the app is open is shown', () => {
  createPhonePush();

  DeviceEventEmitter.emit('notificationReceived', payload);

  const show = Platform.select({
    ios: native.finishPresentingNotification,
    android: native.postLocalNotification,
  });
  expect(show).toHaveBeenCalledTimes(1);
});

test('missing permission is undetermined until it has been asked for, and then denied', async () => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  const push = createPhonePush();
  const before = await push.checkPermission();

  await push.askPermission();

  expect([before, await push.checkPermission()]).toEqual(['undetermined', 'denied']);
});
