import type { Edition, NewEdition } from '@wellmet/contract/editions';
import { aUser, type TestUser, type UserTraits } from './accounts.ts';

export const EDITION_DETAILS = {
  name: 'Freight Forum',
  startDate: '2027-03-09',
  endDate: '2027-03-11',
  timezone: 'Europe/Lisbon',
  city: 'Lisbon',
};

export interface TestEdition extends Edition {
  organizer: TestUser;
  /** `/editions/<id>` */
  path: string;
}

interface Declared {
  offers?: string[];
  seeks?: string[];
}

export async function anEdition({
  organizer,
  ...traits
}: Partial<NewEdition> & { organizer?: TestUser } = {}): Promise<TestEdition> {
  organizer ??= await aUser({ name: 'Olga Organizer', visibility: 'nobody' });
  const { body } = await organizer
    .post('/editions')
    .send({ ...EDITION_DETAILS, topics: ['Logistics', 'Pricing', 'Customs'], ...traits })
    .expect(201);
  return { ...body, organizer, path: `/editions/${body.id}` };
}

export function declare(
  user: TestUser,
  edition: TestEdition,
  { offers = [], seeks = [] }: Declared,
) {
  const interests = [
    ...offers.map((topic) => ({ topic, side: 'offer' })),
    ...seeks.map((topic) => ({ topic, side: 'seek' })),
  ];
  return user.put(`${edition.path}/interests`).send({ interests });
}

export async function join(user: TestUser, edition: TestEdition, declared: Declared = {}) {
  await user.post('/editions/join').send({ inviteCode: edition.inviteCode }).expect(200);
  if (declared.offers || declared.seeks) await declare(user, edition, declared).expect(200);
}

export async function anAttendee(
  edition: TestEdition,
  { offers, seeks, ...traits }: UserTraits & Declared = {},
) {
  const user = await aUser(traits);
  await join(user, edition, { offers, seeks });
  return user;
}
