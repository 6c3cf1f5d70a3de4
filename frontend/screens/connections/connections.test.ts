import { waitFor } from '@testing-library/react-native';
import { connectQrText } from '@wellmet/contract/qr-codes';
import { control, expectText, holdUpCode, tap, type } from '@wellmet/test/app/actions';
import { moveAppTo } from '@wellmet/test/app/hardware';
import { aPhoneOf } from '@wellmet/test/app/phone';
import { aMatchedPair, ask, contactsOf, requestsOf } from '@wellmet/test/builders/networking';

async function openAsMarta(traits) {
  const pair = await aMatchedPair(traits);
  const phone = aPhoneOf(pair.marta);
  await phone.open(pair.edition);
  await expectText('Rita Duarte');
  return { ...pair, phone };
}

const expectRequests = (user, requests) =>
  waitFor(async () => expect(await requestsOf(user)).toMatchObject(requests));

describe('sending a request', () => {
  test('to someone who offers one topic takes four taps', async () => {
    const { rita } = await openAsMarta();

    await tap('Topic', 'Offers Logistics', 'Connect', 'Send request');

    await expectRequests(rita, [{ direction: 'incoming' }]);
  });

  test('carries the note', async () => {
    const { rita } = await openAsMarta();

    await tap('Connect');
    await type('Note (optional)', 'Coffee?');
    await tap('Send request');

    await expectRequests(rita, [{ note: 'Coffee?' }]);
  });

  test('shows "Requested" at once, offline too', async () => {
    const { phone } = await openAsMarta();
    await phone.goOffline();

    await tap('Connect', 'Send request');

    await expectText('Requested');
  });

  test('first tells someone who chose Nobody what it shows of them', async () => {
    await openAsMarta({ visibility: 'nobody' });

    await tap('Connect');

    await expectText(/shows them your name, any note, and the reasons/);
  });
});

describe('a request that arrives', () => {
  async function aRequestFromRita() {
    const opened = await openAsMarta();
    await ask(opened.rita, opened.marta, opened.edition, 'Coffee?');
    await tap('Inbox, 1 new');
    return opened;
  }

  test('shows its note and reasons in Inbox', async () => {
    await aRequestFromRita();

    await expectText('“Coffee?”');
    await expectText('You complement each other on Logistics');
  });

  test('is accepted in one tap', async () => {
    const { rita } = await aRequestFromRita();

    await tap('Accept');

    await waitFor(async () => expect(await contactsOf(rita)).toHaveLength(1));
  });

  test('accepted offline is a contact at once', async () => {
    const { phone } = await aRequestFromRita();
    await phone.goOffline();

    await tap('Accept', 'Contacts');

    await expectText('1 person');
  });

  test('can be declined', async () => {
    const { marta } = await aRequestFromRita();

    await tap('Decline');

    await expectRequests(marta, []);
  });
});

describe('connecting in person', () => {
  test('sends a request to the owner of the scanned code', async () => {
    const { rita } = await openAsMarta();
    await tap('Scan');

    await holdUpCode(connectQrText(rita.connectCode));

    await expectText('Request sent to Rita Duarte');
  });

  test('queues while offline', async () => {
    const { rita, phone } = await openAsMarta();
    await phone.goOffline();
    await tap('Scan');
    await holdUpCode(connectQrText(rita.connectCode));

    await phone.goOnline();

    await expectRequests(rita, [{ direction: 'incoming' }]);
  });

  test.each([
    ['0123456789abcdef0123456789abcdef', /That is an entrance badge/],
    ['https://example.com/menu', /not a Wellmet connect code/],
  ])('explains the code %s', async (text, explanation) => {
    await openAsMarta();
    await tap('Scan');

    await holdUpCode(text);

    await expectText(explanation);
  });

  test('offers Settings when the camera is denied', async () => {
    const { phone } = await openAsMarta();
    phone.scanner.permission = 'denied';

    await tap('Scan', 'Open Settings');

    expect(phone.scanner.openSettings).toHaveBeenCalled();
  });

  test('starts the camera on coming back with the permission granted', async () => {
    const { phone } = await openAsMarta();
    phone.scanner.permission = 'denied';
    await tap('Scan', 'Open Settings');
    await moveAppTo('background');

    phone.scanner.permission = 'granted';
    await moveAppTo('active');

    expect(await control('Torch')).toBeOnTheScreen();
  });

  test('lets me reset my code', async () => {
    const { marta } = await openAsMarta();

    await tap('Scan', 'My code', 'Reset code', 'Reset code');

    await waitFor(async () =>
      expect((await marta.get('/me')).body.connectCode).not.toBe(marta.connectCode),
    );
  });
});
