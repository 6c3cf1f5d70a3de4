import type { Track } from '@wellmet/contract/agenda';
import { allRows, type Db } from '../db/query.ts';

export function listTracks(db: Db, editionId: string): Promise<Track[]> {
  return allRows<Track>(
    db,
    'SELECT id, name, color FROM tracks WHERE edition_id = $1 ORDER BY name',
    [editionId],
  );
}

export async function insertTrack(db: Db, editionId: string, track: Track): Promise<void> {
  const values = [editionId, track.id, track.name, track.color];
  await db.query(
    'INSERT INTO tracks (edition_id, id, name, color) VALUES ($1, $2, $3, $4)',
    values,
  );
}

export async function updateTrack(db: Db, editionId: string, track: Track): Promise<void> {
  const values = [editionId, track.id, track.name, track.color];
  await db.query(
    'UPDATE tracks SET name = $3, color = $4 WHERE edition_id = $1 AND id = $2',
    values,
  );
}

export async function deleteTrack(db: Db, editionId: string, trackId: string): Promise<void> {
  await db.query('DELETE FROM tracks WHERE edition_id = $1 AND id = $2', [editionId, trackId]);
}
