import { id, searchQuery, text } from '@wellmet/contract/fields';
import type { Suggestion } from '@wellmet/contract/suggestions';
import { Router } from 'express';
import { z } from 'zod';
import { orNotFound } from '../http/errors.ts';
import { idParam, requireMember } from '../http/guards.ts';
import { pageOf, readCursor } from '../http/paging.ts';
import { findReasons } from '../interests/queries.ts';
import type { Parts } from '../parts.ts';
import { findInDirectory, searchDirectory } from './queries.ts';

const sortKey = z.tuple([text(500), id]);

export function peopleRoutes({ pool }: Parts): Router {
  const router = Router();

  router.get('/editions/:editionId/people', async (request, response) => {
    const viewer = requireMember(request);
    const { q, cursor } = searchQuery.parse(request.query);
    const people = await searchDirectory(pool, viewer, q, readCursor(cursor, sortKey));
    response.json(
      pageOf(
        people,
        (person) => [person.name, person.id],
        (person) => ({ person }),
      ),
    );
  });

  router.get('/editions/:editionId/people/:userId', async (request, response) => {
    const viewer = requireMember(request);
    const person = orNotFound(await findInDirectory(pool, viewer, idParam(request, 'userId')));
    response.json({
      person,
      reasons: await findReasons(pool, viewer.userId, person.id, viewer.editionId),
    } satisfies Suggestion);
  });

  return router;
}
