import { Router, type RequestHandler } from 'express';
import { findSession } from '../agenda/session-queries.ts';
import { inTransaction, type Db } from '../db/query.ts';
import { orNotFound } from '../http/errors.ts';
import { idParam, requireOrganizer } from '../http/guards.ts';
import { markChanged } from '../memberships/queries.ts';
import { tellOrganizers } from '../memberships/tell-organizers.ts';
import type { Parts } from '../parts.ts';
import { grantAccess, revokeAccess, type Access } from './access-queries.ts';
import { findAccountOf } from './queries.ts';

/** One person at a time, so that two organizers who edit a list never undo each other's work. */
export function accessRoutes(parts: Parts): Router {
  const { pool, live } = parts;

  function changeAccess(write: (db: Db, access: Access) => Promise<void>): RequestHandler {
    return async (request, response) => {
      const { editionId } = requireOrganizer(request);
      const sessionId = idParam(request, 'sessionId');
      const attendeeId = idParam(request, 'attendeeId');
      const { userId } = orNotFound(await findAccountOf(pool, editionId, attendeeId));
      orNotFound(await findSession(pool, editionId, sessionId));

      await inTransaction(pool, async (db) => {
        await markChanged(db, attendeeId);
        await write(db, { editionId, sessionId, attendeeId });
      });
      if (userId) live.tellUsers([userId], 'badge');
      await tellOrganizers(parts, editionId, 'attendees', 'roster');
      response.status(204).end();
    };
  }

  const path = '/editions/:editionId/sessions/:sessionId/access/:attendeeId';
  return Router().put(path, changeAccess(grantAccess)).delete(path, changeAccess(revokeAccess));
}
