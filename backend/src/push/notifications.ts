import type { Announcement } from '@wellmet/contract/announcements';
import {
  ANDROID_CHANNEL_ID,
  PUSH_PLATFORMS,
  type PushLink,
  type PushPlatform,
  type PushToken,
} from '@wellmet/contract/push';
import { inBatchesOf } from './batches.ts';

const MAX_TOKENS_PER_NOTIFICATION = 500;

// A payload holds 4,096 bytes, and JSON can spend six on a character. This leaves room for the
// longest title and the ids.
const MAX_BODY_CHARACTERS = 400;

function shorten(body: string): string {
  const characters = [...body];
  if (characters.length <= MAX_BODY_CHARACTERS) return body;
  return `${characters.slice(0, MAX_BODY_CHARACTERS - 1).join('')}…`;
}

/** An announcement for these phones, in the form that the relay takes. */
export function notificationsOf(
  announcement: Announcement,
  phones: PushToken[],
  iosBundleId: string,
): object[] {
  const { id, editionId, title } = announcement;
  const body = shorten(announcement.body);
  const link: PushLink = { editionId, announcementId: id };

  const contents: Record<PushPlatform, object> = {
    ios: {
      platform: 1,
      topic: iosBundleId,
      title,
      message: body,
      sound: 'default',
      // A retry after a lost answer then replaces the first notification.
      collapse_id: id,
      data: link,
    },
    // The app draws this one from its data. A topic here would make it a broadcast.
    android: {
      platform: 2,
      priority: 'high',
      data: { ...link, title, body, android_channel_id: ANDROID_CHANNEL_ID },
    },
  };

  return PUSH_PLATFORMS.flatMap((platform) => {
    const all = phones.filter((phone) => phone.platform === platform).map(({ token }) => token);
    const batches = inBatchesOf(MAX_TOKENS_PER_NOTIFICATION, all);
    return batches.map((tokens) => ({ ...contents[platform], tokens }));
  });
}
