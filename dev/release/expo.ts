import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const FRONTEND = join(ROOT, 'frontend');

/** Only written into the bundles, and never called. */
export const SERVER_URL = 'https://release-check.example';

const EXPO = join(ROOT, 'node_modules/expo/bin');

interface Run {
  tool?: 'cli' | 'autolinking';
  cwd?: string;
  env?: Record<string, string>;
}

export function tryExpo(
  args: string[],
  { tool = 'cli', cwd = FRONTEND, env }: Run = {},
): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, [join(EXPO, tool), ...args], {
    cwd,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_SERVER_URL: SERVER_URL,
      ...env,
    },
  });
}

/** Gives what the command printed, and throws if it fails. */
export function runExpo(args: string[], run?: Run): string {
  const { status, stdout, stderr } = tryExpo(args, run);
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}
