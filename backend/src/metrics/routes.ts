import type { Metrics } from '@wellmet/contract/metrics';
import { Router } from 'express';
import { requireOrganizer } from '../http/guards.ts';
import type { Parts } from '../parts.ts';
import { countCheckInsPerHour, countTotals, listSessionAttendance } from './queries.ts';

export function metricsRoutes({ pool }: Parts): Router {
  return Router().get('/editions/:editionId/metrics', async (request, response) => {
    const { editionId } = requireOrganizer(request);
    const checkInsPerHour = await countCheckInsPerHour(pool, editionId);
    response.json({
      ...(await countTotals(pool, editionId)),
      checkedIn: checkInsPerHour.reduce((sum, { count }) => sum + count, 0),
      checkInsPerHour,
      sessions: await listSessionAttendance(pool, editionId),
    } satisfies Metrics);
  });
}
