import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function checkInRoutes(_parts: Parts): Router {
  return Router();
}
