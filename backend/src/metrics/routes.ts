import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function metricsRoutes(_parts: Parts): Router {
  return Router();
}
