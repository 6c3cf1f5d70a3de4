import type { Feature } from '../types';

export type ChatState = object;

export const chat: Feature<ChatState> = { copies: [], writes: [] };
