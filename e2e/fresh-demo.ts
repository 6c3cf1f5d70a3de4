// Runs what `npm run dev` runs, on demo data that no earlier run has touched.
import { DEV_DATABASE_URL, dropDatabase } from '@wellmet/dev/database';

if (!DEV_DATABASE_URL.includes('/wellmet_e2e_')) throw new Error('Only Playwright runs this.');

await dropDatabase(DEV_DATABASE_URL);
await import('@wellmet/dev/start');
await dropDatabase(DEV_DATABASE_URL);
