import { newConnection } from '@wellmet/contract/connections';
import { Router, type Request } from 'express';
import { inTransaction } from '../db/query.ts';
import { orNotFound } from '../http/errors.ts';
import { callerOf, idParam, requireMember } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import {
  describePair,
  findAddresseeId,
  lockUnblockedPair,
  requestConnection,
} from './connecting.ts';
import { accept, decline, findAddressedTo, listRequests, type Connection } from './queries.ts';

export function connectionRoutes({ pool, live }: Parts): Router {
  const router = Router();

  async function requireAddressee(request: Request): Promise<Connection> {
    const connectionId = idParam(request, 'connectionId');
    return orNotFound(await findAddressedTo(pool, callerOf(request).userId, connectionId));
  }

  router.get('/connections', async (request, response) => {
    response.json({ items: await listRequests(pool, callerOf(request).userId) });
  });

  router.post('/editions/:editionId/connections', async (request, response) => {
    const sender = requireMember(request);
    const input = newConnection.parse(request.body);
    const addresseeId = await findAddresseeId(pool, sender, input);
    const outcome = await inTransaction(pool, async (db) => {
      await requestConnection(db, sender, addresseeId, input);
      return describePair(db, sender.userId, addresseeId);
    });
    const pair = [sender.userId, addresseeId];
    live.tellUsers(pair, 'requests');
    if (outcome.status === 'accepted') live.tellUsers(pair, 'contacts', 'inbox');
    response.json(outcome);
  });

  router.post('/connections/:connectionId/accept', async (request, response) => {
    const { id, requesterId, addresseeId } = await requireAddressee(request);
    const outcome = await inTransaction(pool, async (db) => {
      await lockUnblockedPair(db, requesterId, addresseeId);
      await accept(db, id);
      return describePair(db, addresseeId, requesterId);
    });
    live.tellUsers([requesterId, addresseeId], 'requests', 'contacts', 'inbox');
    response.json(outcome);
  });

  router.post('/connections/:connectionId/decline', async (request, response) => {
    const { id, addresseeId } = await requireAddressee(request);
    await decline(pool, id);
    live.tellUsers([addresseeId], 'requests');
    response.status(204).end();
  });

  return router;
}
