import { act, waitFor } from '@testing-library/react-native';
import { TRACK_COLORS } from '@wellmet/contract/agenda';
import { expectText, tap, type } from '@wellmet/test/app/actions';
import { startEachTestInJanuary } from '@wellmet/test/app/clock';
import { openManage, shownMap } from '@wellmet/test/app/programme';
import { anEdition } from '@wellmet/test/builders/editions';
import {
  agendaOf,
  aMap,
  AN_IMAGE,
  aRoom,
  aSession,
  aTrack,
} from '@wellmet/test/builders/programme';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

startEachTestInJanuary();

const expectAgenda = (edition, parts) =>
  waitFor(async () => expect(await agendaOf(edition)).toMatchObject(parts));

test('a track is added with its colour', async () => {
  const edition = await anEdition();
  await openManage(edition);

  await tap('Edition', /Tracks/, 'Add track', 'Violet');
  await type('Name', 'Borders');
  await tap('Add');

  await expectAgenda(edition, { tracks: [{ name: 'Borders', color: TRACK_COLORS.violet }] });
});

test('a name that another track has is refused beside the field', async () => {
  const edition = await anEdition();
  await aTrack(edition, { name: 'Borders' });
  await aTrack(edition, { name: 'Rail' });
  await openManage(edition);

  await tap('Edition', /Tracks/, /^Rail/);
  await type('Name', 'borders ');
  await tap('Save');

  await expectText('That name is already in use.');
});

test('a tap on the map places a room’s pin', async () => {
  const edition = await anEdition();
  await aMap(edition);
  await aRoom(edition, { name: 'Tagus' });
  await openManage(edition);
  await tap('Edition', /Rooms/, /Tagus/);
  await shownMap();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, x: 100, y: 250 }]),
  );
  await tap('Save');

  await expectAgenda(edition, { rooms: [{ name: 'Tagus', mapX: 0.25, mapY: 0.75 }] });
});

test('a room that is in use says why it cannot be deleted', async () => {
  const edition = await anEdition();
  await aSession(edition, { roomId: (await aRoom(edition, { name: 'Tagus' })).id });
  await openManage(edition);

  await tap('Edition', /Rooms/, /Tagus/, 'Delete room');

  await expectText('It has 1 session. Move or delete that first.');
});

test('a chosen image becomes the map', async () => {
  const phone = await openManage(await anEdition());
  phone.files.offer('plan.png', AN_IMAGE);

  await tap('Edition', /Venue map/, 'Choose image');

  expect(await shownMap()).toBeOnTheScreen();
});

test('a file that is no image is refused as a map, with the reason', async () => {
  const phone = await openManage(await anEdition());
  phone.files.offer('plan.pdf', '%PDF-1.7');

  await tap('Edition', /Venue map/, 'Choose image');

  await expectText('That file is not a JPEG, PNG or WebP image.');
});
