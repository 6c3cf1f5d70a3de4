import { importQuery, MAX_IMPORT_MEGABYTES } from '@wellmet/contract/imports';
import express, { Router, type Request, type RequestHandler } from 'express';
import { editorOf } from '../edition-editor/editing.ts';
import { findEdition } from '../editions/queries.ts';
import { orNotFound, Refusal } from '../http/errors.ts';
import { requireOrganizer } from '../http/guards.ts';
import type { Member } from '../memberships/queries.ts';
import type { Parts } from '../parts.ts';
import { importAgenda, previewAgenda } from './agenda/importing.ts';
import { importAttendees, previewAttendees } from './attendees/importing.ts';
import { createUploadReader } from './read-upload.ts';
import type { Upload } from './reading.ts';

const fileBody = express.raw({ type: () => true, limit: `${MAX_IMPORT_MEGABYTES}mb` });

export function importRoutes(parts: Parts): Router {
  const { pool } = parts;
  const readUpload = createUploadReader(parts.log);
  const editAgenda = editorOf(parts, 'agenda');
  const router = Router();

  // Runs before the body is read, so that nobody else's file is ever held in memory.
  const organizersOnly: RequestHandler = (request, _response, next) => {
    requireOrganizer(request);
    next();
  };

  async function uploadOf(request: Request, { userId, editionId }: Member): Promise<Upload> {
    const bytes: unknown = request.body ?? Buffer.alloc(0);
    if (!Buffer.isBuffer(bytes) || request.is('multipart')) {
      throw new Refusal('invalid-input', 'Send the file’s bytes as application/octet-stream.');
    }
    const edition = orNotFound(await findEdition(pool, userId, editionId));
    return { ...importQuery.parse(request.query), bytes, edition };
  }

  router.use('/editions/:editionId/imports', organizersOnly, fileBody);

  router.post('/editions/:editionId/imports/attendees', async (request, response) => {
    const organizer = requireOrganizer(request);
    const upload = await uploadOf(request, organizer);
    const reading = await readUpload('attendees', upload);
    const act = upload.preview ? previewAttendees : importAttendees;
    response.json(await act(parts, organizer, reading));
  });

  router.post('/editions/:editionId/imports/agenda', async (request, response) => {
    const upload = await uploadOf(request, requireOrganizer(request));
    const reading = await readUpload('agenda', upload);
    const { edition, preview } = upload;
    const report = preview
      ? await previewAgenda(pool, edition, reading)
      : await editAgenda(edition.id, (db) => importAgenda(db, edition, reading));
    response.json(report);
  });

  return router;
}
