import { randomUUID } from 'node:crypto';
import { MAX_TRACKS, newTrack, nextTrackColor, trackFields } from '@wellmet/contract/agenda';
import { Router } from 'express';
import { editorOf, patched } from '../edition-editor/editing.ts';
import { orNotFound, refuseIfFull, refuseOnKey } from '../http/errors.ts';
import { idParam, requireOrganizer } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { deleteTrack, insertTrack, listTracks, updateTrack } from './track-queries.ts';

const refuseTakenName = refuseOnKey('tracks_by_name', 'name-taken', 'Another track has that name.');

export function trackRoutes(parts: Parts): Router {
  const edit = editorOf(parts, 'agenda');
  const router = Router();

  router.post('/editions/:editionId/tracks', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const input = { id: randomUUID(), ...newTrack.parse(request.body) };
    const track = await edit(editionId, async (db) => {
      const tracks = await listTracks(db, editionId);
      const existing = tracks.find(({ id }) => id === input.id);
      if (existing) return existing;
      refuseIfFull(tracks.length, MAX_TRACKS, 'tracks');
      const colored = { color: nextTrackColor(tracks.length), ...input };
      await insertTrack(db, editionId, colored).catch(refuseTakenName);
      return colored;
    });
    response.status(201).json(track);
  });

  router.patch('/editions/:editionId/tracks/:trackId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const trackId = idParam(request, 'trackId');
    const track = await edit(editionId, async (db) => {
      const stored = (await listTracks(db, editionId)).find(({ id }) => id === trackId);
      const changed = patched(orNotFound(stored), request.body, trackFields);
      await updateTrack(db, editionId, changed).catch(refuseTakenName);
      return changed;
    });
    response.json(track);
  });

  router.delete('/editions/:editionId/tracks/:trackId', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const trackId = idParam(request, 'trackId');
    await edit(editionId, (db) => deleteTrack(db, editionId, trackId));
    response.status(204).end();
  });

  return router;
}
