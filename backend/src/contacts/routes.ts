import { contactChanges } from '@wellmet/contract/contacts';
import { Router } from 'express';
import { endConnection } from '../connections/connecting.ts';
import { inTransaction } from '../db/query.ts';
import { orNotFound } from '../http/errors.ts';
import { callerOf, idParam } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { deleteContact, findContact, listContacts, updateContact } from './queries.ts';

export function contactRoutes({ pool, live }: Parts): Router {
  const router = Router();

  router.get('/contacts', async (request, response) => {
    response.json({ items: await listContacts(pool, callerOf(request).userId) });
  });

  router.patch('/contacts/:userId', async (request, response) => {
    const { userId } = callerOf(request);
    const otherId = idParam(request, 'userId');
    const changes = contactChanges.parse(request.body);
    await updateContact(pool, userId, otherId, changes);
    const contact = orNotFound(await findContact(pool, userId, otherId));
    // The other person must not learn even when a note or a flag was changed.
    live.tellUsers('shareEmail' in changes ? [userId, otherId] : [userId], 'contacts');
    response.json(contact);
  });

  // Removing someone who is no contact succeeds, so that a retry is not reported as a failure.
  router.delete('/contacts/:userId', async (request, response) => {
    const { userId } = callerOf(request);
    const otherId = idParam(request, 'userId');
    const contact = await findContact(pool, userId, otherId);
    if (contact?.ended) {
      await deleteContact(pool, userId, otherId);
      live.tellUsers([userId], 'contacts');
    } else if (contact) {
      await inTransaction(pool, (db) => endConnection(db, userId, otherId));
      live.tellUsers([userId, otherId], 'contacts', 'inbox', 'suggestions');
    }
    response.status(204).end();
  });

  return router;
}
