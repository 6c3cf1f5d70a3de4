/** Every refusal that the server gives: its code, its HTTP status and its usual sentence. */
export const ERRORS = {
  'invalid-input': [400, 'Something in the request is not valid.'],
  'wrong-code': [400, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  'not-an-image': [400, 'That file is not a JPEG, PNG or WebP image.'],
  'unreadable-file': [400, 'That file could not be read.'],
  'signed-out': [401, 'Your sign-in has ended. Sign in again.'],
  'organizers-only': [403, 'Only organizers of this event can do that.'],
  barred: [403, 'An organizer removed you from this event. Ask them to add you again.'],
  'not-connected': [403, 'You can only message people you are connected with.'],
  'channel-archived': [403, 'This channel is archived, so nobody can post in it.'],
  'not-found': [404, 'That does not exist, or is no longer available to you.'],
  'code-not-found': [404, 'Code not found'],
  'connect-code-not-found': [404, 'That code belongs to nobody at this event.'],
  'edition-closed': [409, 'This event has no organizer any more, so nobody new can join.'],
  'last-organizer': [409, 'An event needs an organizer. Appoint another one first.'],
  'name-taken': [409, 'That name is already in use.'],
  'room-in-use': [409, 'This room still has sessions. Move or delete them first.'],
  conflict: [409, 'That clashes with a change that was just made. Refresh and try again.'],
  'too-large': [413, 'That is larger than the server accepts.'],
  'rate-limited': [429, 'Too many tries. Wait a while and try again.'],
  'daily-limit': [429, 'You have reached the limit for today.'],
  'mail-unavailable': [503, 'We cannot send e-mail right now. Try again in a few minutes.'],
  unavailable: [503, 'The server is unavailable for a moment. Try again shortly.'],
  internal: [500, 'Something went wrong on the server.'],
} as const;

export type ErrorCode = keyof typeof ERRORS;

export interface ErrorBody {
  error: { code: ErrorCode; message: string };
}
