import { joinRequest, newEdition, type EditionPreview } from '@wellmet/contract/editions';
import { Router, type Request } from 'express';
import { inTransaction } from '../db/query.ts';
import { Refusal } from '../http/errors.ts';
import { callerOf, requireMember } from '../http/guards.ts';
import { createRateLimit, HOUR_SECONDS } from '../http/rate-limit.ts';
import { tellOfArrival, tellOfDeparture } from '../memberships/comings-and-goings.ts';
import { refuseIfLastOrganizer } from '../memberships/last-organizer.ts';
import { deleteMembership } from '../memberships/queries.ts';
import type { Parts } from '../parts.ts';
import { createEdition, joinEdition } from './arrival.ts';
import { findByInviteCode, listEditions } from './queries.ts';

export function editionRoutes(parts: Parts): Router {
  const { pool, live } = parts;
  const router = Router();

  const wrongCodes = createRateLimit(parts, {
    name: 'wrong-invite-codes',
    tries: 10,
    seconds: HOUR_SECONDS / 4,
    message: 'Too many wrong codes. Check it with the organizer and try again in 15 minutes.',
  });

  async function editionNamedByCode(request: Request): Promise<EditionPreview> {
    const { userId } = callerOf(request);
    const { inviteCode } = joinRequest.parse(request.body);
    await wrongCodes.spend(userId);
    const edition = await findByInviteCode(pool, inviteCode);
    if (!edition) throw new Refusal('code-not-found');
    await wrongCodes.refund(userId);
    return edition;
  }

  router.get('/editions', async (request, response) => {
    response.json({ items: await listEditions(pool, callerOf(request).userId) });
  });

  router.post('/editions', async (request, response) => {
    const { userId } = callerOf(request);
    const input = newEdition.parse(request.body);
    const edition = await inTransaction(pool, (db) => createEdition(db, userId, input));
    live.addToEdition(userId, edition.id);
    response.status(201).json(edition);
  });

  // A POST, to keep the code out of URLs and so out of proxies' logs.
  router.post('/editions/preview', async (request, response) => {
    response.json(await editionNamedByCode(request));
  });

  router.post('/editions/join', async (request, response) => {
    const { userId } = callerOf(request);
    const { id } = await editionNamedByCode(request);
    const edition = await inTransaction(pool, (db) => joinEdition(db, userId, id));
    await tellOfArrival(parts, userId, id);
    response.json(edition);
  });

  router.delete('/editions/:editionId/membership', async (request, response) => {
    const { membershipId, userId, editionId } = requireMember(request);
    await inTransaction(pool, async (db) => {
      await refuseIfLastOrganizer(db, userId, editionId);
      await deleteMembership(db, membershipId);
    });
    await tellOfDeparture(parts, userId, editionId);
    response.status(204).end();
  });

  return router;
}
