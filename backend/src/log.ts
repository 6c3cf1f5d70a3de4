import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings.ts';

// The message and details of a database or SMTP error can quote an address or a person's text.
function withoutMessage(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

export function createLog(settings: Settings, destination?: DestinationStream): Logger {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: withoutMessage } }, destination);
}
