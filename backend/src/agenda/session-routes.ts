import { randomUUID } from 'node:crypto';
import { MAX_SESSIONS, newSession, sessionFields } from '@wellmet/contract/agenda';
import { Router } from 'express';
import { editorOf, patched } from '../edition-editor/editing.ts';
import { bodyInCurrentZone } from '../edition-editor/zone-correction.ts';
import { orNotFound, refuseIfFull, refuseOnKey } from '../http/errors.ts';
import { idParam, requireOrganizer } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import {
  countSessions,
  deleteSession,
  findSession,
  insertSession,
  updateSession,
} from './session-queries.ts';

const refuseUnknownRoom = refuseOnKey(
  'sessions_room',
  'invalid-input',
  'roomId: This event has no such room.',
);
const refuseUnknownTrack = refuseOnKey(
  'sessions_track',
  'invalid-input',
  'trackId: This event has no such track.',
);

export function sessionRoutes(parts: Parts): Router {
  const edit = editorOf(parts, 'agenda');
  const router = Router();

  router.post('/editions/:editionId/sessions', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const session = await edit(editionId, async (db) => {
      const body = await bodyInCurrentZone(db, editionId, request);
      const input = { id: randomUUID(), ...newSession.parse(body) };
      const existing = await findSession(db, editionId, input.id);
      if (existing) return existing;
      refuseIfFull(await countSessions(db, editionId), MAX_SESSIONS, 'sessions');
      await insertSession(db, editionId, input).catch(refuseUnknownRoom).catch(refuseUnknownTrack);
      return input;
    });
    response.status(201).json(session);
  });

  router.patch('/editions/:editionId/sessions/:sessionId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const sessionId = idParam(request, 'sessionId');
    const session = await edit(editionId, async (db) => {
      const stored = orNotFound(await findSession(db, editionId, sessionId));
      const body = await bodyInCurrentZone(db, editionId, request);
      const changed = patched(stored, body, sessionFields);
      await updateSession(db, editionId, changed)
        .catch(refuseUnknownRoom)
        .catch(refuseUnknownTrack);
      return changed;
    });
    response.json(session);
  });

  router.delete('/editions/:editionId/sessions/:sessionId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const sessionId = idParam(request, 'sessionId');
    await edit(editionId, (db) => deleteSession(db, editionId, sessionId));
    response.status(204).end();
  });

  return router;
}
