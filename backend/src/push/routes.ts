import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function pushRoutes(_parts: Parts): Router {
  return Router();
}
