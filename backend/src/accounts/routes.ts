import { profileChanges } from '@wellmet/contract/accounts';
import { Router } from 'express';
import { listContactIds } from '../contacts/queries.ts';
import { inTransaction } from '../db/query.ts';
import { callerOf } from '../http/guards.ts';
import { insertImage } from '../images/queries.ts';
import { imageBody, reencode } from '../images/upload.ts';
import type { Parts } from '../parts.ts';
import { deleteAccount } from './deletion.ts';
import { getUser, resetConnectCode, setPhoto, updateProfile } from './queries.ts';

export function accountRoutes(parts: Parts): Router {
  const { pool, live } = parts;
  const router = Router();

  async function tellOfNewProfile(userId: string): Promise<void> {
    live.tellUsers([userId], 'me');
    live.tellUsers(await listContactIds(pool, userId), 'contacts');
  }

  router.get('/me', async (request, response) => {
    response.json(await getUser(pool, callerOf(request).userId));
  });

  router.patch('/me', async (request, response) => {
    const { userId } = callerOf(request);
    const changes = profileChanges.parse(request.body);
    const user = await inTransaction(pool, (db) => updateProfile(db, userId, changes));
    await tellOfNewProfile(userId);
    response.json(user);
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(parts, callerOf(request).userId);
    response.status(204).end();
  });

  router.put('/me/photo', imageBody, async (request, response) => {
    const { userId } = callerOf(request);
    const photo = await reencode(request.body, { width: 512, height: 512, fit: 'cover' });
    const user = await inTransaction(pool, async (db) =>
      setPhoto(db, userId, await insertImage(db, { userId }, photo)),
    );
    await tellOfNewProfile(userId);
    response.json(user);
  });

  router.delete('/me/photo', async (request, response) => {
    const { userId } = callerOf(request);
    const user = await inTransaction(pool, (db) => setPhoto(db, userId, null));
    await tellOfNewProfile(userId);
    response.json(user);
  });

  router.post('/me/connect-code', async (request, response) => {
    const user = await resetConnectCode(pool, callerOf(request).userId);
    live.tellUsers([user.id], 'me');
    response.json(user);
  });

  return router;
}
