import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Db } from '@wellmet/backend/db/query';
import { replaceMapImage } from '@wellmet/backend/edition-editor/queries';
import { insertImage } from '@wellmet/backend/images/queries';
import { insertSponsor, replaceLogo } from '@wellmet/backend/sponsors/queries';
import type { Tier } from '@wellmet/contract/sponsors';
import sharp, { type Sharp } from 'sharp';

export const FLOOR_PLAN = new URL('programme-floor-plan.svg', import.meta.url);
const FONT = new URL('../../frontend/assets/fonts/PlusJakartaSans-ExtraBold.ttf', import.meta.url);

interface DemoSponsor {
  name: string;
  tier: Tier;
  description: string;
  color: string;
  /** An SVG path in a square of 100. */
  emblem: string;
}

const SPONSORS: DemoSponsor[] = [
  {
    name: 'Nordhavn Data',
    tier: 'gold',
    description:
      'Lane rates and fuel indices for 4,000 European routes, updated every morning.\n\nBring a rate to stand 1 in the Expo hall, and we will show you how it compares.',
    color: '#27488F',
    emblem: 'M28 72V52M50 72V28M72 72V42',
  },
  {
    name: 'Verde Foods',
    tier: 'gold',
    description: 'Fresh produce from 200 farms. This year’s lunches come from twelve of them.',
    color: '#2F7D43',
    emblem: 'M28 72C26 40 44 28 72 28C72 56 60 72 28 72L52 48',
  },
  {
    name: 'Palletwise',
    tier: 'silver',
    description: 'Pallets that report where they are and how cold it is there.',
    color: '#C2571A',
    emblem: 'M26 40H74M26 64H74M32 40V64M50 40V64M68 40V64',
  },
  {
    name: 'Odra Link',
    tier: 'silver',
    description: 'Daily container trains between the Baltic and the Adriatic.',
    color: '#8A2F62',
    emblem: 'M28 32L46 50L28 68M54 32L72 50L54 68',
  },
  {
    name: 'Tema Gate',
    tier: 'bronze',
    description: 'Customs clearance between West Africa and the EU.',
    color: '#7A5A12',
    emblem: 'M30 72V48A20 20 0 0 1 70 48V72',
  },
  {
    name: 'Rhône Cargo',
    tier: 'bronze',
    description: 'Barges and electric trucks from Marseille to Lyon.',
    color: '#17758C',
    emblem: 'M24 40Q37 28 50 40T76 40M24 62Q37 50 50 62T76 62',
  },
];

async function drawLogo({ name, color, emblem }: DemoSponsor): Promise<Sharp> {
  const text = {
    text: `<span foreground="${color}">${name}</span>`,
    font: 'Plus Jakarta Sans ExtraBold 80',
    fontfile: fileURLToPath(FONT),
    rgba: true,
  };
  const { data, info } = await sharp({ text }).png().toBuffer({ resolveWithObject: true });
  const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="${info.width + 124}" height="100">
    <rect width="100" height="100" rx="26" fill="${color}"/>
    <path d="${emblem}" fill="none" stroke="white" stroke-width="9"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(ground)).composite([{ input: data, gravity: 'east' }]);
}

async function storeDrawing(db: Db, editionId: string, drawing: Sharp): Promise<string> {
  const { data, info } = await drawing.webp().toBuffer({ resolveWithObject: true });
  return insertImage(db, { editionId }, { webp: data, ...info });
}

export async function seedMapAndSponsors(db: Db, editionId: string): Promise<void> {
  const floorPlan = sharp(await readFile(FLOOR_PLAN));
  await replaceMapImage(db, editionId, await storeDrawing(db, editionId, floorPlan));

  for (const sponsor of SPONSORS) {
    const id = randomUUID();
    await insertSponsor(db, editionId, {
      ...sponsor,
      id,
      url: 'https://example.com',
      logoUrl: null,
    });
    const logoId = await storeDrawing(db, editionId, await drawLogo(sponsor));
    await replaceLogo(db, editionId, id, logoId);
  }
}
