import { z } from 'zod';
import { ROLES, type Role } from './editions.ts';
import { id, searchQuery } from './fields.ts';

/** A person as the organizer side sees them, whatever their visibility. */
export interface Attendee {
  /** Names their place in this edition, and is not their user id: an invited person has none. */
  id: string;
  name: string;
  company: string;
  email: string;
  role: Role;
  /** They have not joined yet, so the name and company are what an organizer typed. */
  invited: boolean;
  /** At the entrance. */
  checkedInAt: string | null;
  allowedSessionIds: string[];
}

export interface AddedAttendee extends Attendee {
  /** False if the address was on the list already. */
  added: boolean;
}

export const ATTENDEE_FILTERS = ['all', 'checked-in', 'not-yet', 'invited', 'organizers'] as const;
export type AttendeeFilter = (typeof ATTENDEE_FILTERS)[number];

export const attendeeQuery = searchQuery.extend({
  filter: z.enum(ATTENDEE_FILTERS).default('all'),
  /** Only those on this session's access list. */
  allowedIn: id.optional(),
});
export type AttendeeSearch = Omit<z.infer<typeof attendeeQuery>, 'cursor'>;

export const roleChange = z.object({ role: z.enum(ROLES) });
