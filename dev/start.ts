import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { migrate } from '@wellmet/backend/db/migrate';
import { createPool } from '@wellmet/backend/db/pool';
import { StartupError } from '@wellmet/backend/settings';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './database.ts';
import { qrCodeRoutes } from './demo/qr-codes.ts';
import { seedOnce } from './demo/seed.ts';
import { startSurroundings } from './surroundings.ts';
import { DEMO_INVITE_CODE, TEST_LOGINS } from './test-logins.ts';

const SERVER_PORT = Number(process.env.PORT || 4000);
const SURROUNDINGS_PORT = SERVER_PORT + 1;
const EXPO_PORT = process.env.EXPO_PORT || '8081';

function pathOf(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

function startServer(environment: Record<string, string>): ChildProcess {
  const watch = ['--watch', '--watch-preserve-output'];
  return spawn(process.execPath, [...watch, '--import', 'tsx', pathOf('../backend/src/main.ts')], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      LOG_LEVEL: 'warn',
      ...process.env,
      ...environment,
      DATABASE_URL: DEV_DATABASE_URL,
      PORT: String(SERVER_PORT),
      ALLOWED_ORIGIN: '*',
    },
  });
}

function startExpo(): ChildProcess {
  const expo = pathOf('../node_modules/expo/bin/cli');
  return spawn(process.execPath, [expo, 'start', '--port', EXPO_PORT], {
    cwd: pathOf('app'),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_SERVER_PORT: String(SERVER_PORT),
      EXPO_PUBLIC_SURROUNDINGS_PORT: String(SURROUNDINGS_PORT),
    },
  });
}

function printWelcome(): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ label, email }) => `    ${label.padEnd(10)} ${email}`,
  );
  console.log(`
Wellmet is starting. Ctrl-C stops all of it.

  In a browser   http://localhost:${EXPO_PORT}
  On a phone     open exp://${lanAddress()}:${EXPO_PORT} in Expo Go, on the same network
  Server         http://localhost:${SERVER_PORT}

  Test logins, one tap each on the sign-in screen:
${logins.join('\n')}

  Any other address works too, and its code is printed here.
  The invite code of today's event is ${DEMO_INVITE_CODE}.
`);
}

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  const lan = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lan?.address ?? 'localhost';
}

try {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
await migrate(DEV_DATABASE_URL);
const pool = createPool(DEV_DATABASE_URL, console.error);
await seedOnce(pool);

const surroundings = await startSurroundings({
  port: SURROUNDINGS_PORT,
  onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  moreRoutes: qrCodeRoutes(pool),
});
printWelcome();

const children = [startServer(surroundings.environment), startExpo()];
const exits = children.map((child) => once(child, 'exit'));
const stopChildren = (): void => children.forEach((child) => child.kill());
process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

await Promise.race(exits);
stopChildren();
await Promise.all(exits);
surroundings.stop();
await pool.end();
