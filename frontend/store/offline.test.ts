import { act, waitFor } from '@testing-library/react-native';
import { refusal } from '@wellmet/dev/fake-api/refusal';
import { expectNoText, expectText, pullToRefresh, tap } from '@wellmet/test/app/actions';
import { aFakeContact } from '@wellmet/test/app/fake-data';
import { moveAppTo } from '@wellmet/test/app/hardware';
import { aPhoneOf, aPhoneOnFakeApi } from '@wellmet/test/app/phone';
import { aConnectedPair } from '@wellmet/test/builders/networking';

const REASON = 'You complement each other on Logistics';

async function aSyncedPhone() {
  const phone = aPhoneOnFakeApi({ contacts: [aFakeContact({ note: 'Send a quote' })] });
  await phone.open();
  await waitFor(() => expect(phone.savedText()).toMatch(/(?=.*complement)(?=.*Send a quote)/));
  return phone;
}

describe('the Offline bar shows above what was saved', () => {
  test('when the app opens with no network', async () => {
    const phone = await aSyncedPhone();

    await phone.goOffline();
    await phone.restart();

    await expectText('Offline');
    await expectText(REASON);
  });

  test.each(['slow', 'unreachable'])('when the server is %s', async (mood) => {
    const phone = await aSyncedPhone();

    phone.api.mood = mood;
    await phone.restart();

    await expectText('Offline');
    await expectText(REASON);
  });

  test.each([200, 401])('when a Wi-Fi login page answers %i', async (status) => {
    const phone = await aSyncedPhone();

    for (const route of Object.keys(phone.api.routes)) {
      phone.api.routes[route] = () => new Response('<h1>Welcome, guest</h1>', { status });
    }
    await phone.restart();

    await expectText('Offline');
    await expectText(REASON);
  });
});

test('the Offline bar goes when the server is back', async () => {
  const phone = await aSyncedPhone();
  phone.api.mood = 'unreachable';
  await phone.restart();
  await expectText('Offline');

  phone.api.mood = 'ordinary';
  await act(async () => phone.socket.connect());

  await expectNoText('Offline');
});

test('a list that could not be loaded can be tried again', async () => {
  const phone = aPhoneOnFakeApi();
  const listEditions = phone.api.routes['GET /editions'];
  phone.api.routes['GET /editions'] = () => refusal('internal');
  await phone.launch();
  await expectText('This could not be loaded');

  phone.api.routes['GET /editions'] = listEditions;
  await tap('Try again');

  await expectText('Freight Forum');
});

test('losing a membership closes the edition and erases what it gave', async () => {
  const phone = await aSyncedPhone();
  await tap('My interests');

  phone.api.data.editions = [];
  await moveAppTo('active');

  await expectText('No events yet. Enter an invite code.');
  await waitFor(() => expect(phone.savedText()).not.toContain('complement'));
});

test('what has not changed is not downloaded again', async () => {
  const { edition, rita } = await aConnectedPair();
  let lastSync;
  const phone = aPhoneOf(rita, async (url, init) => {
    const response = await nodeFetch(url, init);
    if (url.endsWith('/sync')) lastSync = await response.clone().json();
    return response;
  });
  await phone.open(edition);
  await waitFor(() =>
    expect(phone.storage.large.values.get('persist:suggestions')).toContain('Marta'),
  );

  await moveAppTo('active');

  await waitFor(() => expect(new Set(lastSync.items)).toEqual(new Set([null])));
});

test('an answer that is cut off after its headers erases nothing', async () => {
  const phone = await aSyncedPhone();
  const cutOff = jest.fn(() => new Response(''));
  phone.api.routes['GET /contacts'] = cutOff;

  await tap('Contacts');
  await pullToRefresh();

  expect(cutOff).toHaveBeenCalled();
  await expectText('1 person');
});
