import type { Announcement } from '@wellmet/contract/announcements';
import type { PushToken } from '@wellmet/contract/push';
import { z } from 'zod';
import type { Settings } from '../settings.ts';
import { notificationsOf } from './notifications.ts';

export const RELAY_TIMEOUT_SECONDS = 60;

// How Apple and Google say that a token will never work again. The relay passes their words on.
const DEAD_TOKEN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|entity was not found|not a valid FCM/i;

const relayAnswer = z.object({
  logs: z.array(z.object({ type: z.string(), token: z.string(), error: z.string() })),
});

/** The tokens that a notification did not reach. */
export interface Undelivered {
  dead: string[];
  worthRetrying: string[];
}

export interface PushSender {
  /** Throws if the relay does not take the request. */
  send: (announcement: Announcement, phones: PushToken[]) => Promise<Undelivered>;
}

/** The log keeps an error's type and code, and never its message. */
class RelayRefusal extends Error {
  readonly code: number;

  constructor(status: number) {
    super(`The push relay answered ${status}.`);
    this.code = status;
  }
}

/** Speaks the HTTP API of gorush. Gives nothing if the operator runs no relay. */
export function createPushSender({ PUSH_URL, IOS_BUNDLE_ID }: Settings): PushSender | undefined {
  if (!PUSH_URL) return undefined;
  const url = `${PUSH_URL.replace(/\/$/, '')}/api/push`;

  return {
    async send(announcement, phones) {
      const notifications = notificationsOf(announcement, phones, IOS_BUNDLE_ID);
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(RELAY_TIMEOUT_SECONDS * 1000),
      });
      if (!response.ok) throw new RelayRefusal(response.status);

      const undelivered: Undelivered = { dead: [], worthRetrying: [] };
      for (const { type, token, error } of relayAnswer.parse(await response.json()).logs) {
        if (type !== 'failed-push') continue;
        if (DEAD_TOKEN.test(error)) undelivered.dead.push(token);
        else undelivered.worthRetrying.push(token);
      }
      return undelivered;
    },
  };
}
