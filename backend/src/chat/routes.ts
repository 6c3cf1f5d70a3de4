import {
  messageQuery,
  MESSAGES_PER_PAGE,
  readMark,
  type MessagePage,
} from '@wellmet/contract/chat';
import { Router, type Request } from 'express';
import { orNotFound } from '../http/errors.ts';
import { callerOf, idParam } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { listThreads } from './inbox.ts';
import { listMessages } from './message-queries.ts';
import { findAccess, markRead, type ThreadAccess } from './thread-queries.ts';

export function chatRoutes({ pool, live }: Parts): Router {
  const router = Router();

  async function requireReader(request: Request): Promise<ThreadAccess> {
    const threadId = idParam(request, 'threadId');
    return orNotFound(await findAccess(pool, callerOf(request).userId, threadId));
  }

  router.get('/threads', async (request, response) => {
    response.json({ items: await listThreads(pool, callerOf(request).userId) });
  });

  router.get('/threads/:threadId/messages', async (request, response) => {
    const { id, lastSeq, revision } = await requireReader(request);
    const { after, before, cursor } = messageQuery.parse(request.query);
    const messages = await listMessages(pool, callerOf(request).userId, id, {
      after,
      // The page must hold nothing newer than the version that it is labelled with.
      before: Math.min(cursor || before || Infinity, lastSeq + 1),
      limit: MESSAGES_PER_PAGE + 1,
    });
    const items = messages.slice(0, MESSAGES_PER_PAGE);
    const nextCursor = messages.length > items.length ? String(items.at(-1)?.seq) : null;
    response.json({ items, nextCursor, lastSeq, revision } satisfies MessagePage);
  });

  router.put('/threads/:threadId/read', async (request, response) => {
    const { userId } = callerOf(request);
    const thread = await requireReader(request);
    await markRead(pool, userId, thread.id, readMark.parse(request.body).seq);
    live.tellUsers([userId], 'inbox');
    response.status(204).end();
  });

  return router;
}
