import type { PushLink, PushPlatform } from '@wellmet/contract/push';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** Each `on…` gives the function that stops listening. */
export interface PushGateway {
  /** Whose service issues this phone's tokens. */
  platform: PushPlatform;
  checkPermission: () => Promise<PushPermission>;
  /** Shows the phone's own question. */
  askPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** Takes a token that Apple or Google issued to this phone, and hands it to `onRegister`. */
  register: (token: string) => void;
  /** Asks for the phone's token. Call it only once permission is granted. */
  onRegister: (handler: (token: string) => void) => () => void;
  /** Reports each tapped notification, starting with one that was tapped before anyone listened. */
  onOpen: (handler: (link: PushLink) => void) => () => void;
}
