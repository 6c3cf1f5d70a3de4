import {
  MAX_ROOM_NAME_LENGTH,
  MAX_SESSION_DESCRIPTION_LENGTH,
  MAX_TRACK_NAME_LENGTH,
  sessionFields,
} from '@wellmet/contract/agenda';
import { instant, text } from '@wellmet/contract/fields';
import { z } from 'zod';
import { Skip } from '../reading.ts';
import { oneLine } from '../wording.ts';
import { plainText } from './plain-text.ts';

const MAX_ID_LENGTH = 1000;

const plain = z.string().overwrite(plainText);
const plainLine = plain.overwrite(oneLine);

/** Where a file says nothing of a field, an existing session keeps what it has. */
const sessionRow = z.object({
  id: text(MAX_ID_LENGTH).default(''),
  title: plainLine.pipe(sessionFields.shape.title),
  start: instant,
  end: instant,
  room: plainLine.pipe(text(MAX_ROOM_NAME_LENGTH)).default(''),
  track: plainLine.pipe(text(MAX_TRACK_NAME_LENGTH)).optional(),
  description: plain.pipe(text(MAX_SESSION_DESCRIPTION_LENGTH)).optional(),
  speakers: z
    .array(plainLine)
    .overwrite((names) => names.filter(Boolean))
    .pipe(sessionFields.shape.speakers.unwrap())
    .optional(),
});

/** What the reader of each format gives. */
export type SessionDraft = z.input<typeof sessionRow>;
export type SessionRow = z.output<typeof sessionRow>;

export const NO_START = 'There is no start time.';
export const NO_END = 'There is no end time or duration.';

export function minutesAfter(start: string, minutes: number): string {
  return new Date(Date.parse(start) + minutes * 60_000).toJSON();
}

export function checkSession(draft: SessionDraft): SessionRow {
  if (!draft.title.trim()) throw new Skip('There is no title.');
  const session = sessionRow.parse(draft);
  if (session.end === session.start) throw new Skip('It has zero length: it ends as it starts.');
  if (session.end < session.start) throw new Skip('It ends before it starts.');
  return session;
}
