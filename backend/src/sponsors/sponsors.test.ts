import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { aSponsor, upload } from '@wellmet/test/builders/programme';
import { sql } from '@wellmet/test/server/setup';
import { describe, expect, test } from 'vitest';

const sponsorsOf = async ({ path }, user) => (await user.get(`${path}/sponsors`)).body.items;

test('members see the sponsors by tier, then by name', async () => {
  const edition = await anEdition();
  const bronze = await aSponsor(edition, { name: 'Adria', tier: 'bronze' });
  const lastGold = await aSponsor(edition, { name: 'Verde', tier: 'gold' });
  const firstGold = await aSponsor(edition, { name: 'Évora', tier: 'gold' });

  const listed = await sponsorsOf(edition, await anAttendee(edition));

  expect(listed).toEqual([firstGold, lastGold, bronze]);
});

test('a sponsor that is sent twice is created once', async () => {
  const edition = await anEdition();
  const sponsor = await aSponsor(edition, { url: 'http://example.com/stand?day=1' });

  await aSponsor(edition, sponsor);

  expect(await sponsorsOf(edition, edition.organizer)).toEqual([sponsor]);
});

test.each(['javascript:alert(1)', 'tel:112', 'ftp://example.com', 'example.com', 'https://'])(
  'the link %s is refused',
  async (url) => {
    const { organizer, path } = await anEdition();

    const { body } = await organizer
      .post(`${path}/sponsors`)
      .send({ name: 'A', tier: 'gold', url });

    expect(body.error.message).toBe('url: Use a web address that starts with https:// or http://.');
  },
);

describe('a logo', () => {
  async function aSponsorWithLogo() {
    const edition = await anEdition();
    const target = `sponsors/${(await aSponsor(edition)).id}`;
    const { logoUrl } = (await upload(edition, `${target}/logo`).expect(200)).body;
    return { edition, target, logoUrl };
  }

  test('is shown to members', async () => {
    const { edition, logoUrl } = await aSponsorWithLogo();

    expect((await (await anAttendee(edition)).get(logoUrl)).type).toBe('image/webp');
  });

  test('stays when the sponsor is edited', async () => {
    const { edition, target, logoUrl } = await aSponsorWithLogo();

    await edition.organizer.patch(`${edition.path}/${target}`).send({ tier: 'silver' });

    expect(await sponsorsOf(edition, edition.organizer)).toMatchObject([
      { tier: 'silver', logoUrl },
    ]);
  });

  test.each([
    ['it is replaced', (edition, target) => upload(edition, `${target}/logo`)],
    ['it is removed', ({ organizer, path }, target) => organizer.delete(`${path}/${target}/logo`)],
    ['its sponsor goes', ({ organizer, path }, target) => organizer.delete(`${path}/${target}`)],
  ])('is deleted when %s', async (_when, getRidOfIt) => {
    const { edition, target, logoUrl } = await aSponsorWithLogo();

    await getRidOfIt(edition, target);

    expect((await edition.organizer.get(logoUrl)).status).toBe(404);
  });

  test('for another edition’s sponsor is not stored', async () => {
    const { target } = await aSponsorWithLogo();
    const other = await anEdition();

    await upload(other, `${target}/logo`).expect(404);

    expect(await sql('SELECT FROM images WHERE edition_id = $1', [other.id])).toEqual([]);
  });
});
