import { topicFields } from '@wellmet/contract/edition-editor';
import { MAX_TOPICS } from '@wellmet/contract/editions';
import { Router } from 'express';
import { z } from 'zod';
import { orNotFound, refuseIfFull, refuseOnKey } from '../http/errors.ts';
import { requireOrganizer } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { editorOf } from './editing.ts';
import { deleteTopic, insertTopic, listTopics, renameTopic } from './topic-queries.ts';

const topicParams = z.object({ topicId: z.string().regex(/^\d{1,9}$/, 'This is not a valid id.') });

const refuseTakenName = refuseOnKey('topics_by_name', 'name-taken', 'Another topic has that name.');

export function topicRoutes(parts: Parts): Router {
  const { pool } = parts;
  const editList = editorOf(parts, 'editions');
  const editDeclared = editorOf(parts, 'editions', 'interests', 'suggestions');
  const router = Router();

  router.get('/editions/:editionId/topics', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    response.json({ items: await listTopics(pool, editionId) });
  });

  router.post('/editions/:editionId/topics', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const { name } = topicFields.parse(request.body);
    const topic = await editList(editionId, async (db) => {
      const topics = await listTopics(db, editionId);
      const existing = topics.find((known) => known.name === name);
      if (existing) return existing;
      refuseIfFull(topics.length, MAX_TOPICS, 'topics');
      return insertTopic(db, editionId, name).catch(refuseTakenName);
    });
    response.status(201).json(topic);
  });

  router.patch('/editions/:editionId/topics/:topicId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const { topicId } = topicParams.parse(request.params);
    const { name } = topicFields.parse(request.body);
    const topic = await editDeclared(editionId, async (db) => {
      const stored = (await listTopics(db, editionId)).find(({ id }) => id === topicId);
      const renamed = { ...orNotFound(stored), name };
      await renameTopic(db, editionId, renamed).catch(refuseTakenName);
      return renamed;
    });
    response.json(topic);
  });

  router.delete('/editions/:editionId/topics/:topicId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const { topicId } = topicParams.parse(request.params);
    await editDeclared(editionId, (db) => deleteTopic(db, editionId, topicId));
    response.status(204).end();
  });

  return router;
}
