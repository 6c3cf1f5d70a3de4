import { id, text } from '@wellmet/contract/fields';
import { hideRequest, suggestionQuery } from '@wellmet/contract/suggestions';
import { Router } from 'express';
import { z } from 'zod';
import { orNotFound } from '../http/errors.ts';
import { idParam, requireMember } from '../http/guards.ts';
import { readCursor } from '../http/paging.ts';
import type { Parts } from '../parts.ts';
import { findInDirectory } from '../people/queries.ts';
import { hide, listHidden, unhide } from './hidden-queries.ts';
import { suggest } from './matching-rule.ts';

const sortKey = z
  .tuple([z.int32(), text(500), id])
  .transform(([total, name, userId]) => ({ total, name, id: userId }));

export function suggestionRoutes({ pool, live }: Parts): Router {
  const router = Router();

  router.get('/editions/:editionId/suggestions', async (request, response) => {
    const viewer = requireMember(request);
    const { cursor, ...filters } = suggestionQuery.parse(request.query);
    response.json(await suggest(pool, viewer, filters, readCursor(cursor, sortKey)));
  });

  router.get('/editions/:editionId/hidden', async (request, response) => {
    response.json({ items: await listHidden(pool, requireMember(request)) });
  });

  router.put('/editions/:editionId/hidden/:userId', async (request, response) => {
    const viewer = requireMember(request);
    const { note } = hideRequest.parse(request.body ?? {});
    const person = orNotFound(await findInDirectory(pool, viewer, idParam(request, 'userId')));
    await hide(pool, viewer, person.id, note ?? '');
    live.tellUsers([viewer.userId], 'hidden');
    response.status(204).end();
  });

  router.delete('/editions/:editionId/hidden/:userId', async (request, response) => {
    const viewer = requireMember(request);
    await unhide(pool, viewer, idParam(request, 'userId'));
    live.tellUsers([viewer.userId], 'hidden', 'suggestions');
    response.status(204).end();
  });

  return router;
}
