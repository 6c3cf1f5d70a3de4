import type { Feature } from '../types';

export type ProgrammeState = object;

export const programme: Feature<ProgrammeState> = { copies: [], writes: [] };
