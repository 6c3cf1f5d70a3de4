/** The Socket.IO rooms that a phone's socket is in. */
export const rooms = {
  signIn: (signInId: string): string => `sign-in:${signInId}`,
  user: (userId: string): string => `user:${userId}`,
  edition: (editionId: string): string => `edition:${editionId}`,
};
