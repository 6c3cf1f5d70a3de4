import { EXPORT_KINDS } from '@wellmet/contract/exports';
import { Router } from 'express';
import { requireOrganizer } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { listExportRows } from './queries.ts';

export function exportRoutes({ pool }: Parts): Router {
  const router = Router();

  for (const kind of EXPORT_KINDS) {
    router.get(`/editions/:editionId/exports/${kind}`, async (request, response) => {
      const { editionId } = requireOrganizer(request);
      response.json({ items: await listExportRows(pool, editionId, kind) });
    });
  }

  return router;
}
