import { Router } from 'express';
import type { Parts } from '../parts.ts';

export function agendaRoutes(_parts: Parts): Router {
  return Router();
}
