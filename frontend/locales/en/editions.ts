export const editions = {
  myEvents: 'My events',
  empty: 'No events yet. Enter an invite code.',
  emptyText:
    'Your organizer has the six-character code. Running an event yourself? Create it here.',
  period: { now: 'Happening now', upcoming: 'Upcoming', past: 'Past' },
  organizer: 'Organizer',
  inviteCode: 'Invite code',
  shareCode: 'Share code',
  shareMessage: 'Join {{name}} in the Wellmet app with the invite code {{inviteCode}}',
  join: {
    action: 'Join',
    title: 'Join an event',
    hint: 'Six letters and digits, from the organizer.',
    organizedBy: 'Organized by',
    responsibility:
      'The organizers are responsible for attendee data at this event. They can see your name, company, e-mail address and check-ins.',
    noOrganizer:
      'This event has no organizer any more. It stays readable, and nobody new can join.',
    confirm: 'Join event',
  },
  create: {
    action: 'Create event',
    title: 'New event',
    responsibility: 'As its organizer, you are responsible for what happens to attendee data.',
    done: 'Your event is ready',
    next: 'What comes next',
    nextText:
      'Share the code so that people can join. To add sessions or check people in, switch to the organizer side on the Profile tab.',
    open: 'Open event',
  },
  fields: {
    name: 'Event name',
    city: 'City',
    startDate: 'First day',
    endDate: 'Last day',
    timezone: 'Time zone',
    timezoneHint: 'Every time in the event is shown in this zone.',
  },
  topics: {
    label: 'Topics',
    hint: 'People offer or seek these, and are matched on nothing else. Add one at a time.',
    example: 'Logistics',
    add: 'Add topic',
  },
} as const;
