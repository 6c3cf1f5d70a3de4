import { scanBatch } from '@wellmet/contract/check-in';
import { Router } from 'express';
import { inTransaction } from '../db/query.ts';
import { orNotFound } from '../http/errors.ts';
import { idParam, requireMember, requireOrganizer, requireSignIn } from '../http/guards.ts';
import { tellDoorsSoon, tellOrganizers } from '../memberships/tell-organizers.ts';
import type { Parts } from '../parts.ts';
import { findBadge } from './queries.ts';
import { readRoster } from './roster.ts';
import { judgeScans } from './scanning.ts';
import { undoScan } from './undo.ts';

export function checkInRoutes(parts: Parts): Router {
  const { pool, live } = parts;
  const router = Router();

  router.get('/editions/:editionId/badge', async (request, response) => {
    const { membershipId } = requireMember(request);
    response.json(orNotFound(await findBadge(pool, membershipId)));
  });

  router.get('/editions/:editionId/roster', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const roster = await readRoster(pool, editionId, request.get('If-None-Match'));
    if (roster) response.set('ETag', roster.etag).type('json').send(roster.json);
    else response.status(304).end();
  });

  router.delete('/editions/:editionId/scans/:scanId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const scanId = idParam(request, 'scanId');
    const userIds = await inTransaction(pool, (db) => undoScan(db, editionId, scanId));
    live.tellUsers(userIds, 'badge');
    await tellOrganizers(parts, editionId, 'roster');
    response.status(204).end();
  });

  return router;
}

/** It checks the sign-in itself, so that all of a scan runs on the pool for scans. */
export function scanRoutes(parts: Parts): Router {
  const { scanPool, live } = parts;
  const signedIn = requireSignIn(scanPool);
  const router = Router();

  router.post('/editions/:editionId/scans', signedIn, async (request, response) => {
    const scanner = requireOrganizer(request);
    const { scans } = scanBatch.parse(request.body);
    const { results, enteredUserIds } = await judgeScans(scanPool, scanner, scans);
    live.tellUsers(enteredUserIds, 'badge');
    tellDoorsSoon(parts, scanner.editionId);
    response.json({ items: results });
  });

  return router;
}
