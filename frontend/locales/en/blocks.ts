export const blocks = {
  title: 'Blocked people',
  intro: 'You and these people cannot see or reach each other, at any event.',
  empty: 'You have blocked nobody',
  emptyText: 'To block someone, open their profile and tap the three dots.',
  block: 'Block',
  blockLabel: 'Block {{name}}',
  unblock: 'Unblock',
  unblockLabel: 'Unblock {{name}}',
  question: 'Block {{name}}?',
  text: 'You stop seeing each other at every event, in channels too. Any connection ends, and your note on it goes. {{name}} is not told.',
  waiting: 'Waiting to send. The block starts once you are back online.',
} as const;
