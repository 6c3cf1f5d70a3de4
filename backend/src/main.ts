import { serve } from './serve.ts';
import { readSettings, StartupError } from './settings.ts';

try {
  const server = await serve(readSettings(process.env));
  await new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  await server.stop();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
