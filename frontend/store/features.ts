import { accounts } from './features/accounts';
import { programme, type ProgrammeState } from './features/programme';
import { door, type DoorState } from './features/door';
import { chat, type ChatState } from './features/chat';
import { announcements, type AnnouncementsState } from './features/announcements';
import { networking } from './features/networking';
import type { AnyWrite } from './outbox/write';
import type { AnyCopy } from './saved/copy';
import type { Feature } from './types';

export type FeatureStates = ProgrammeState & DoorState & ChatState & AnnouncementsState;

export const FEATURES: Feature[] = [accounts, networking, programme, door, chat, announcements];

export const ALL_COPIES: AnyCopy[] = FEATURES.flatMap(({ copies }) => copies);

const WRITES_BY_KIND = new Map(
  FEATURES.flatMap(({ writes }) => writes).map((write) => [write.kind, write]),
);

export function writeOfKind(kind: string): AnyWrite {
  const write = WRITES_BY_KIND.get(kind);
  if (!write) throw new Error(`No feature lists the write "${kind}".`);
  return write;
}
