export const chat = {
  empty: 'Nothing here yet',
  emptyText: 'Requests to connect arrive here.',
} as const;
