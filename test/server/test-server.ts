import { serve } from '@wellmet/backend/serve';
import { readSettings } from '@wellmet/backend/settings';
import { createScratchDatabase, dropDatabase } from '@wellmet/dev/database';
import { startSurroundings } from '@wellmet/dev/surroundings';

/** The real server, on a database of its own, sending real SMTP to a catcher. */
export async function startTestServer(settings: Record<string, string | undefined> = {}) {
  const databaseUrl = await createScratchDatabase();
  const surroundings = await startSurroundings();
  const server = await serve(
    readSettings({
      ...surroundings.environment,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      LOG_LEVEL: 'error',
      ...settings,
    }),
  );

  return {
    url: `http://127.0.0.1:${server.port}`,
    surroundingsUrl: surroundings.url,
    parts: server.parts,
    async stop() {
      await server.stop();
      surroundings.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
