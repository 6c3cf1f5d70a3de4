import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { Db } from '../db/query.ts';
import { readAgenda } from './queries.ts';

const KEEP_MS = 5 * 60 * 1000;
// On a large agenda, the default level is much slower and saves little.
const GZIP_LEVEL = 3;

const gzip = promisify(zlib.gzip);

/**
 * After an edit, every phone at the event asks for the same large answer at once. They share one
 * reading and one compression of it.
 */
export function gzippedAgendas(db: Db): (editionId: string, version: string) => Promise<Buffer> {
  const latest = new Map<string, { version: string; body: Promise<Buffer> }>();

  async function pack(editionId: string): Promise<Buffer> {
    return gzip(JSON.stringify(await readAgenda(db, editionId)), { level: GZIP_LEVEL });
  }

  return (editionId, version) => {
    const kept = latest.get(editionId);
    if (kept?.version === version) return kept.body;

    const body = pack(editionId);
    latest.set(editionId, { version, body });
    body.catch(() => latest.delete(editionId));
    if (!kept) setTimeout(() => latest.delete(editionId), KEEP_MS).unref();
    return body;
  };
}
