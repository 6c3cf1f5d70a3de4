import { id, instant, pageQuery } from '@wellmet/contract/fields';
import { newReport, reportDecision, type Operator } from '@wellmet/contract/reports';
import { Router } from 'express';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { orNotFound } from '../http/errors.ts';
import { callerOf, idParam, requireOrganizer } from '../http/guards.ts';
import { pageOf, readCursor } from '../http/paging.ts';
import type { Parts } from '../parts.ts';
import { listReports } from './queries.ts';
import { fileReport, resolveReport } from './reporting.ts';

const sortKey = z.tuple([instant, id]);

export function reportRoutes(parts: Parts): Router {
  const { pool, settings } = parts;
  const router = Router();

  router.get('/operator', (_request, response) => {
    const [sender] = parseAddresses(settings.MAIL_FROM, { flatten: true });
    const email = orNotFound(settings.OPERATOR_EMAIL ?? sender?.address);
    response.json({ email } satisfies Operator);
  });

  router.post('/reports', async (request, response) => {
    await fileReport(parts, callerOf(request).userId, newReport.parse(request.body));
    response.status(204).end();
  });

  router.get('/editions/:editionId/reports', async (request, response) => {
    const organizer = requireOrganizer(request);
    const { cursor } = pageQuery.parse(request.query);
    const reports = await listReports(pool, organizer, readCursor(cursor, sortKey));
    response.json(
      pageOf(
        reports,
        (report) => [report.createdAt, report.id],
        (report) => report,
      ),
    );
  });

  router.post('/editions/:editionId/reports/:reportId/resolve', async (request, response) => {
    const organizer = requireOrganizer(request);
    const { action } = reportDecision.parse(request.body);
    await resolveReport(parts, organizer, idParam(request, 'reportId'), action);
    response.status(204).end();
  });

  return router;
}
