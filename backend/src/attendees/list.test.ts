import { VISIBILITIES } from '@wellmet/contract/accounts';
import {
  aBadgeHolder,
  aDoor,
  aScan,
  attendeesOf,
  invite,
  sendScans,
} from '@wellmet/test/builders/door';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { describe, expect, test } from 'vitest';

const namesOf = async (edition, query) =>
  (await attendeesOf(edition, query)).map(({ name }) => name);

describe('the organizer side', () => {
  test.each(VISIBILITIES)(
    'sees name, company, e-mail, role and check-ins of "%s"',
    async (visibility) => {
      const edition = await anEdition();
      const profile = { name: 'Rita Duarte', company: 'Tejo', title: 'Director', bio: 'Trucks' };
      const rita = await aBadgeHolder(edition, { ...profile, visibility });
      const scan = aScan(rita);
      await sendScans(edition, scan);

      expect(await attendeesOf(edition)).toContainEqual({
        id: rita.attendeeId,
        name: 'Rita Duarte',
        company: 'Tejo',
        email: rita.email,
        role: 'attendee',
        invited: false,
        checkedInAt: scan.at,
        allowedSessionIds: [],
      });
    },
  );

  test('cannot learn a job title by searching for it', async () => {
    const edition = await anEdition();
    await anAttendee(edition, { title: 'Director', visibility: 'nobody' });

    expect(await namesOf(edition, { q: 'director' })).toEqual([]);
  });

  test('is not changed by a block', async () => {
    const { edition, rita } = await aDoor();

    await edition.organizer.put(`/blocks/${rita.id}`).expect(204);

    expect(await namesOf(edition)).toContain('Rita Duarte');
  });
});

describe('the attendee list', () => {
  test.each(['wrona lukasz', 'ODRA', 'planner@rail'])('finds a person by "%s"', async (q) => {
    const edition = await anEdition();
    await invite(edition, { name: 'Łukasz Wrona', company: 'Odra', email: 'planner@rail.example' });

    expect(await namesOf(edition, { q })).toEqual(['Łukasz Wrona']);
  });

  test.each([
    ['all', ['Ivo Invited', 'Olga Organizer', 'Rita Duarte']],
    ['checked-in', ['Rita Duarte']],
    ['not-yet', ['Ivo Invited', 'Olga Organizer']],
    ['invited', ['Ivo Invited']],
    ['organizers', ['Olga Organizer']],
  ])('filters by "%s"', async (filter, names) => {
    const { edition, rita } = await aDoor();
    await invite(edition, { name: 'Ivo Invited' });
    await sendScans(edition, aScan(rita));

    expect(await namesOf(edition, { filter })).toEqual(names);
  });

  test('pages through namesakes and the nameless, each once', async () => {
    const edition = await anEdition();
    const names = [...Array(20).fill('Élise'), ...Array(20).fill('')];
    await Promise.all(names.map((name) => invite(edition, { name })));

    const { body: first } = await edition.organizer.get(`${edition.path}/attendees`);
    const second = await attendeesOf(edition, { cursor: first.nextCursor });

    const ids = [...first.items, ...second].map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([41, 41]);
  });
});
