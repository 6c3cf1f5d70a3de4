import { z } from 'zod';
import { topicName } from './editions.ts';

export const MAP_LONGEST_SIDE = 3000;

/** A topic as its organizers see it. */
export interface Topic {
  id: string;
  name: string;
  /** How many people offer or seek it. */
  declaredBy: number;
}

export const topicFields = z.object({ name: topicName });
