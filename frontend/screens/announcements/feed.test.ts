import { screen } from '@testing-library/react-native';
import { control, expectText, tap } from '@wellmet/test/app/actions';
import { aPhoneWithFeed } from '@wellmet/test/app/announcements';

async function aPhoneWithNews() {
  const phone = aPhoneWithFeed();
  await phone.open();
  await phone.announce();
  await control('Open announcements, 1 new');
  return phone;
}

test('the bell counts what is new', async () => {
  const phone = await aPhoneWithNews();

  await phone.announce();

  expect(await control('Open announcements, 2 new')).toBeOnTheScreen();
});

test('looking at the feed clears the bell, and a restart does not undo that', async () => {
  const phone = await aPhoneWithNews();

  await tap(/^Open announcements/, 'Back');
  await phone.restart();

  expect(await control('Open announcements')).toBeOnTheScreen();
});

test('only what came since the last look is marked as new', async () => {
  const phone = await aPhoneWithNews();
  await tap(/^Open announcements/, 'Back');
  await phone.announce({ title: 'Lunch is served' });

  await tap('Open announcements, 1 new');

  expect(await control(/Lunch is served/)).toHaveTextContent(/New/);
  expect(await control(/Keynote moved/)).not.toHaveTextContent(/New/);
});

test('the time is the event’s, not the phone’s', async () => {
  await aPhoneWithNews();

  await tap(/^Open announcements/);

  await expectText('9 Mar 2021 · 09:12');
});

test('an announcement can be read after a restart without a network', async () => {
  const phone = await aPhoneWithNews();
  await phone.goOffline();
  await phone.restart();

  await tap(/^Open announcements/, /Keynote moved/);

  expect(await screen.findByRole('heading', { name: 'Keynote moved' })).toBeOnTheScreen();
});

test('an attendee is not offered to remove an announcement', async () => {
  await aPhoneWithNews();

  await tap(/^Open announcements/, /Keynote moved/);

  await screen.findByRole('heading', { name: 'Keynote moved' });
  expect(screen.queryByText('Remove announcement')).toBeNull();
});
