import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function announcementRoutes(_parts: Parts): Router {
  return Router();
}
