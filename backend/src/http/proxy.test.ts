import { anAddress } from '@wellmet/test/builders/accounts';
import { startTestServer } from '@wellmet/test/server/test-server';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';

test.each([
  ['as two behind a declared proxy', 'loopback', 2],
  ['as one when no proxy is declared', undefined, 1],
])('two forwarded clients are rate-limited %s', async (_how, proxies, clients) => {
  const server = await startTestServer({ TRUSTED_PROXIES: proxies });
  onTestFinished(server.stop);

  for (const client of ['192.0.2.1', '192.0.2.2']) {
    const request = supertest(server.url).post('/auth/request-code');
    await request.set('X-Forwarded-For', client).send({ email: anAddress() }).expect(204);
  }

  const counted = await server.parts.pool.query(
    `SELECT FROM rate_limits WHERE key LIKE 'codes-per-network:%'`,
  );
  expect(counted.rowCount).toBe(clients);
});
