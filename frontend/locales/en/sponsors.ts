export const sponsors = {
  title: 'Sponsors',
  one: 'Sponsor',
  tiers: { gold: 'Gold', silver: 'Silver', bronze: 'Bronze' },
  ofTier: '{{tier}} sponsor',
  about: 'About',
  visit: 'Visit website',
  empty: 'No sponsors yet',
  emptyText: 'The companies that support this event will be listed here.',
  gone: 'This sponsor is no longer listed',
} as const;
