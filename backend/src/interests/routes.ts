import { isSameTopic } from '@wellmet/contract/editions';
import { declaredInterests, type SavedInterests } from '@wellmet/contract/interests';
import { Router } from 'express';
import { inTransaction } from '../db/query.ts';
import { requireMember } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { listInterests, replaceInterests } from './queries.ts';

export function interestRoutes({ pool, live }: Parts): Router {
  const router = Router();

  router.get('/editions/:editionId/interests', async (request, response) => {
    const { userId, editionId } = requireMember(request);
    response.json({ items: await listInterests(pool, userId, editionId) });
  });

  router.put('/editions/:editionId/interests', async (request, response) => {
    const { userId, editionId } = requireMember(request);
    const { interests } = declaredInterests.parse(request.body);
    const items = await inTransaction(pool, async (db) => {
      await replaceInterests(db, userId, editionId, interests);
      return listInterests(db, userId, editionId);
    });
    const dropped = interests
      .map(({ topic }) => topic)
      .filter((topic) => !items.some((kept) => isSameTopic(kept.topic, topic)));
    live.tellUsers([userId], 'interests', 'suggestions');
    response.json({ items, dropped } satisfies SavedInterests);
  });

  return router;
}
