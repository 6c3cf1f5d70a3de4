import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectNoText, expectText, tap, type } from '@wellmet/test/app/actions';
import { startEachTestInJanuary } from '@wellmet/test/app/clock';
import { aPhoneOnFakeApi } from '@wellmet/test/app/phone';
import { during } from '@wellmet/test/app/programme';
import { SessionCard } from '@/components/agenda/session-card';

startEachTestInJanuary();

jest.mock('@/components/agenda/session-card', () => ({
  SessionCard: jest.fn(jest.requireActual('@/components/agenda/session-card').SessionCard),
}));

const SAVE = 'PUT /editions/:editionId/schedule/:sessionId';
const many = (length, make) => Array.from({ length }, (_, n) => ({ id: `${n}`, ...make(n) }));

/** About 3 MB, which is more than Android's AsyncStorage takes under one key. */
const LARGE_AGENDA = {
  timezone: 'Europe/Lisbon',
  map: null,
  rooms: many(90, (n) => ({ name: `Hall ${n}`, mapX: null, mapY: null })),
  tracks: many(70, (n) => ({ name: `Theme ${n}`, color: '#1F8A8A' })),
  sessions: many(1400, (n) => ({
    ...during('10:00', '11:00'),
    title: `Talk ${1000 + n}`,
    description: 'Freight. '.repeat(230),
    roomId: `${n % 90}`,
    trackId: `${n % 70}`,
    speakers: [],
    restricted: false,
    capacity: null,
  })),
};

async function openLargeAgenda() {
  const phone = aPhoneOnFakeApi();
  phone.api.routes['GET /editions/:editionId/agenda'] = () => LARGE_AGENDA;
  phone.api.routes[SAVE] = () => undefined;
  await phone.open();
  await tap('Agenda');
  await expectText('Talk 1000');
  return phone;
}

test('only the rows near the screen are drawn', async () => {
  await openLargeAgenda();

  expect(screen.getAllByText(/^Talk/).length).toBeLessThan(30);
});

test('saving a session re-renders one row', async () => {
  const phone = await openLargeAgenda();
  await tap('Add Talk 1000 to my schedule');
  SessionCard.mockClear();

  await tap('Add Talk 1001 to my schedule');

  await waitFor(() => expect(phone.api.received(SAVE)).toHaveLength(2));
  expect(SessionCard.mock.calls.map(([{ slot }]) => slot.session.title)).toEqual(['Talk 1001']);
});

test('one of 70 tracks is found by searching for it', async () => {
  await openLargeAgenda();
  await tap('Tracks');

  fireEvent.changeText(screen.getByPlaceholderText('Search'), 'theme 69');
  await tap('Theme 69', 'Done');

  await expectText('Talk 1069');
  await expectNoText('Talk 1000');
});

test('all of it is there offline after a restart', async () => {
  const phone = await openLargeAgenda();
  await phone.goOffline();

  await phone.restart();

  await tap('Agenda', 'Search');
  await type('Title, speaker or room', '2399');
  await expectText('Talk 2399');
});
