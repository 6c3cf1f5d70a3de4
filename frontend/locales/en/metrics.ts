export const metrics = {
  number: '{{value, number}}',
  ofRegistered: 'checked in of {{registered, number}} registered',
  invited_one: 'That includes {{count, number}} invited person who has not joined.',
  invited_other: 'That includes {{count, number}} invited people who have not joined.',
  connectionsMade: 'Connections made',
  messagesSent: 'Messages sent',
  perHour: {
    title: 'Check-ins per hour',
    empty: 'Nobody has checked in yet. Arrivals at the entrance appear here, hour by hour.',
    span: '{{hour}}:00–{{hour}}:59',
    spoken: '{{hour}}:00, {{value, number}}.',
    asList: 'Show as a list',
    asChart: 'Show as a chart',
  },
  sessions: {
    title: 'Session attendance',
    ofCapacity: '{{attended, number}} of {{capacity, number}}',
    overCapacity: 'Over capacity',
    empty:
      'There are no sessions yet. Add them under Manage, then choose one on the Check-in tab to count who comes.',
  },
} as const;
