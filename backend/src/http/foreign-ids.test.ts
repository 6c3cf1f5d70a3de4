import { anEdition } from '@wellmet/test/builders/editions';
import { aFullEdition, callRoute } from '@wellmet/test/server/full-edition';
import { ROUTES } from '@wellmet/test/server/route-table';
import { beforeAll, expect, test } from 'vitest';

const READS = ROUTES.filter(([route]) => /^GET \/(editions\/|threads\/|images)/.test(route));
const NESTED_WRITES = ROUTES.filter(([route]) => /^(?!GET).*:editionId.*:\w+Id/.test(route));

let edition, ids, otherEdition;

beforeAll(async () => {
  ({ edition, ids } = await aFullEdition());
  otherEdition = await anEdition();
});

async function allThatTheOrganizerSees() {
  const answers = await Promise.all(
    READS.map(([route]) => callRoute(edition.organizer, route, ids)),
  );
  // The roster's version moves with every transaction on the server.
  return answers.map(({ body }) => ({ ...body, version: undefined }));
}

test.each(NESTED_WRITES)(
  "%s, called in one's own edition with another's ids, changes nothing there",
  async (route, _audience, bodyOf) => {
    const before = await allThatTheOrganizerSees();

    const mixedIds = { ...ids, editionId: otherEdition.id };
    await callRoute(otherEdition.organizer, route, mixedIds, bodyOf?.(mixedIds));

    expect(await allThatTheOrganizerSees()).toEqual(before);
  },
);
