import type { Feature } from '../types';

export type DoorState = object;

export const door: Feature<DoorState> = { copies: [], writes: [] };
