import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function editionEditorRoutes(_parts: Parts): Router {
  return Router();
}
