import type { Feature } from '../types';

export type AnnouncementsState = object;

export const announcements: Feature<AnnouncementsState> = { copies: [], writes: [] };
