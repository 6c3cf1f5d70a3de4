import { Router } from 'express';
import { orNotFound } from '../http/errors.ts';
import { callerOf, idParam } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { findVisibleImage } from './queries.ts';

export function imageRoutes({ pool }: Parts): Router {
  const router = Router();

  router.get('/images/:imageId', async (request, response) => {
    const { userId } = callerOf(request);
    const webp = orNotFound(await findVisibleImage(pool, userId, idParam(request, 'imageId')));
    response.type('image/webp').send(webp);
  });

  return router;
}
