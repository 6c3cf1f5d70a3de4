import type { Parts } from '../parts.ts';

export async function startInvitationWorker(_parts: Parts): Promise<void> {}
