export const reports = {
  aboutPerson: 'Report {{name}}',
  aboutMessage: 'Report message',
  personText:
    'The event’s organizers get your note, without your name. {{name}} never sees the report.',
  messageText:
    'The event’s organizers get this one message and your note, without your name. {{name}} never sees the report.',
  operator:
    'If it is about an organizer, or they do not act, write to the operator of this service: {{email}}',
  note: 'What happened? (optional)',
  send: 'Send report',
  sent: 'Report sent. Thank you.',
  waiting: 'Waiting to send. Your report goes out once you are back online.',
  title: 'Reports',
  open_one: '{{count}} open report',
  open_other: '{{count}} open reports',
  openAndMore: 'More than {{count}} open reports',
  review: 'Review and decide',
  intro: 'Reports do not name who sent them, and the person reported never sees them.',
  empty: 'No open reports',
  emptyText: 'When someone reports a person or a message, it appears here.',
  inChannel: 'Posted in {{name}}',
  inDirect: 'Direct message',
  alreadyRemoved: 'Already removed',
  noteLabel: 'Reporter’s note',
  noNote: 'Reported without a note.',
  notMember: 'No longer at this event',
  actionLabel: '{{action}}: {{name}}',
  actions: {
    dismiss: {
      title: 'Dismiss report',
      question: 'Dismiss this report?',
      text: 'It is deleted for every organizer, and nothing happens to {{name}}.',
    },
    'remove-message': {
      title: 'Remove message',
      question: '$t(chat.remove.question)',
      text: '$t(chat.remove.text)',
    },
    'remove-member': {
      title: 'Remove member',
      question: 'Remove {{name}} from this event?',
      text: 'Their badge stops working, and they cannot rejoin until an organizer adds them. A reported message is removed too.',
    },
  },
} as const;
