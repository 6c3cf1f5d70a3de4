import { spawn } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { openStore } from '@/store/open-store';
import { selectUnsent } from '@/store/outbox/slice';
import { sendMessage } from '@/store/writes/chat';
import { recordScan } from '@/store/writes/check-in';
import { aPhoneOf } from '../app/phone.tsx';
import { bodiesOf, generalOf, messagesIn, numbered } from '../builders/chat.ts';
import { anEdition } from '../builders/editions.ts';

const KILLS = 20;
const PER_KILL = 100;
const TOTAL = KILLS * PER_KILL;

// Keeps the sender within the rate limit for messages.
const ROUND_MS = 12_000;

async function aFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts the production server on the test database, and gives the function that kills it. */
async function startServer(port) {
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', require.resolve('@wellmet/backend/main')],
    {
      env: {
        ...process.env,
        ...JSON.parse(process.env.TEST_SERVER_SETTINGS),
        PORT: port,
        LOG_LEVEL: 'info',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  await once(server.stdout.resume(), 'data');
  return () => server.kill('SIGKILL') && once(server, 'exit');
}

async function invitedIds({ organizer, path }) {
  const addresses = Array.from({ length: TOTAL }, (_, index) => `guest${index}@example.com`);
  await organizer
    .post(`${path}/imports/attendees`)
    .send(Buffer.from(addresses.join('\n')))
    .expect(200);
  return (await organizer.get(`${path}/roster`)).body.people.slice(0, TOTAL).map(({ id }) => id);
}

async function storedScans() {
  const client = new pg.Client(JSON.parse(process.env.TEST_SERVER_SETTINGS).DATABASE_URL);
  await client.connect();
  const { rows } = await client
    .query('SELECT membership_id FROM scans')
    .finally(() => client.end());
  return rows.map((row) => row.membership_id);
}

describe(`when the server is killed ${KILLS} times under the app's own outbox`, () => {
  const bodies = numbered(TOTAL);
  const unsentAtEachKill = [];
  let edition, general, attendeeIds, store;

  function queueMessageAndScan(index) {
    const message = {
      clientId: randomUUID(),
      threadType: 'channel',
      threadId: general.id,
      body: bodies[index],
    };
    const scan = { id: randomUUID(), attendeeId: attendeeIds[index], at: new Date().toISOString() };
    store.dispatch(sendMessage.queue(message));
    store.dispatch(recordScan.queue({ editionId: edition.id, scan, badgeHash: '', name: '' }));
  }

  const countWaiting = () =>
    selectUnsent(store.getState()).filter(({ failure }) => !failure).length;

  beforeAll(
    async () => {
      edition = await anEdition();
      general = await generalOf(edition);
      attendeeIds = await invitedIds(edition);
      const port = await aFreePort();
      let kill = await startServer(port);
      const opened = await openStore({
        ...aPhoneOf(edition.organizer),
        serverUrl: `http://127.0.0.1:${port}`,
      });
      store = opened.store;

      for (let round = 0; round < KILLS; round += 1) {
        const roundEnds = sleep(ROUND_MS);
        const killAt = randomInt(10, PER_KILL);
        for (let step = 0; step < PER_KILL; step += 1) {
          queueMessageAndScan(round * PER_KILL + step);
          if (step === killAt) unsentAtEachKill.push(countWaiting());
          await (step === killAt ? kill() : sleep(2));
        }
        kill = await startServer(port);
        while (countWaiting() > 0) await sleep(100);
        await roundEnds;
      }
      opened.close();
      await kill();
    },
    KILLS * ROUND_MS * 3,
  );

  test('every kill falls while work is under way', () => {
    expect(unsentAtEachKill.filter((count) => count > 0)).toHaveLength(KILLS);
  });

  test(`${TOTAL} messages arrive once each, in order`, async () => {
    expect(bodiesOf(await messagesIn(edition.organizer, general))).toEqual(bodies);
  });

  test(`${TOTAL} scans are stored once each`, async () => {
    expect((await storedScans()).sort()).toEqual([...attendeeIds].sort());
  });

  test('nothing is left failed on the phone', () => {
    expect(selectUnsent(store.getState())).toEqual([]);
  });
});
