import { z } from 'zod';
import { MAX_NAME_LENGTH } from './accounts.ts';
import { email, text } from './fields.ts';

/** What an organizer types, or a spreadsheet holds, about someone to invite. */
export const invitee = z.object({
  email,
  name: text(MAX_NAME_LENGTH).default(''),
  company: text(MAX_NAME_LENGTH).default(''),
});
export type Invitee = z.infer<typeof invitee>;
