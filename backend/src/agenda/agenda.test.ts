import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { aRoom, aSession, aTrack } from '@wellmet/test/builders/programme';
import { expect, test } from 'vitest';

test('a member reads the sessions, rooms and tracks in one answer', async () => {
  const edition = await anEdition();
  const [room, track] = [await aRoom(edition), await aTrack(edition)];
  const session = await aSession(edition, { roomId: room.id, trackId: track.id });
  const attendee = await anAttendee(edition);

  const { body } = await attendee.get(`${edition.path}/agenda`);

  expect(body).toEqual({ sessions: [session], rooms: [room], tracks: [track], map: null });
});
