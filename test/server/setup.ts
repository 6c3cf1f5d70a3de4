import { afterAll } from 'vitest';
import { startTestServer } from './test-server.ts';

/** Each test file has a server and a database to itself. */
export const server = await startTestServer();
process.env.TEST_SERVER_URL = server.url;
process.env.TEST_SURROUNDINGS_URL = server.surroundingsUrl;
afterAll(server.stop);

/** For what no route can arrange or show, such as the passing of time. */
export async function sql(text: string, values: unknown[] = []) {
  return (await server.parts.pool.query(text, values)).rows;
}
