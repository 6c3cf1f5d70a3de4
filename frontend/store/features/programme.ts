import { savedAgenda } from '../saved/agenda';
import type { Feature } from '../types';

export type ProgrammeState = object;

export const programme: Feature<ProgrammeState> = { copies: [savedAgenda], writes: [] };
