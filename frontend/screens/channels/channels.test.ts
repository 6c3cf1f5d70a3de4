import { screen, waitFor } from '@testing-library/react-native';
import {
  control,
  expectNoText,
  expectText,
  switchToOrganizerSide,
  tap,
  type,
} from '@wellmet/test/app/actions';
import { openThread } from '@wellmet/test/app/chat-actions';
import { aPhoneOf } from '@wellmet/test/app/phone';
import { aChannel, aSharedChannel, say } from '@wellmet/test/builders/chat';
import { anEdition } from '@wellmet/test/builders/editions';

/** Marta has posted in General, and the reader has it open. */
async function aPostReadBy(reader: 'rita' | 'organizer', martasTraits = {}) {
  const scene = await aSharedChannel(martasTraits);
  await say(scene.marta, scene.general, 'Buy pallets');
  const phone = aPhoneOf(reader === 'rita' ? scene.rita : scene.edition.organizer);
  await phone.open();
  await openThread('General');
  await expectText('Buy pallets');
  return { ...scene, phone };
}

async function openChannelsPane() {
  await aPhoneOf((await anEdition()).organizer).open();
  await switchToOrganizerSide();
  await tap('Manage', 'Channels');
}

test('joining a channel puts it in Inbox', async () => {
  const { edition, rita } = await aSharedChannel();
  await aChannel(edition, 'Cold chain');
  await aPhoneOf(rita).open();

  await tap('Inbox', 'Channels', 'Join Cold chain', 'Back');

  expect(await control(/^Cold chain · No messages yet/)).toBeOnTheScreen();
});

test('leaving a channel takes it out of Inbox', async () => {
  await aPostReadBy('rita');

  await tap('More actions', 'Leave General', 'Back');

  await expectText('No conversations yet');
});

test("a public sender's post opens their profile", async () => {
  await aPostReadBy('rita');

  await tap('Open the profile of Marta Oliveira');

  await expectText(/Head of Supply/);
});

test('the post of someone who chose Nobody gives their name and opens nothing', async () => {
  await aPostReadBy('rita', { visibility: 'nobody' });

  await expectText('Marta Oliveira');
  expect(screen.queryByLabelText(/Open the profile/)).toBeNull();
});

test('blocking a sender hides their posts', async () => {
  await aPostReadBy('rita');

  await tap(/Buy pallets/, 'Block Marta', 'Block');

  await expectNoText('Buy pallets');
});

test("leaving an event erases its channels' messages from the phone", async () => {
  const { edition, rita, phone } = await aPostReadBy('rita');
  await waitFor(() => expect(phone.savedText()).toContain('Buy pallets'));

  await rita.delete(`${edition.path}/membership`);

  await expectText('This conversation is no longer available');
  await waitFor(() => expect(phone.savedText()).not.toContain('Buy pallets'));
});

test('an organizer removes a post from within the thread', async () => {
  await aPostReadBy('organizer');

  await tap(/Buy pallets/, 'Remove message', 'Remove message');

  await expectText('Removed by an organizer');
});

test('an organizer removes a post from the organizer side', async () => {
  await aPostReadBy('organizer');
  await tap('Back');
  await switchToOrganizerSide();

  await tap(
    'Manage',
    'Channels',
    /Last post/,
    'Remove the post by Marta Oliveira',
    'Remove message',
  );

  await expectText('No messages yet');
});

test('an organizer creates a channel', async () => {
  await openChannelsPane();

  await tap('New channel');
  await type('Channel name', 'Cold chain');
  await tap('Create channel');

  expect(await control('Edit Cold chain')).toBeOnTheScreen();
});

test('a name that is taken is refused beside its field', async () => {
  await openChannelsPane();
  await control('Edit General');

  await tap('New channel');
  await type('Channel name', 'general');
  await tap('Create channel');

  await expectText('That name is already in use.');
  expect(screen.getByLabelText('Channel name')).toHaveDisplayValue('general');
});

test('an archived channel has no composer', async () => {
  await openChannelsPane();

  await tap('Edit General', /Archive channel/, /Archived/, 'Open the conversation');

  await expectText(/This channel is archived/);
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});
