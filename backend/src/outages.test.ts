import { aCodeFor, anAddress, aStranger, aUser } from '@wellmet/test/builders/accounts';
import { cutOffDatabase } from '@wellmet/dev/database';
import { server } from '@wellmet/test/server/setup';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

beforeAll(() => void (server.parts.log.level = 'silent'));
afterEach(() => void vi.restoreAllMocks());

describe('when the database drops its connections', () => {
  const cutOff = () => cutOffDatabase(server.parts.settings.DATABASE_URL);

  test.each(['/health', '/me'])('%s answers 503', async (path) => {
    const user = await aUser();
    const restore = await cutOff();

    const { status, body } = await user.get(path);

    await restore();
    expect([status, body.error.code]).toEqual([503, 'unavailable']);
  });

  test('the server recovers without a restart', async () => {
    const user = await aUser();
    const restore = await cutOff();
    await user.get('/me').expect(503);

    await restore();

    await expect.poll(async () => (await user.get('/me')).status).toBe(200);
  });
});

describe('when the mail server is down', () => {
  const requestCode = (email) => aStranger().post('/auth/request-code').send({ email });
  const breakMail = () =>
    vi.spyOn(server.parts.mailer, 'send').mockRejectedValue(new Error('Down'));

  test('asking for a code says so', async () => {
    breakMail();

    const { status, body } = await requestCode(anAddress());

    expect([status, body.error.code]).toEqual([503, 'mail-unavailable']);
  });

  test('the codes that were never sent do not count against the address', async () => {
    const email = anAddress();
    const outage = breakMail();
    for (let tries = 0; tries < 5; tries += 1) await requestCode(email);

    outage.mockRestore();

    expect(await aCodeFor(email)).toMatch(/^\d{6}$/);
  });
});
