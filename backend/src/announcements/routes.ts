import { newAnnouncement, type Reach } from '@wellmet/contract/announcements';
import { Router } from 'express';
import { orNotFound } from '../http/errors.ts';
import { idParam, requireMember, requireOrganizer } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { countPeopleWithPush } from '../push/queries.ts';
import { postAnnouncement } from './posting.ts';
import {
  countReaders,
  deleteAnnouncement,
  findAnnouncement,
  listAnnouncements,
} from './queries.ts';

export function announcementRoutes(parts: Parts): Router {
  const { pool, live, pushSender } = parts;
  const router = Router();

  router.get('/editions/:editionId/announcements', async (request, response) => {
    const { editionId } = requireMember(request);
    response.json({ items: await listAnnouncements(pool, editionId) });
  });

  router.post('/editions/:editionId/announcements', async (request, response) => {
    const author = requireOrganizer(request);
    const announcement = await postAnnouncement(parts, author, newAnnouncement.parse(request.body));
    live.tellEdition(author.editionId, 'announcements');
    response.status(201).json(announcement);
  });

  router.get('/editions/:editionId/announcements/:announcementId', async (request, response) => {
    const { editionId } = requireMember(request);
    const announcementId = idParam(request, 'announcementId');
    response.json(orNotFound(await findAnnouncement(pool, editionId, announcementId)));
  });

  // Removing one that is gone succeeds, so that a retry is not reported as a failure.
  router.delete('/editions/:editionId/announcements/:announcementId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    await deleteAnnouncement(pool, editionId, idParam(request, 'announcementId'));
    live.tellEdition(editionId, 'announcements');
    response.status(204).end();
  });

  router.get('/editions/:editionId/reach', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const isPushSetUp = pushSender !== undefined;
    response.json({
      people: await countReaders(pool, editionId),
      peopleWithPush: isPushSetUp ? await countPeopleWithPush(pool, editionId) : 0,
      isPushSetUp,
    } satisfies Reach);
  });

  return router;
}
