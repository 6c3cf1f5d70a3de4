import { Router } from 'express';
import { endConnection } from '../connections/connecting.ts';
import { inTransaction } from '../db/query.ts';
import { orNotFound } from '../http/errors.ts';
import { callerOf, idParam } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { findKnownName } from '../people/queries.ts';
import { deleteBlock, insertBlock, listBlocked } from './queries.ts';

export function blockRoutes({ pool, live }: Parts): Router {
  const router = Router();

  function tellBoth(userId: string, otherId: string): void {
    live.tellUsers([userId], 'blocks');
    live.tellUsers([userId, otherId], 'contacts', 'requests', 'suggestions', 'hidden', 'inbox');
  }

  router.get('/blocks', async (request, response) => {
    response.json({ items: await listBlocked(pool, callerOf(request).userId) });
  });

  router.put('/blocks/:userId', async (request, response) => {
    const { userId } = callerOf(request);
    const otherId = idParam(request, 'userId');
    const name = orNotFound(await findKnownName(pool, userId, otherId));
    await inTransaction(pool, async (db) => {
      await endConnection(db, userId, otherId);
      await insertBlock(db, userId, otherId, name);
    });
    tellBoth(userId, otherId);
    response.status(204).end();
  });

  router.delete('/blocks/:userId', async (request, response) => {
    const { userId } = callerOf(request);
    const otherId = idParam(request, 'userId');
    if (await deleteBlock(pool, userId, otherId)) tellBoth(userId, otherId);
    response.status(204).end();
  });

  return router;
}
