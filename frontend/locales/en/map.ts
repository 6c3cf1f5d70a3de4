export const map = {
  title: 'Map',
  views: { plan: 'Floor plan', rooms: 'Rooms' },
  image: 'Venue map',
  hint: 'Pinch or double-tap to zoom. Tap a pin for its sessions.',
  show: 'Show on the map',
  none: 'No map yet',
  noneText: 'The organizers have not added a map of the venue.',
  sessions_one: '1 session',
  sessions_other: '{{count, number}} sessions',
  roomSessions: 'All sessions in this room',
  roomEmpty: 'Nothing is planned in this room',
} as const;
