import type { Change } from './changes.ts';

export interface ServerEvents {
  changed: (change: Change) => void;
}

export type PhoneEvents = Record<string, never>;
