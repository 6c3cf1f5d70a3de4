import { pageQuery } from '@wellmet/contract/fields';
import { Router } from 'express';
import { z } from 'zod';
import { findMessage } from '../chat/message-queries.ts';
import { removeMessage } from '../chat/removing.ts';
import { orNotFound } from '../http/errors.ts';
import { idParam, requireOrganizer } from '../http/guards.ts';
import { pageOf, readCursor } from '../http/paging.ts';
import type { Parts } from '../parts.ts';
import { findChannel, listPosts } from './queries.ts';

const sortKey = z.tuple([z.int32()]);

/** How organizers moderate their channels. */
export function postRoutes(parts: Parts): Router {
  const { pool } = parts;
  const router = Router();

  router.get('/editions/:editionId/channels/:channelId/posts', async (request, response) => {
    const organizer = requireOrganizer(request);
    const { id } = orNotFound(await findChannel(pool, organizer, idParam(request, 'channelId')));
    const { cursor } = pageQuery.parse(request.query);
    const posts = await listPosts(pool, id, readCursor(cursor, sortKey));
    response.json(
      pageOf(
        posts,
        (post) => [post.seq],
        (post) => post,
      ),
    );
  });

  router.delete('/editions/:editionId/messages/:messageId', async (request, response) => {
    const organizer = requireOrganizer(request);
    const messageId = idParam(request, 'messageId');
    const { threadId } = orNotFound(await findMessage(pool, messageId));
    // A direct message is out of an organizer's reach until it is reported.
    orNotFound(await findChannel(pool, organizer, threadId));
    await removeMessage(parts, messageId);
    response.status(204).end();
  });

  return router;
}
