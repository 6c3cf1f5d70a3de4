import { MAP_LONGEST_SIDE } from '@wellmet/contract/edition-editor';
import { editionDetails } from '@wellmet/contract/editions';
import { Router } from 'express';
import { unusedInviteCode } from '../editions/invite-code.ts';
import { findEdition } from '../editions/queries.ts';
import { orNotFound } from '../http/errors.ts';
import { requireOrganizer } from '../http/guards.ts';
import { insertImage } from '../images/queries.ts';
import { imageBody, reencode } from '../images/upload.ts';
import { tellOrganizers } from '../memberships/tell-organizers.ts';
import type { Parts } from '../parts.ts';
import { editorOf, patched } from './editing.ts';
import { deleteMapImage, replaceMapImage, setInviteCode, updateEdition } from './queries.ts';
import { topicRoutes } from './topic-routes.ts';
import { keepClockTimes } from './zone-correction.ts';

const MAP_SIZE = { width: MAP_LONGEST_SIDE, height: MAP_LONGEST_SIDE, fit: 'inside' } as const;

export function editionEditorRoutes(parts: Parts): Router {
  const { pool } = parts;
  const edit = editorOf(parts, 'editions', 'agenda');
  const router = Router();
  router.use(topicRoutes(parts));

  router.patch('/editions/:editionId', async (request, response) => {
    const { userId, editionId } = requireOrganizer(request);
    const edition = await edit(editionId, async (db) => {
      const stored = orNotFound(await findEdition(db, userId, editionId));
      const details = patched(stored, request.body, editionDetails);
      await updateEdition(db, details);
      if (details.timezone !== stored.timezone) {
        await keepClockTimes(db, editionId, stored.timezone, details.timezone);
      }
      return { ...stored, ...details };
    });
    response.json(edition);
  });

  router.post('/editions/:editionId/invite-code', async (request, response) => {
    const { userId, editionId } = requireOrganizer(request);
    await setInviteCode(pool, editionId, await unusedInviteCode(pool));
    await tellOrganizers(parts, editionId, 'editions');
    response.json(orNotFound(await findEdition(pool, userId, editionId)));
  });

  router.put('/editions/:editionId/map', imageBody, async (request, response) => {
    const { userId, editionId } = requireOrganizer(request);
    const image = await reencode(request.body, MAP_SIZE);
    const edition = await edit(editionId, async (db) => {
      await replaceMapImage(db, editionId, await insertImage(db, { editionId }, image));
      return orNotFound(await findEdition(db, userId, editionId));
    });
    response.json(edition);
  });

  router.delete('/editions/:editionId/map', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    await edit(editionId, (db) => deleteMapImage(db, editionId));
    response.status(204).end();
  });

  return router;
}
