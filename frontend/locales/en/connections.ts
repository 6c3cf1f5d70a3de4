export const connections = {
  connect: 'Connect',
  connectWith: 'Connect with {{name}}',
  note: 'Note (optional)',
  send: 'Send request',
  requested: 'Requested',
  sent: 'Request sent',
  sentTo: 'Request sent to {{name}}',
  wantsToConnect: 'Asked to connect at {{name}}',
  accept: 'Accept',
  acceptLabel: 'Accept {{name}}',
  decline: 'Decline',
  declineLabel: 'Decline {{name}}',
  declined: 'Declined. They are not told.',
  connected: '{{name}} is now a contact',
  unsentScan: 'Request to the person whose code you scanned',
  discloses: {
    public: 'A request shows them your profile, any note, and the reasons you have to meet.',
    contacts:
      'A request shows them your name, any note, and the reasons you have to meet. They see your profile once they accept.',
    nobody:
      'A request shows them your name, any note, and the reasons you have to meet. The rest of your profile stays hidden.',
  },
  inPerson: {
    title: 'Connect in person',
    scan: 'Scan',
    scanTheirs: 'Scan a code',
    showMine: 'My code',
    scanText: 'Point the camera at the code under “My code” on their phone.',
    showText:
      'Anyone at this event who scans it sends you a request. It is not your entrance badge.',
    qrLabel: 'Your connect code',
    queued: 'Got it. The request is sent once you are back online.',
    reset: 'Reset code',
    resetQuestion: 'Reset your code?',
    resetText: 'You get a new code, and any picture of this one stops working. Your contacts stay.',
    wrongCode: {
      badge: 'That is an entrance badge. Ask them to open People, then Scan, then My code.',
      foreign: 'That is not a Wellmet connect code.',
      own: 'That is your own code.',
    },
  },
} as const;
