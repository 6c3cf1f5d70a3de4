import { z } from 'zod';
import { id, requiredText } from './fields.ts';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** The app makes this notification channel, and the server names it in what it sends. */
export const ANDROID_CHANNEL_ID = 'announcements';

export const pushToken = z.object({
  token: requiredText(1024).regex(/^[\w:-]*$/, 'Use the token as the phone issued it.'),
  platform: z.enum(PUSH_PLATFORMS, 'Use ios or android.'),
});
export type PushToken = z.infer<typeof pushToken>;

/** What a notification carries, so that a tap on it can open its announcement. */
export const pushLink = z.object({ editionId: id, announcementId: id });
export type PushLink = z.infer<typeof pushLink>;
