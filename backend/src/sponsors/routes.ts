import { randomUUID } from 'node:crypto';
import {
  LOGO_LONGEST_SIDE,
  MAX_SPONSORS,
  newSponsor,
  sponsorFields,
} from '@wellmet/contract/sponsors';
import { Router } from 'express';
import { editorOf, patched } from '../edition-editor/editing.ts';
import { orNotFound, refuseIfFull } from '../http/errors.ts';
import { idParam, requireMember, requireOrganizer } from '../http/guards.ts';
import { insertImage } from '../images/queries.ts';
import { imageBody, reencode } from '../images/upload.ts';
import type { Parts } from '../parts.ts';
import {
  deleteLogo,
  deleteSponsor,
  findSponsor,
  insertSponsor,
  listSponsors,
  replaceLogo,
  updateSponsor,
} from './queries.ts';

const LOGO_SIZE = { width: LOGO_LONGEST_SIDE, height: LOGO_LONGEST_SIDE, fit: 'inside' } as const;

export function sponsorRoutes(parts: Parts): Router {
  const { pool } = parts;
  const edit = editorOf(parts, 'sponsors');
  const router = Router();

  router.get('/editions/:editionId/sponsors', async (request, response) => {
    const { editionId } = requireMember(request);
    response.json({ items: await listSponsors(pool, editionId) });
  });

  router.post('/editions/:editionId/sponsors', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const input = { id: randomUUID(), ...newSponsor.parse(request.body), logoUrl: null };
    const sponsor = await edit(editionId, async (db) => {
      const sponsors = await listSponsors(db, editionId);
      const existing = sponsors.find(({ id }) => id === input.id);
      if (existing) return existing;
      refuseIfFull(sponsors.length, MAX_SPONSORS, 'sponsors');
      await insertSponsor(db, editionId, input);
      return input;
    });
    response.status(201).json(sponsor);
  });

  router.patch('/editions/:editionId/sponsors/:sponsorId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const sponsorId = idParam(request, 'sponsorId');
    const sponsor = await edit(editionId, async (db) => {
      const stored = orNotFound(await findSponsor(db, editionId, sponsorId));
      const changed = { ...stored, ...patched(stored, request.body, sponsorFields) };
      await updateSponsor(db, editionId, changed);
      return changed;
    });
    response.json(sponsor);
  });

  router.delete('/editions/:editionId/sponsors/:sponsorId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const sponsorId = idParam(request, 'sponsorId');
    await edit(editionId, (db) => deleteSponsor(db, editionId, sponsorId));
    response.status(204).end();
  });

  router.put(
    '/editions/:editionId/sponsors/:sponsorId/logo',
    imageBody,
    async (request, response) => {
      const { editionId } = requireOrganizer(request);
      const sponsorId = idParam(request, 'sponsorId');
      const logo = await reencode(request.body, LOGO_SIZE);
      const sponsor = await edit(editionId, async (db) => {
        await replaceLogo(db, editionId, sponsorId, await insertImage(db, { editionId }, logo));
        return orNotFound(await findSponsor(db, editionId, sponsorId));
      });
      response.json(sponsor);
    },
  );

  router.delete('/editions/:editionId/sponsors/:sponsorId/logo', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const sponsorId = idParam(request, 'sponsorId');
    await edit(editionId, (db) => deleteLogo(db, editionId, sponsorId));
    response.status(204).end();
  });

  return router;
}
