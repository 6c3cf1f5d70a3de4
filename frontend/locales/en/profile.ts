export const profile = {
  title: 'Profile & privacy',
  aboutYou: 'About you',
  edit: 'Edit profile',
  editDetail: 'Photo, name, job title, company and bio',
  fields: { name: 'Name', title: 'Job title', company: 'Company', bio: 'Bio' },
  choosePhoto: 'Choose photo',
  removePhoto: 'Remove photo',
  whoSees: 'Who can see your profile',
  visibility: { public: 'Public', contacts: 'Contacts only', nobody: 'Nobody' },
  visibilityMeans: {
    public: 'Everyone at your events sees your profile, and can find you or have you suggested.',
    contacts: 'Only your contacts see your profile. Nobody else can find you.',
    nobody:
      'You are never suggested or found. Contacts see only your name and can still message you.',
  },
  side: { attendee: 'Attendee side', organizer: 'Organizer side' },
  privacy: 'Privacy',
  account: 'Account',
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    text: 'What is saved on this phone is erased. It all comes back when you sign in again.',
    unsent_one: 'One change has not been sent yet. If you sign out now, it is lost.',
    unsent_other: '{{count}} changes have not been sent yet. If you sign out now, they are lost.',
  },
  leave: {
    action: 'Leave event',
    question: 'Leave {{name}}?',
    text: 'Your badge, check-ins, interests and schedule for this event go. The contacts you made here stay.',
    lastOrganizer:
      'You are its only organizer. Appoint another under Attendees on the organizer side first.',
  },
  unsent: {
    visibility: 'Set visibility to {{choice}}',
    details: 'Your profile',
    leave: 'Leave {{name}}',
  },
} as const;
