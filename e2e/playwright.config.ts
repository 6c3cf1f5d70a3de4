import { defineConfig } from '@playwright/test';
import { urlOfDatabase } from '@wellmet/dev/database';
import which from 'which';

const PORT = Number(process.env.E2E_PORT || 4100);
const PREVIEW_PORT = PORT + 2;

function findChromium() {
  const names = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  const path = names.map((name) => name && which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH.');
  return path;
}

const width = Number(process.env.WIDTH || 390);

export default defineConfig({
  outputDir: 'output/results',
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width, height: width < 375 ? 640 : 844 },
    deviceScaleFactor: 2,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'node --import tsx fresh-demo.ts',
    url: `http://localhost:${PREVIEW_PORT}/status`,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    env: {
      CI: '1',
      DATABASE_URL: urlOfDatabase(`wellmet_e2e_${PORT}`),
      PORT: String(PORT),
      EXPO_PORT: String(PREVIEW_PORT),
    },
  },
});

// The builders find the server through these.
process.env.TEST_SERVER_URL = `http://127.0.0.1:${PORT}`;
process.env.TEST_SURROUNDINGS_URL = `http://127.0.0.1:${PORT + 1}`;
