export const interests = {
  title: 'My interests',
  intro:
    '<offer>Offer</offer> what you can help with. <seek>Seek</seek> what you came to find. Your suggestions use nothing else.',
  search: 'Search topics',
  side: { offer: 'Offer', seek: 'Seek' },
  sideOf: { offer: 'Offer {{topic}}', seek: 'Seek {{topic}}' },
  chosen: '{{chosen}} of {{max}} chosen',
  full: 'You can choose up to {{max}} topics. Tap a chosen one again to clear it.',
  earlier: 'The same as at {{name}}?',
  useEarlier: 'Use these',
  dropped: 'Saved, except what is no longer on the topic list: {{topics}}',
} as const;
