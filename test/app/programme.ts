import { act, fireEvent, screen } from '@testing-library/react-native';
import { anAttendee, type TestEdition } from '../builders/editions.ts';
import { switchToOrganizerSide, tap, type } from './actions.ts';
import { aPhoneOf } from './phone.tsx';

/** Times in UTC, which is also Lisbon's time on the builders' edition's days, 9 to 11 March. */
export function during(start: string, end: string, day = '09') {
  return { startsAt: `2027-03-${day}T${start}:00.000Z`, endsAt: `2027-03-${day}T${end}:00.000Z` };
}

export async function openAgenda(edition: TestEdition) {
  const attendee = await anAttendee(edition);
  const phone = aPhoneOf(attendee);
  await phone.open(edition);
  await tap('Agenda');
  return { phone, attendee };
}

export async function openManage(edition: TestEdition) {
  const phone = aPhoneOf(edition.organizer);
  await phone.open(edition);
  await switchToOrganizerSide();
  await tap('Manage');
  return phone;
}

export async function pick(label: string, value: string) {
  await tap(new RegExp(`^${label}:`));
  await type('Picker', value);
  await tap('Done');
}

/** Waits for the map, and gives it a frame of 400 by 400 points. */
export async function shownMap() {
  const image = await screen.findByLabelText('Venue map');
  fireEvent(image, 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
  // The gestures take up the new size a tick later.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  return image;
}
