import {
  channelChanges,
  MAX_CHANNELS,
  newChannel,
  type Channel,
  type NewChannel,
} from '@wellmet/contract/channels';
import { Router, type Request, type RequestHandler } from 'express';
import { inTransaction, type Db } from '../db/query.ts';
import { lockEdition } from '../editions/queries.ts';
import { orNotFound, refuseIfFull, refuseOnKey } from '../http/errors.ts';
import { idParam, requireMember, requireOrganizer } from '../http/guards.ts';
import type { Member } from '../memberships/queries.ts';
import type { Parts } from '../parts.ts';
import { postRoutes } from './post-routes.ts';
import {
  countChannels,
  findChannel,
  insertChannel,
  joinChannel,
  leaveChannel,
  listChannels,
  updateChannel,
} from './queries.ts';

const refuseTakenName = refuseOnKey(
  'channels_by_name',
  'name-taken',
  'This event already has a channel with that name.',
);

/** Gives the channel's id. A retry with the same id makes no second one. */
async function createChannel(db: Db, organizer: Member, input: NewChannel): Promise<string> {
  await lockEdition(db, organizer.editionId);
  if (input.id && (await findChannel(db, organizer, input.id))) return input.id;
  refuseIfFull(await countChannels(db, organizer.editionId), MAX_CHANNELS, 'channels');
  return insertChannel(db, organizer.editionId, input).catch(refuseTakenName);
}

export function channelRoutes(parts: Parts): Router {
  const { pool, live } = parts;
  const router = Router();

  async function requireChannel(member: Member, request: Request): Promise<Channel> {
    return orNotFound(await findChannel(pool, member, idParam(request, 'channelId')));
  }

  function changeMembership(change: typeof joinChannel): RequestHandler {
    return async (request, response) => {
      const member = requireMember(request);
      const { id } = await requireChannel(member, request);
      await change(pool, member.userId, id);
      live.tellUsers([member.userId], 'inbox');
      response.json(await findChannel(pool, member, id));
    };
  }

  router.get('/editions/:editionId/channels', async (request, response) => {
    const { userId, editionId } = requireMember(request);
    response.json({ items: await listChannels(pool, userId, { editionId }) });
  });

  router.post('/editions/:editionId/channels', async (request, response) => {
    const organizer = requireOrganizer(request);
    const input = newChannel.parse(request.body);
    const id = await inTransaction(pool, (db) => createChannel(db, organizer, input));
    live.tellEdition(organizer.editionId, 'channels');
    response.status(201).json(await findChannel(pool, organizer, id));
  });

  router.patch('/editions/:editionId/channels/:channelId', async (request, response) => {
    const organizer = requireOrganizer(request);
    const { id } = await requireChannel(organizer, request);
    await updateChannel(pool, id, channelChanges.parse(request.body)).catch(refuseTakenName);
    live.tellEdition(organizer.editionId, 'channels');
    response.json(await findChannel(pool, organizer, id));
  });

  router.put('/editions/:editionId/channels/:channelId/membership', changeMembership(joinChannel));

  router.delete(
    '/editions/:editionId/channels/:channelId/membership',
    changeMembership(leaveChannel),
  );

  router.use(postRoutes(parts));

  return router;
}
