import { syncRequest, type HeldCopy, type SyncAnswer } from '@wellmet/contract/sync';
import etagOf from 'etag';
import { Router, type Request } from 'express';
import { onOneConnection, type Db } from '../db/query.ts';
import { callerOf, membershipOf } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { ACCOUNT_READS, EDITION_READS } from './copies.ts';

async function read(db: Db, request: Request, copy: HeldCopy): Promise<unknown> {
  if (!('editionId' in copy)) return ACCOUNT_READS[copy.name](db, callerOf(request).userId);
  const member = membershipOf(request, copy.editionId);
  return member && EDITION_READS[copy.name](db, member);
}

async function readChanged(db: Db, request: Request, copies: HeldCopy[]): Promise<SyncAnswer> {
  const items: SyncAnswer['items'] = [];
  for (const copy of copies) {
    const data = await read(db, request, copy);
    // The same tag that Express gives the copy's own route.
    const etag = data ? etagOf(JSON.stringify(data), { weak: true }) : copy.etag;
    items.push(etag === copy.etag ? null : { data, etag });
  }
  return { items };
}

/** Answers a dozen conditional GETs in one, which spares both the server and the venue's Wi-Fi. */
export function syncRoutes({ pool }: Parts): Router {
  const router = Router();

  router.post('/sync', async (request, response) => {
    const { copies } = syncRequest.parse(request.body);
    response.json(await onOneConnection(pool, (db) => readChanged(db, request, copies)));
  });

  return router;
}
