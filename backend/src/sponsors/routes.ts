import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function sponsorRoutes(_parts: Parts): Router {
  return Router();
}
