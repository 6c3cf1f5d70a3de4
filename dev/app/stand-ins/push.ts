import { pushLink, type PushLink } from '@wellmet/contract/push';
import { randomUUID } from 'expo-crypto';
import type { PushGateway, PushPermission } from '@/services/push';
import { createHandover } from '@/services/push-handover';

export interface FakePush extends PushGateway {
  /** Set it before launching, or before the app returns to the front. */
  permission: PushPermission;
  /** What the person says to the phone's own question. */
  answer: 'granted' | 'denied';
  /** The token that this phone is issued. */
  token: string;
  registrations: string[];
  /** Taps a notification. While the app is closed, the tap waits for its launch. */
  tap: (notification: { data: unknown }) => void;
}

export function createFakePush(): FakePush {
  const tokens = createHandover<string>();
  const taps = createHandover<PushLink>();

  const push: FakePush = {
    platform: 'ios',
    permission: 'granted',
    answer: 'granted',
    token: randomUUID(),
    registrations: [],
    checkPermission: async () => push.permission,
    async askPermission() {
      push.permission = push.answer;
    },
    // As if the person went there and allowed notifications.
    async openSettings() {
      push.permission = 'granted';
    },
    register(token) {
      push.registrations.push(token);
      tokens.give(token);
    },
    onRegister(handler) {
      push.register(push.token);
      return tokens.listen(handler);
    },
    onOpen: taps.listen,
    tap: ({ data }) => taps.give(pushLink.parse(data)),
  };
  return push;
}
