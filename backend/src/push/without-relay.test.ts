import { anAnnouncement, aPushToken, reachOf } from '@wellmet/test/builders/announcements';
import { anEdition } from '@wellmet/test/builders/editions';
import { startTestServer } from '@wellmet/test/server/test-server';
import { beforeAll, expect, test, vi } from 'vitest';

beforeAll(async () => {
  const server = await startTestServer({ PUSH_URL: undefined });
  vi.stubEnv('TEST_SERVER_URL', server.url);
  vi.stubEnv('TEST_SURROUNDINGS_URL', server.surroundingsUrl);
  return server.stop;
});

test('without PUSH_URL, the reach says that push is not set up', async () => {
  const edition = await anEdition();
  await aPushToken(edition.organizer);

  expect(await reachOf(edition)).toEqual({ people: 1, peopleWithPush: 0, isPushSetUp: false });
});

test('without PUSH_URL, an announcement posts and does not claim to be pushed', async () => {
  const announcement = await anAnnouncement(await anEdition(), { push: true });

  expect(announcement.push).toBe(false);
});
