import { createHash, randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { BADGE_HASH_LENGTH } from '@wellmet/contract/check-in-roster';
import { OUT_OF_VIEW_MS } from '@/hooks/use-fresh-reads';
import { expectText, holdUpCode, switchToOrganizerSide, tap } from './actions.ts';
import { aFakeEdition } from './fake-data.ts';
import { aPhoneOf, aPhoneOnFakeApi } from './phone.tsx';

export const GET_ROSTER = 'GET /editions/:editionId/roster';
export const POST_SCANS = 'POST /editions/:editionId/scans';

/** Opens Check-in, and waits until the phone has the roster. */
export async function openCheckIn(phone) {
  await phone.open();
  await switchToOrganizerSide();
  await tap('Check-in');
  await expectText(/of [\d,]+ checked in/);
  await waitFor(() => expect(phone.savedText().includes('badgeHash')).toBe(true));
  return phone;
}

export const aDoorPhone = ({ organizer }) => openCheckIn(aPhoneOf(organizer));

/** Holds a code up after it has been out of the camera's view for a while. */
export async function presentAgain(text: string) {
  await new Promise((resolve) => setTimeout(resolve, OUT_OF_VIEW_MS + 100));
  await holdUpCode(text);
}

export const badgeOfGuest = (number: number) => String(number).padStart(32, '0');

export function aGuest(number: number) {
  const hash = createHash('sha256').update(badgeOfGuest(number)).digest('hex');
  return {
    id: randomUUID(),
    name: `Guest ${number}`,
    company: '',
    searchText: `guest ${number}`,
    badgeHash: hash.slice(0, BADGE_HASH_LENGTH),
    allowedSessionIds: [],
    checkIns: {},
  };
}

export function aRosterUpdate(traits) {
  return { version: randomUUID(), isWhole: false, people: [], voidedBadgeHashes: [], ...traits };
}

/** A phone at Check-in on the fake API, which lists guests from 0 up and accepts every scan. */
export function aFakeDoorPhone(guestCount = 3) {
  const phone = aPhoneOnFakeApi({ editions: [aFakeEdition({ role: 'organizer' })] });
  const people = Array.from({ length: guestCount }, (_, number) => aGuest(number));
  Object.assign(phone.api.routes, {
    [GET_ROSTER]() {
      phone.api.routes[GET_ROSTER] = () => new Response(null, { status: 304 });
      return aRosterUpdate({ isWhole: true, people });
    },
    [POST_SCANS]: ({ body }) => ({
      items: body.scans.map(({ id, at }) => ({
        id,
        verdict: 'checked-in',
        checkedInAt: at,
        attendee: { name: 'Guest', company: '' },
      })),
    }),
  });
  return openCheckIn(phone);
}
