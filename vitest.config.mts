import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'rules', include: ['contract/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['backend/**/*.test.ts'],
          setupFiles: ['test/server/setup.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
    ],
  },
});
