/** What the socket's `changed` event can name. The app refetches whatever it holds of that. */
export const CHANGEABLE = [
  'me',
  'editions',
  'invitations',
  'interests',
  'suggestions',
  'hidden',
  'blocks',
  'requests',
  'contacts',
  'agenda',
  'schedule',
  'sponsors',
  'badge',
  'roster',
  'attendees',
  'metrics',
  'inbox',
  'channels',
  'reports',
  'announcements',
] as const;
export type Changeable = (typeof CHANGEABLE)[number];

export interface Change {
  what: Changeable;
  /** Absent where the change is not confined to one edition. */
  editionId?: string;
  /** When many phones are told at once, each refetches at a random moment within this time. */
  withinMs?: number;
}
