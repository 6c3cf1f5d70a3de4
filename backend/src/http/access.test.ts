import { aUser } from '@wellmet/test/builders/accounts';
import { attendeeIdOf } from '@wellmet/test/builders/door';
import { anAttendee, anEdition } from '@wellmet/test/builders/editions';
import { aFullEdition, callRoute } from '@wellmet/test/server/full-edition';
import { ROUTES } from '@wellmet/test/server/route-table';
import { server } from '@wellmet/test/server/setup';
import { aListener } from '@wellmet/test/server/sockets';
import { beforeAll, describe, expect, test } from 'vitest';
import { createApp } from './app.ts';

async function aRemovedMember(edition) {
  const user = await anAttendee(edition);
  const attendeeId = await attendeeIdOf(user, edition);
  await edition.organizer.delete(`${edition.path}/attendees/${attendeeId}`).expect(204);
  return user;
}

const CALLERS = [
  ['a stranger', async () => undefined],
  ['a non-member', () => aUser()],
  ['an attendee', (edition) => anAttendee(edition)],
  ['a removed member', aRemovedMember],
  ["another edition's organizer", async () => (await anEdition()).organizer],
];

/** What each of the callers above is answered, in their order. */
const ANSWERS = {
  anyone: ['ok', 'ok', 'ok', 'ok', 'ok'],
  'code holders': [400, 400, 400, 400, 400],
  users: [401, 'ok', 'ok', 'ok', 'ok'],
  'users not removed': [401, 'ok', 'ok', 403, 'ok'],
  members: [401, 404, 'ok', 404, 404],
  organizers: [401, 404, 403, 404, 404],
  parties: [401, 404, 404, 404, 404],
};

let edition, ids;

beforeAll(async () => {
  ({ edition, ids } = await aFullEdition());
});

describe.each(ROUTES)('%s, which is for %s,', (route, audience, bodyOf) => {
  const cases = CALLERS.map(([who, aCaller], index) => [ANSWERS[audience][index], who, aCaller]);

  test.each(cases)('answers %s to %s', async (answer, _who, aCaller) => {
    const { status } = await callRoute(await aCaller(edition), route, ids, bodyOf?.(ids));

    expect(status < 300 ? 'ok' : status).toBe(answer);
  });
});

function routesOf(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? routesOf(handle) : [];
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  });
}

async function socketEvents() {
  const { socket } = await aListener(await aUser());
  const heard = server.parts.live.io.sockets.sockets.get(socket.id).eventNames();
  return heard.filter((event) => event !== 'error').map((event) => `EMIT ${event}`);
}

test('the table lists exactly the routes and socket events that the server has', async () => {
  const served = [...routesOf(createApp(server.parts).router), ...(await socketEvents())];

  expect(ROUTES.map(([route]) => route).sort()).toEqual(served.sort());
});
