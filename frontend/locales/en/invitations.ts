export const invitations = {
  tag: 'You’re invited',
  accept: 'Accept',
  acceptNamed: 'Accept the invitation to {{name}}',
  dismiss: 'Dismiss',
  dismissNamed: 'Dismiss the invitation to {{name}}',
  dismissQuestion: 'Dismiss this invitation?',
  dismissText: 'The organizers are not told. To join later, you will need the event’s invite code.',
} as const;
