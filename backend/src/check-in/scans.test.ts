import {
  aBadgeHolder,
  aDoor,
  aScan,
  at,
  badgeOf,
  invite,
  sendScans,
  undo,
  verdictsOf,
} from '@wellmet/test/builders/door';
import { anEdition } from '@wellmet/test/builders/editions';
import { aListener } from '@wellmet/test/server/sockets';
import { describe, expect, test } from 'vitest';

const checkedInAt = async (user, edition) => (await badgeOf(user, edition)).checkedInAt;

describe('at the entrance', () => {
  test('a first scan is green and names the person', async () => {
    const { edition, rita } = await aDoor();
    const scan = aScan(rita);

    expect(await sendScans(edition, scan)).toEqual([
      {
        id: scan.id,
        verdict: 'checked-in',
        checkedInAt: scan.at,
        attendee: { name: 'Rita Duarte', company: 'Tejo Transport' },
      },
    ]);
  });

  test('a second scan is amber with the first time', async () => {
    const { edition, rita } = await aDoor();
    await sendScans(edition, aScan(rita, { at: at('09:12') }));

    expect(await sendScans(edition, aScan(rita, { at: at('11:00') }))).toMatchObject([
      { verdict: 'already-checked-in', checkedInAt: at('09:12') },
    ]);
  });

  test('a retried first scan is still green', async () => {
    const { edition, rita } = await aDoor();
    const first = aScan(rita);
    await sendScans(edition, first);
    await sendScans(edition, aScan(rita, { at: at('08:00') }));

    expect(await verdictsOf(edition, first)).toEqual(['checked-in']);
  });

  test('eight doors scanning one badge at once give exactly one green', async () => {
    const { edition, rita } = await aDoor();
    const scans = Array.from({ length: 8 }, (_, door) =>
      aScan(rita, { at: at(`09:0${8 - door}`) }),
    );

    const verdicts = await Promise.all(scans.map((scan) => verdictsOf(edition, scan)));

    expect(verdicts.flat().filter((verdict) => verdict === 'checked-in')).toHaveLength(1);
  });

  test.each([
    ['09:05', '09:02'],
    ['09:02', '09:05'],
  ])('scans at %s and then %s leave 09:02', async (...times) => {
    const { edition, rita } = await aDoor();

    for (const time of times) await sendScans(edition, aScan(rita, { at: at(time) }));

    expect(await checkedInAt(rita, edition)).toBe(at('09:02'));
  });

  test('a time in the future becomes now', async () => {
    const { edition, rita } = await aDoor();

    await sendScans(edition, aScan(rita, { at: '2199-01-01T00:00:00Z' }));

    expect(Date.parse(await checkedInAt(rita, edition))).toBeLessThanOrEqual(Date.now());
  });

  test('an invited person is checked in by name', async () => {
    const edition = await anEdition();
    const { id } = await invite(edition);

    expect(await verdictsOf(edition, aScan({}, { attendeeId: id }))).toEqual(['checked-in']);
  });

  test("the badge's owner hears of it at once", async () => {
    const { edition, rita } = await aDoor();
    const { changes } = await aListener(rita);

    await sendScans(edition, aScan(rita));

    await expect.poll(() => changes).toContain('badge');
  });
});

describe('"Not registered"', () => {
  test("is all that another edition's badge or attendee reveals", async () => {
    const { rita } = await aDoor();

    const results = await sendScans(
      await anEdition(),
      aScan(rita),
      aScan({}, { attendeeId: rita.attendeeId }),
    );

    const unknown = { verdict: 'not-registered', checkedInAt: null, attendee: null };
    expect(results).toMatchObject([unknown, unknown]);
  });

  test.each([
    ['an empty text', ''],
    ['a link', 'https://example.com/menu'],
    ['a NUL', 'a\0b'],
    ['a very long text', 'f'.repeat(7000)],
  ])('answers %s', async (_what, badgeToken) => {
    expect(await verdictsOf(await anEdition(), aScan({ badgeToken }))).toEqual(['not-registered']);
  });
});

describe('a batch', () => {
  test('may hold one badge twice', async () => {
    const { edition, rita } = await aDoor();

    expect(await verdictsOf(edition, aScan(rita), aScan(rita))).toEqual([
      'checked-in',
      'already-checked-in',
    ]);
  });

  test('may hold one scan twice', async () => {
    const { edition, rita } = await aDoor();
    const scan = aScan(rita);

    expect(await verdictsOf(edition, scan, scan)).toEqual(['checked-in', 'checked-in']);
  });

  test('keeps the scans around a refused one', async () => {
    const { edition, rita } = await aDoor();
    const scans = [rita, { badgeToken: 'x' }, await aBadgeHolder(edition)].map((badge) =>
      aScan(badge),
    );

    expect(await verdictsOf(edition, ...scans)).toEqual([
      'checked-in',
      'not-registered',
      'checked-in',
    ]);
  });

  test('does not deadlock with one in the opposite order', async () => {
    const edition = await anEdition();
    const people = await Promise.all(Array.from({ length: 40 }, () => invite(edition)));
    const batches = [people, people.toReversed(), people, people.toReversed()].map((batch) =>
      batch.map(({ id }) => aScan({}, { attendeeId: id })),
    );

    const verdicts = await Promise.all(batches.map((batch) => verdictsOf(edition, ...batch)));

    expect(verdicts.flat().filter((verdict) => verdict === 'checked-in')).toHaveLength(40);
  });

  test.each([
    [1000, 200],
    [1001, 400],
  ])('of %i scans is answered with %i', async (length, status) => {
    const { edition, rita } = await aDoor();
    const scans = Array.from({ length }, () => aScan(rita));

    const response = await edition.organizer.post(`${edition.path}/scans`).send({ scans });

    expect(response.status).toBe(status);
  });
});

describe('undoing a scan', () => {
  async function aScannedBadge() {
    const { edition, rita } = await aDoor();
    const scan = aScan(rita, { at: at('09:00') });
    await sendScans(edition, scan);
    return { edition, rita, scan };
  }

  test('makes the next scan green again', async () => {
    const { edition, rita, scan } = await aScannedBadge();

    await undo(edition, scan);

    expect(await verdictsOf(edition, aScan(rita))).toEqual(['checked-in']);
  });

  test('leaves the earliest that remains', async () => {
    const { edition, rita, scan } = await aScannedBadge();
    await sendScans(edition, aScan(rita, { at: at('09:40') }), aScan(rita, { at: at('09:20') }));

    await undo(edition, scan);

    expect(await checkedInAt(rita, edition)).toBe(at('09:20'));
  });

  test('cannot be reversed by a replay', async () => {
    const { edition, rita, scan } = await aScannedBadge();
    await undo(edition, scan);

    await sendScans(edition, scan);

    expect(await checkedInAt(rita, edition)).toBeNull();
  });

  test("does not reach another edition's scan", async () => {
    const { edition, rita, scan } = await aScannedBadge();

    await undo(await anEdition(), scan);

    expect(await checkedInAt(rita, edition)).toBe(scan.at);
  });
});
