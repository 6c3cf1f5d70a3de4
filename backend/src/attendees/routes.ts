import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function attendeeRoutes(_parts: Parts): Router {
  return Router();
}
