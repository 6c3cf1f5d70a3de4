import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  control,
  expectNoText,
  expectText,
  switchToOrganizerSide,
  tap,
  type,
} from '@wellmet/test/app/actions';
import { aPhoneWithFeed, POST_ANNOUNCEMENT } from '@wellmet/test/app/announcements';

const POSTED = '9 Mar 2021 · 09:12';

async function aFilledComposer({ isPushSetUp = true } = {}) {
  const phone = aPhoneWithFeed('organizer');
  const reach = { people: 1240, peopleWithPush: 812, isPushSetUp };
  phone.api.routes['GET /editions/:editionId/reach'] = () => reach;
  await phone.open();
  await switchToOrganizerSide();
  await tap('Manage', 'Announcements', 'New announcement');
  await type('Title', 'Lunch is served');
  await type('Body', 'On the terrace.');
  return phone;
}

test('both fields count what is typed', async () => {
  await aFilledComposer();

  await expectText('15 / 80');
  await expectText('15 / 1,000');
});

test('a title that is too long is refused beside its field', async () => {
  await aFilledComposer();
  await type('Title', 'x'.repeat(81));

  await tap('Post announcement');

  await expectText('Use at most 80 characters.');
});

test('the confirmation says how many people it reaches', async () => {
  await aFilledComposer();

  await tap(/Send push/, 'Post announcement');

  await expectText('Post to 1,240 people?');
  await expectText(/A notification also goes to 812 people/);
});

test('push is asked for only if "Send push" is on', async () => {
  const phone = await aFilledComposer();

  await tap('Post announcement', 'Post');

  await expectText(POSTED);
  expect(phone.api.received(POST_ANNOUNCEMENT)).toMatchObject([{ push: false }]);
});

test('a double tap posts once', async () => {
  const phone = await aFilledComposer();
  await tap('Post announcement');
  const post = await control('Post');

  await act(async () => {
    fireEvent.press(post);
    fireEvent.press(post);
  });

  await expectText(POSTED);
  expect(phone.api.received(POST_ANNOUNCEMENT)).toHaveLength(1);
});

test('without a relay, the composer says that push is not set up', async () => {
  await aFilledComposer({ isPushSetUp: false });

  await expectText('Push is not set up');
  expect(screen.queryByRole('switch')).toBeNull();
});

test('posted offline, it waits and goes out on reconnecting', async () => {
  const phone = await aFilledComposer();
  await phone.goOffline();
  await tap('Post announcement', 'Post');
  await expectText('Waiting to send');

  await phone.goOnline();

  await expectText(POSTED);
  await expectNoText('Waiting to send');
});

test('leaving the composer asks before the text is lost', async () => {
  await aFilledComposer();

  await tap('Back');

  await expectText('Discard your changes?');
});

test('my own announcement does not light my bell', async () => {
  await aFilledComposer();

  await tap('Post announcement', 'Post');

  await expectText(POSTED);
  expect(await control('Open announcements')).toBeOnTheScreen();
});

test('an organizer removes an announcement', async () => {
  await aFilledComposer();
  await tap('Post announcement', 'Post');

  await tap(/Lunch is served/, 'Remove announcement', 'Remove');

  await expectText('No announcements yet');
});
