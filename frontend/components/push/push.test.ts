import { act, screen, waitFor } from '@testing-library/react-native';
import { control, expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { aPhoneWithFeed } from '@wellmet/test/app/announcements';
import { aFakeEdition } from '@wellmet/test/app/fake-data';
import { moveAppTo } from '@wellmet/test/app/hardware';

const REASON = /The organizers of Freight Forum announce room changes/;

async function anOpenPhone(permission = 'granted') {
  const phone = aPhoneWithFeed();
  phone.push.permission = permission;
  await phone.open();
  return phone;
}

function expectServerToHave(phone, token) {
  const latest = () => phone.api.received('PUT /me/push-token').at(-1);
  return waitFor(() => expect(latest()).toEqual({ token, platform: phone.push.platform }));
}

async function changeInSettings(phone, permission) {
  await moveAppTo('background');
  phone.push.permission = permission;
  await moveAppTo('active');
}

test('nothing is asked before an event is entered', async () => {
  const phone = aPhoneWithFeed();
  phone.push.permission = 'undetermined';

  await phone.launch();

  await expectText('Freight Forum');
  expect(screen.queryByText(REASON)).toBeNull();
});

test('entering an event gives the reason before the phone asks', async () => {
  const phone = await anOpenPhone('undetermined');

  await expectText(REASON);

  expect(phone.push).toMatchObject({ permission: 'undetermined', registrations: [] });
});

test('allowing notifications registers the phone', async () => {
  const phone = await anOpenPhone('undetermined');

  await tap('Turn on notifications');

  await expectServerToHave(phone, phone.push.token);
});

test('after a refusal, the feed offers the way to Settings', async () => {
  const phone = await anOpenPhone('undetermined');
  phone.push.answer = 'denied';

  await tap('Turn on notifications', 'Open announcements');

  expect(await control('Open Settings')).toBeOnTheScreen();
});

test('"Not now" holds after a restart', async () => {
  const phone = await anOpenPhone('undetermined');
  await tap('Not now');

  await phone.restart();

  await expectText('Marta Oliveira');
  expect(screen.queryByText(REASON)).toBeNull();
});

test('after "Not now", notifications can be turned on from the feed', async () => {
  const phone = await anOpenPhone('undetermined');

  await tap('Not now', 'Open announcements', 'Turn on notifications');

  await expectServerToHave(phone, phone.push.token);
  await expectNoText('Notifications are off');
});

test('permission granted later in Settings registers the phone', async () => {
  const phone = await anOpenPhone('denied');

  await changeInSettings(phone, 'granted');

  await expectServerToHave(phone, phone.push.token);
});

test('permission taken away in Settings withdraws the token', async () => {
  const phone = await anOpenPhone();

  await changeInSettings(phone, 'denied');

  await waitFor(() => expect(phone.api.received('DELETE /me/push-token')).toHaveLength(1));
});

test('a token that is issued offline reaches the server on reconnecting', async () => {
  const phone = await anOpenPhone();
  await phone.goOffline();
  await act(async () => phone.push.register('a-renewed-token'));

  await phone.goOnline();

  await expectServerToHave(phone, 'a-renewed-token');
});

test('a notification tapped offline shows its announcement on reconnecting', async () => {
  const phone = await anOpenPhone();
  await phone.goOffline();
  await phone.tapNotificationOf(await phone.announce());
  await expectText('This could not be loaded');

  await phone.goOnline();

  await expectText('Keynote moved');
});

test('another event’s notification leaves a half-filled form and its event as they were', async () => {
  const phone = aPhoneWithFeed();
  const other = aFakeEdition({ name: 'Cold Chain Days' });
  phone.api.data.editions.push(other);
  await phone.open(other);
  await tap('Profile', /Edit profile/);
  await type('Company', 'Tejo');

  await phone.tapNotificationOf(await phone.announce());
  await expectText('Keynote moved');
  await tap('Back');

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Tejo');
  await tap('Back', 'Discard');
  expect(await control('Cold Chain Days. Open My events')).toBeOnTheScreen();
});
