import {
  aDoor,
  allow,
  aScan,
  badgeOf,
  revoke,
  sendScans,
  verdictsOf,
} from '@wellmet/test/builders/door';
import { anEdition } from '@wellmet/test/builders/editions';
import { aSession } from '@wellmet/test/builders/programme';
import { sql } from '@wellmet/test/server/setup';
import { describe, expect, test } from 'vitest';

async function aSessionDoor(traits = {}) {
  const { edition, rita } = await aDoor();
  const { id: sessionId } = await aSession(edition, traits);
  return { edition, rita, sessionId, ritasScan: () => aScan(rita, { sessionId }) };
}

describe('an open session', () => {
  test('admits any member, and a repeat is amber', async () => {
    const { edition, ritasScan } = await aSessionDoor();

    expect(await verdictsOf(edition, ritasScan(), ritasScan())).toEqual([
      'checked-in',
      'already-checked-in',
    ]);
  });

  test('never sets the entrance time', async () => {
    const { edition, rita, ritasScan } = await aSessionDoor();

    await sendScans(edition, ritasScan());

    expect((await badgeOf(rita, edition)).checkedInAt).toBeNull();
  });

  test('of another edition admits nobody', async () => {
    const { edition, rita } = await aDoor();
    const { id: sessionId } = await aSession(await anEdition());

    expect(await verdictsOf(edition, aScan(rita, { sessionId }))).toEqual(['no-access']);
  });
});

describe('a restricted session', () => {
  const aRestrictedDoor = () => aSessionDoor({ restricted: true });

  test('admits someone on its list', async () => {
    const { edition, rita, sessionId, ritasScan } = await aRestrictedDoor();

    await allow(edition, sessionId, rita.attendeeId);

    expect(await verdictsOf(edition, ritasScan())).toEqual(['checked-in']);
  });

  test('writes nothing for someone who is not on it', async () => {
    const { edition, ritasScan } = await aRestrictedDoor();

    await sendScans(edition, ritasScan());

    expect(await sql('SELECT FROM scans WHERE edition_id = $1', [edition.id])).toEqual([]);
  });

  test('says "No access" before "Already checked in"', async () => {
    const { edition, rita, sessionId, ritasScan } = await aRestrictedDoor();
    await allow(edition, sessionId, rita.attendeeId);
    await sendScans(edition, ritasScan());

    await revoke(edition, sessionId, rita.attendeeId);

    expect(await verdictsOf(edition, ritasScan())).toEqual(['no-access']);
  });

  test('keeps a retried scan green when access was revoked in between', async () => {
    const { edition, rita, sessionId, ritasScan } = await aRestrictedDoor();
    const scan = ritasScan();
    await allow(edition, sessionId, rita.attendeeId);
    await sendScans(edition, scan);

    await revoke(edition, sessionId, rita.attendeeId);

    expect(await verdictsOf(edition, scan)).toEqual(['checked-in']);
  });

  test('is named on the badge of someone on its list', async () => {
    const { edition, rita, sessionId } = await aRestrictedDoor();

    await allow(edition, sessionId, rita.attendeeId);

    expect((await badgeOf(rita, edition)).allowedSessionIds).toEqual([sessionId]);
  });

  test("cannot list another edition's attendee", async () => {
    const { edition, sessionId } = await aRestrictedDoor();
    const { rita: outsider } = await aDoor();

    expect((await allow(edition, sessionId, outsider.attendeeId)).status).toBe(404);
  });

  test("cannot be opened by another edition's organizer", async () => {
    const { sessionId } = await aRestrictedDoor();
    const { edition: other, rita } = await aDoor();

    expect((await allow(other, sessionId, rita.attendeeId)).status).toBe(404);
  });
});
