import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { startBenchServer } from '@wellmet/dev/bench/server';
import { latestCode } from '@wellmet/test/builders/accounts';
import { aDirectThread, say } from '@wellmet/test/builders/chat';
import { server, sql } from '@wellmet/test/server/setup';
import { beforeAll, describe, expect, test } from 'vitest';

const { DATABASE_URL, SMTP_URL, MAIL_FROM, AUTH_SECRET } = server.parts.settings;
const SETTINGS = { DATABASE_URL, SMTP_URL, MAIL_FROM, AUTH_SECRET, PORT: '0' };

test('a missing setting stops the server with one sentence', () => {
  const main = fileURLToPath(new URL('main.ts', import.meta.url));

  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', main], {
    env: { ...process.env, ...SETTINGS, AUTH_SECRET: '' },
    encoding: 'utf8',
  });

  expect([status, stderr]).toEqual([
    1,
    expect.stringMatching(/^The setting AUTH_SECRET is missing/m),
  ]);
});

describe('a server that has been used and then told to stop', () => {
  let log = '';
  let secrets, exitCode;

  beforeAll(async () => {
    const running = await startBenchServer(SETTINGS);
    running.process.stdout.on('data', (lines) => (log += lines));
    process.env.TEST_SERVER_URL = running.url;

    const { edition, rita, thread } = await aDirectThread();
    await say(rita, thread, 'a private word');
    await rita.get(`${edition.path}/people?q=whom-i-looked-for`);
    // PostgreSQL's own error for this write quotes the whole row.
    await sql(`ALTER TABLE users ADD CHECK (bio = '')`);
    await rita.patch('/me').send({ bio: 'Anything' }).expect(500);

    secrets = {
      token: rita.token,
      code: new RegExp(`\\b${await latestCode(rita.email)}\\b`),
      address: rita.email,
      message: 'a private word',
      search: 'whom-i-looked-for',
    };
    await running.stop();
    exitCode = running.process.exitCode;
  });

  test('has shut down cleanly', () => {
    expect(exitCode).toBe(0);
  });

  test('has logged its requests by route', () => {
    expect(log).toContain('"route":"/editions/:editionId/people","status":200');
  });

  test.each(['token', 'code', 'address', 'message', 'search'])('has logged no %s', (secret) => {
    expect(log).not.toMatch(secrets[secret]);
  });
});
