export const TEST_LOGINS = {
  attendee: { label: 'Attendee', email: 'rita@wellmet.example' },
  organizer: { label: 'Organizer', email: 'omar@wellmet.example' },
  newcomer: { label: 'Newcomer', email: 'newcomer@wellmet.example' },
} as const;

/** The invite code of the demo edition that is running today. */
export const DEMO_INVITE_CODE = 'FRGHT7';
