import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function chatRoutes(_parts: Parts): Router {
  return Router();
}
