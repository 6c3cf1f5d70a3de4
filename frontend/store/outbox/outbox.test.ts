import { waitFor } from '@testing-library/react-native';
import { refusal } from '@wellmet/dev/fake-api/refusal';
import { control, expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { aFakeContact, someFakeData } from '@wellmet/test/app/fake-data';
import { expectCrash } from '@wellmet/test/app/setup';
import { aPhoneOnFakeApi } from '@wellmet/test/app/phone';

const SAVE_INTERESTS = 'PUT /editions/:editionId/interests';

const seekPricing = () => tap('My interests', 'Seek Pricing', 'Save');
const expectSavedOnce = ({ api }) =>
  waitFor(() => expect(api.received(SAVE_INTERESTS)).toHaveLength(1));

async function aPhoneWithUnsentWork() {
  const phone = aPhoneOnFakeApi({ contacts: [aFakeContact({ note: 'Send a quote' })] });
  await phone.open();
  await waitFor(() => expect(phone.savedText()).toContain('Send a quote'));
  await phone.goOffline();
  await seekPricing();
  await expectText('1 waiting to send');
  return phone;
}

async function endTheSignIn(phone) {
  phone.api.mood = 'signed-out';
  await phone.goOnline();
  await expectText('Send code');
  phone.api.mood = 'ordinary';
}

async function signIn() {
  await type('E-mail', 'someone@example.com');
  await tap('Send code');
  await type('Six-digit code', '123456');
  await expectText('Freight Forum');
}

describe('a write made offline', () => {
  test('shows at once', async () => {
    await aPhoneWithUnsentWork();

    await tap('My interests');

    expect(await control('Seek Pricing')).toBeChecked();
  });

  test('is listed behind the Offline bar', async () => {
    await aPhoneWithUnsentWork();

    await tap(/Offline/);

    await expectText('Logistics, Pricing');
  });

  test('survives a restart and is sent once', async () => {
    const phone = await aPhoneWithUnsentWork();

    await phone.restart();
    await phone.goOnline();

    await expectSavedOnce(phone);
  });

  test('is warned about before signing out', async () => {
    await aPhoneWithUnsentWork();

    await tap('Profile', /^Sign out/);

    await expectText(/One change has not been sent yet/);
  });
});

test.each(['unavailable', 'rate-limited'])('a write that meets "%s" is retried', async (code) => {
  const phone = aPhoneOnFakeApi();
  const save = jest.fn(phone.api.routes[SAVE_INTERESTS]).mockReturnValueOnce(refusal(code));
  phone.api.routes[SAVE_INTERESTS] = save;
  await phone.open();

  await seekPricing();

  await waitFor(() => expect(phone.api.data.interests).toHaveLength(2));
});

describe('a write that is refused with a 403', () => {
  async function aRefusedWrite() {
    const phone = aPhoneOnFakeApi();
    await phone.open();
    phone.api.mood = 'forbidding';
    await seekPricing();
    await expectText('1 not sent');
    phone.api.mood = 'ordinary';
    return phone;
  }

  test("shows the server's message", async () => {
    await aRefusedWrite();

    await expectText('Only organizers of this event can do that.');
  });

  test('does not hold up the next', async () => {
    const phone = await aRefusedWrite();

    await tap('Profile', /^Nobody/);

    await waitFor(() => expect(phone.api.data.me.visibility).toBe('nobody'));
  });

  test('can be sent again', async () => {
    const phone = await aRefusedWrite();

    await tap('1 not sent', 'Try again');

    await expectSavedOnce(phone);
  });

  test('can be discarded', async () => {
    await aRefusedWrite();

    await tap('1 not sent', 'Discard');

    await expectText('Nothing is waiting');
  });
});

describe('a 401', () => {
  test('signs out and clears the saved copies', async () => {
    const phone = await aPhoneWithUnsentWork();

    await endTheSignIn(phone);

    await waitFor(() => expect(phone.savedText()).not.toMatch(/Marta|Rita|Freight/));
  });

  test("keeps unsent work for the same user's next sign-in", async () => {
    const phone = await aPhoneWithUnsentWork();
    await endTheSignIn(phone);

    await phone.restart();
    await signIn();

    await expectSavedOnce(phone);
  });

  test("lets a second account neither send nor see the first one's unsent work", async () => {
    const phone = await aPhoneWithUnsentWork();
    await endTheSignIn(phone);

    Object.assign(phone.api.data, someFakeData());
    await signIn();
    await phone.goOffline();

    await expectText('Offline');
    await expectNoText(/waiting to send/);
    expect(phone.api.received(SAVE_INTERESTS)).toEqual([]);
  });
});

describe('damaged storage', () => {
  async function aRestartWithContactsSavedAs(text) {
    const phone = await aPhoneWithUnsentWork();
    await phone.quit();
    phone.storage.large.values.set('persist:contacts', text);
    await phone.launch();
    return phone;
  }

  test('in one copy is mended by fetching it again', async () => {
    const phone = await aRestartWithContactsSavedAs('{"entries": "{cut off');

    await phone.goOnline();
    await tap('Contacts');

    await expectText('1 person');
  });

  test('in one copy leaves the outbox whole', async () => {
    const phone = await aRestartWithContactsSavedAs('{"entries": "{cut off');

    await phone.goOnline();

    await expectSavedOnce(phone);
  });

  test('that makes a screen throw shows a way back', async () => {
    expectCrash();
    const entries = JSON.stringify({ '': { data: { items: [null] } } });
    const phone = await aRestartWithContactsSavedAs(JSON.stringify({ entries }));
    await expectText('This screen ran into a problem');

    await phone.goOnline();
    await tap('Try again');

    await expectText('Marta Oliveira');
  });

  test('that fails one read of the outbox does not cost its contents', async () => {
    const phone = await aPhoneWithUnsentWork();
    await phone.quit();
    jest.spyOn(phone.storage.large, 'getItem').mockRejectedValueOnce(new Error('Disk busy'));
    await phone.launch();

    await tap('Try again');

    await expectText('1 waiting to send');
  });
});
