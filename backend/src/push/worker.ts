import type { Parts } from '../parts.ts';

export async function startPushWorker(_parts: Parts): Promise<void> {}
