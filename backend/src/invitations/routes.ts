import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function invitationRoutes(_parts: Parts): Router {
  return Router();
}
