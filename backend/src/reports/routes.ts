import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function reportRoutes(_parts: Parts): Router {
  return Router();
}
