import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function channelRoutes(_parts: Parts): Router {
  return Router();
}
