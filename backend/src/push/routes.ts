import { pushToken } from '@wellmet/contract/push';
import { Router } from 'express';
import { callerOf } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { deleteTokenOf, saveToken } from './queries.ts';

export function pushRoutes({ pool }: Parts): Router {
  const router = Router();

  router.put('/me/push-token', async (request, response) => {
    await saveToken(pool, callerOf(request).signInId, pushToken.parse(request.body));
    response.status(204).end();
  });

  router.delete('/me/push-token', async (request, response) => {
    await deleteTokenOf(pool, callerOf(request).signInId);
    response.status(204).end();
  });

  return router;
}
