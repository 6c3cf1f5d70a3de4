import { screen, waitFor } from '@testing-library/react-native';
import { expectText, holdUpCode, tap, type } from '@wellmet/test/app/actions';
import {
  aDoorPhone,
  aFakeDoorPhone,
  badgeOfGuest,
  POST_SCANS,
  presentAgain,
} from '@wellmet/test/app/door';
import { aBadgeHolder, aDoor, allow, badgeOf, revoke } from '@wellmet/test/builders/door';
import { aSession } from '@wellmet/test/builders/programme';

const HOUR_MS = 60 * 60 * 1000;

/** A phone at the door of a restricted session that Rita may enter and Marta may not. */
async function aRestrictedDoor() {
  const { edition, rita } = await aDoor();
  const marta = await aBadgeHolder(edition);
  const session = await aSession(edition, { title: 'Board meeting', restricted: true });
  await allow(edition, session.id, rita.attendeeId);
  const phone = await aDoorPhone(edition);
  await tap('Scanning at: Entrance', /Board meeting/);
  return { edition, session, rita, marta, phone };
}

test.each(['goOnline', 'goOffline'])(
  'three badges get the same verdicts after %s',
  async (setNetwork) => {
    const { rita: outsider } = await aDoor();
    const { rita, marta, phone } = await aRestrictedDoor();
    await phone[setNetwork]();

    for (const [{ badgeToken }, verdict] of [
      [rita, 'Checked in'],
      [marta, 'No access'],
      [outsider, 'Not registered'],
    ]) {
      await holdUpCode(badgeToken);
      await expectText(verdict);
    }
  },
);

describe('a server that hangs', () => {
  async function aDoorThatHasWaited() {
    const phone = await aFakeDoorPhone();
    phone.api.mood = 'slow';
    await holdUpCode(badgeOfGuest(1));
    await expectText('Guest 1');
  }

  test('still leaves a verdict', async () => {
    await aDoorThatHasWaited();

    await expectText('Checked in');
  });

  test('is not waited for again', async () => {
    await aDoorThatHasWaited();

    await holdUpCode(badgeOfGuest(2));

    expect(screen.getByText('Guest 2')).toBeOnTheScreen();
  });
});

test.each(['goOnline', 'goOffline'])(
  'a badge first scanned after %s is amber offline',
  async (setNetwork) => {
    const phone = await aFakeDoorPhone();
    await phone[setNetwork]();
    await holdUpCode(badgeOfGuest(1));
    await expectText('Checked in');
    await phone.goOffline();

    await presentAgain(badgeOfGuest(1));

    await expectText(/^Already checked in/);
  },
);

test('manual search works offline', async () => {
  const phone = await aFakeDoorPhone();
  await phone.goOffline();

  await type('Find by name', '2 GUEST');
  await tap('Check in Guest 2');

  await expectText('1 scan waiting');
});

test("an unknown badge is red with the roster's age, and is not queued", async () => {
  const phone = await aFakeDoorPhone();
  await phone.goOffline();

  await holdUpCode(badgeOfGuest(99));

  await expectText(/^Not on this phone’s list, last updated .*minutes? ago/);
  await expectText('All scans synced');
});

test('"Admit and verify later" checks in someone who joined while the door was offline', async () => {
  const { edition } = await aDoor();
  const phone = await aDoorPhone(edition);
  await phone.goOffline();
  const latecomer = await aBadgeHolder(edition);
  await holdUpCode(latecomer.badgeToken);

  await tap('Admit and verify later');
  await phone.goOnline();

  await waitFor(async () => expect((await badgeOf(latecomer, edition)).checkedInAt).not.toBeNull());
});

test('a scan that is undone offline leaves no check-in', async () => {
  const { edition, rita } = await aDoor();
  const marta = await aBadgeHolder(edition);
  const phone = await aDoorPhone(edition);
  await phone.goOffline();
  await holdUpCode(rita.badgeToken);

  await tap('Undo');
  await holdUpCode(marta.badgeToken);
  await phone.goOnline();

  await expectText('All scans synced');
  expect((await badgeOf(rita, edition)).checkedInAt).toBeNull();
});

test('access revoked while the door was offline: the queue drains and the organizer is told', async () => {
  const { edition, session, rita, phone } = await aRestrictedDoor();
  await phone.goOffline();
  await revoke(edition, session.id, rita.attendeeId);
  await holdUpCode(rita.badgeToken);

  await phone.goOnline();

  await expectText('All scans synced');
  await tap('See who');
  for (const text of ['Rita Duarte', 'No access']) await expectText(text);
});

test("a queued scan's time is corrected by the server's clock", async () => {
  const phone = await aFakeDoorPhone();
  const accept = phone.api.routes[POST_SCANS];
  const serverTime = Date.now() + HOUR_MS;
  const headers = { Date: new Date(serverTime).toUTCString() };
  phone.api.routes[POST_SCANS] = (request) =>
    new Response(JSON.stringify(accept(request)), { headers });
  await holdUpCode(badgeOfGuest(1));
  await expectText('Checked in');
  await phone.goOffline();

  await holdUpCode(badgeOfGuest(2));
  await phone.goOnline();

  await expectText('All scans synced');
  const [{ at }] = phone.api.received(POST_SCANS).at(-1).scans;
  expect((Date.parse(at) - serverTime) / HOUR_MS).toBeCloseTo(0, 1);
});

describe('a slow answer that accepts a scan', () => {
  async function aDoorAwaitingAnAnswerFor(badge) {
    const phone = await aFakeDoorPhone();
    const accept = phone.api.routes[POST_SCANS];
    let release;
    const released = new Promise((resolve) => (release = resolve));
    phone.api.routes[POST_SCANS] = (request) => released.then(() => accept(request));
    await holdUpCode(badge);
    return { phone, release };
  }

  test('is undone if the door has meanwhile turned the person away', async () => {
    const { phone, release } = await aDoorAwaitingAnAnswerFor(badgeOfGuest(99));
    const undo = jest.fn();
    phone.api.routes['DELETE /editions/:editionId/scans/:scanId'] = undo;
    await expectText('Not registered');

    release();

    await waitFor(() => expect(undo).toHaveBeenCalledTimes(1));
  });

  test("does not replace the next person's red", async () => {
    const { release } = await aDoorAwaitingAnAnswerFor(badgeOfGuest(1));
    await holdUpCode('https://example.com/menu');

    release();

    await expectText(/^1 of 3 checked in/);
    await expectText('Not registered');
  });
});
