import { attendeeQuery, roleChange, type AddedAttendee } from '@wellmet/contract/attendees';
import { id, text } from '@wellmet/contract/fields';
import { invitee } from '@wellmet/contract/invitations';
import { Router } from 'express';
import { z } from 'zod';
import { inTransaction } from '../db/query.ts';
import { lockEdition } from '../editions/queries.ts';
import { orNotFound } from '../http/errors.ts';
import { idParam, requireOrganizer } from '../http/guards.ts';
import { pageOf, readCursor } from '../http/paging.ts';
import { inviteMany, tellInvited } from '../invitations/inviting.ts';
import { refuseIfLastOrganizer } from '../memberships/last-organizer.ts';
import { liftBar } from '../memberships/queries.ts';
import { tellOrganizers } from '../memberships/tell-organizers.ts';
import type { Parts } from '../parts.ts';
import { accessRoutes } from './access-routes.ts';
import { findAccountOf, getAttendee, getAttendeeId, listAttendees, updateRole } from './queries.ts';
import { removeAttendee } from './removing.ts';

const sortKey = z.tuple([text(500), id]);

export function attendeeRoutes(parts: Parts): Router {
  const { pool, live, jobs } = parts;
  const router = Router().use(accessRoutes(parts));

  router.get('/editions/:editionId/attendees', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const { cursor, ...search } = attendeeQuery.parse(request.query);
    const attendees = await listAttendees(pool, editionId, search, readCursor(cursor, sortKey));
    response.json(
      pageOf(
        attendees,
        (attendee) => [attendee.name || attendee.email, attendee.id],
        (attendee) => attendee,
      ),
    );
  });

  router.post('/editions/:editionId/attendees', async (request, response) => {
    const organizer = requireOrganizer(request);
    const { editionId } = organizer;
    const person = invitee.parse(request.body);
    const attendee = await inTransaction(pool, async (db): Promise<AddedAttendee> => {
      await liftBar(db, person.email, editionId);
      const newIds = await inviteMany(db, jobs, organizer, [person]);
      const attendeeId = await getAttendeeId(db, editionId, person.email);
      return { ...(await getAttendee(db, attendeeId)), added: newIds.length > 0 };
    });
    await tellInvited(parts, [attendee.id]);
    await tellOrganizers(parts, editionId, 'attendees', 'roster');
    response.status(attendee.added ? 201 : 200).json(attendee);
  });

  router.patch('/editions/:editionId/attendees/:attendeeId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const attendeeId = idParam(request, 'attendeeId');
    const { role } = roleChange.parse(request.body);
    const { userId, attendee } = await inTransaction(pool, async (db) => {
      await lockEdition(db, editionId);
      const { userId } = orNotFound(await findAccountOf(db, editionId, attendeeId));
      if (userId && role !== 'organizer') await refuseIfLastOrganizer(db, userId, editionId);
      await updateRole(db, attendeeId, role);
      return { userId, attendee: await getAttendee(db, attendeeId) };
    });
    if (userId) live.tellUsers([userId], 'editions');
    await tellOrganizers(parts, editionId, 'attendees', 'editions');
    response.json(attendee);
  });

  router.delete('/editions/:editionId/attendees/:attendeeId', async (request, response) => {
    const organizer = requireOrganizer(request);
    await removeAttendee(parts, organizer, idParam(request, 'attendeeId'));
    response.status(204).end();
  });

  return router;
}
