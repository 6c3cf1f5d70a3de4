export type QrContent =
  | { kind: 'connect'; connectCode: string }
  | { kind: 'badge'; badgeToken: string }
  | { kind: 'foreign' };

const CONNECT_PREFIX = 'wellmet:connect:';
const BADGE_TOKEN = /^[0-9a-f]{32}$/;

export function connectQrText(connectCode: string): string {
  return CONNECT_PREFIX + connectCode;
}

/** Tells Wellmet's two kinds of QR code from each other, and from everyone else's. */
export function readQrText(text: string): QrContent {
  if (text.startsWith(CONNECT_PREFIX)) {
    return { kind: 'connect', connectCode: text.slice(CONNECT_PREFIX.length) };
  }
  return BADGE_TOKEN.test(text) ? { kind: 'badge', badgeToken: text } : { kind: 'foreign' };
}
