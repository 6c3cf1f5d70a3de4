import { Router } from 'express';
import { orNotFound } from '../http/errors.ts';
import { idParam, requireMember } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { gzippedAgendas } from './gzipped-agendas.ts';
import { readAgenda, readAgendaVersion } from './queries.ts';
import { roomRoutes } from './room-routes.ts';
import { deleteSavedSession, insertSavedSession, listSavedSessionIds } from './schedule-queries.ts';
import { findSession } from './session-queries.ts';
import { sessionRoutes } from './session-routes.ts';
import { trackRoutes } from './track-routes.ts';

export function agendaRoutes(parts: Parts): Router {
  const { pool, live } = parts;
  const readGzipped = gzippedAgendas(pool);
  const router = Router();
  router.use(sessionRoutes(parts), roomRoutes(parts), trackRoutes(parts));

  router.get('/editions/:editionId/agenda', async (request, response) => {
    const { editionId } = requireMember(request);
    // The version is read first, so an edit in between can only cause one download too many.
    const version = await readAgendaVersion(pool, editionId);
    response.set('ETag', `W/"${version}"`);
    if (request.fresh) {
      response.status(304).end();
    } else if (request.acceptsEncodings('gzip')) {
      const body = await readGzipped(editionId, version);
      response.type('json').set('Content-Encoding', 'gzip').send(body);
    } else {
      response.json(await readAgenda(pool, editionId));
    }
  });

  router.get('/editions/:editionId/schedule', async (request, response) => {
    const member = requireMember(request);
    response.json({ items: await listSavedSessionIds(pool, member) });
  });

  router.put('/editions/:editionId/schedule/:sessionId', async (request, response) => {
    const member = requireMember(request);
    const session = await findSession(pool, member.editionId, idParam(request, 'sessionId'));
    await insertSavedSession(pool, member, orNotFound(session).id);
    live.tellUsers([member.userId], 'schedule');
    response.status(204).end();
  });

  router.delete('/editions/:editionId/schedule/:sessionId', async (request, response) => {
    const member = requireMember(request);
    await deleteSavedSession(pool, member, idParam(request, 'sessionId'));
    live.tellUsers([member.userId], 'schedule');
    response.status(204).end();
  });

  return router;
}
