import { Router } from 'express';
import { inTransaction } from '../db/query.ts';
import { joinEdition } from '../editions/arrival.ts';
import { lockEdition } from '../editions/queries.ts';
import { Refusal } from '../http/errors.ts';
import { callerOf, idParam } from '../http/guards.ts';
import { tellOfArrival } from '../memberships/comings-and-goings.ts';
import type { Parts } from '../parts.ts';
import { dismissInvitation, isInvitedOrMember, listInvitations } from './queries.ts';

/** The invited person's side. An invitation is named by its edition. */
export function invitationRoutes(parts: Parts): Router {
  const { pool, live } = parts;
  const router = Router();

  router.get('/invitations', async (request, response) => {
    response.json({ items: await listInvitations(pool, callerOf(request).userId) });
  });

  router.post('/invitations/:editionId/accept', async (request, response) => {
    const { userId } = callerOf(request);
    const editionId = idParam(request, 'editionId');
    const edition = await inTransaction(pool, async (db) => {
      // An invitation that is being withdrawn at this very moment must not let anyone in.
      await lockEdition(db, editionId);
      if (!(await isInvitedOrMember(db, userId, editionId))) throw new Refusal('not-found');
      return joinEdition(db, userId, editionId);
    });
    await tellOfArrival(parts, userId, editionId);
    response.json(edition);
  });

  router.delete('/invitations/:editionId', async (request, response) => {
    const { userId } = callerOf(request);
    await dismissInvitation(pool, userId, idParam(request, 'editionId'));
    live.tellUsers([userId], 'invitations');
    response.status(204).end();
  });

  return router;
}
