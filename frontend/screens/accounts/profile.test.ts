import { screen, waitFor } from '@testing-library/react-native';
import { control, expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { aPhoneOf } from '@wellmet/test/app/phone';
import { aUser } from '@wellmet/test/builders/accounts';
import { anEdition } from '@wellmet/test/builders/editions';
import { readFileSync } from 'node:fs';

async function openProfile(user) {
  user ??= await aUser();
  const phone = aPhoneOf(user);
  await phone.launch();
  await tap('Profile & privacy');
  await expectText('Who can see your profile');
  return { user, phone };
}

test('an edited profile shows after saving', async () => {
  await openProfile();

  await tap(/^Edit profile/);
  await type('Bio', 'Sixty chilled trucks.');
  await tap('Save');

  await expectText('Sixty chilled trucks.');
});

test('a bio that is too long is refused beside its field', async () => {
  await openProfile();

  await tap(/^Edit profile/);
  await type('Bio', 'x'.repeat(301));
  await tap('Save');

  await expectText('Use at most 300 characters.');
});

test('a visibility chosen offline waits, and the old one stays marked', async () => {
  const { phone } = await openProfile();
  await phone.goOffline();

  await tap(/^Nobody/);

  await expectText('Waiting to send');
  expect(await control(/^Public/)).toBeChecked();
});

test('a photo from the library is uploaded', async () => {
  const { user, phone } = await openProfile();
  phone.files.offer('me.png', readFileSync(require.resolve('@/assets/images/icon.png')));

  await tap(/^Edit profile/, 'Choose photo');

  await waitFor(async () => expect((await user.get('/me')).body.photoUrl).toMatch(/^\/images\//));
});

test('a file that is no image is refused clearly', async () => {
  const { phone } = await openProfile();
  phone.files.offer('me.png', 'plain text');

  await tap(/^Edit profile/, 'Choose photo');

  await expectText('That file is not a JPEG, PNG or WebP image.');
});

test('"Your data" names the responsible organizer of the open event', async () => {
  const edition = await anEdition();
  await aPhoneOf(edition.organizer).open(edition);

  await tap('Profile', 'Your data');

  await expectText('Responsible at Freight Forum');
  await expectText('Olga Organizer');
});

describe('deleting the account', () => {
  async function confirmDeletion() {
    await tap('Delete account');
    await type('Type DELETE to confirm', 'delete');
    await tap('Delete my account');
  }

  test('cannot be confirmed before the word is typed', async () => {
    await openProfile();

    await tap('Delete account');

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('wipes the phone', async () => {
    const { user, phone } = await openProfile();

    await confirmDeletion();

    await expectText('Your account is deleted.');
    await waitFor(() =>
      expect([phone.vault.values.size, phone.savedText().includes(user.id)]).toEqual([0, false]),
    );
  });

  test('says that it needs a connection, and does not queue', async () => {
    const { phone } = await openProfile();
    await phone.goOffline();

    await confirmDeletion();

    await expectText(/This needs a connection/);
    await expectNoText(/waiting to send/);
  });

  test('offers a sole organizer to appoint another first', async () => {
    await openProfile((await anEdition()).organizer);

    await tap('Delete account', 'Appoint another organizer');

    expect(await control('Attendees')).toBeSelected();
  });
});
