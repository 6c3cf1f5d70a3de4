import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function exportRoutes(_parts: Parts): Router {
  return Router();
}
