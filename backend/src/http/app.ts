import { constants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { authRoutes } from '../auth/routes.ts';
import { scanRoutes } from '../check-in/routes.ts';
import { SIGNED_IN_ROUTES } from '../features.ts';
import type { Parts } from '../parts.ts';
import { answerErrors, Refusal } from './errors.ts';
import { requireSignIn } from './guards.ts';

// The route's pattern is logged and never its URL, which can hold what a person searched for.
function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('finish', () => {
      const route: { path: string } | undefined = request.route;
      const ms = Math.round(performance.now() - startedAt);
      log.info({ method: request.method, route: route?.path, status: response.statusCode, ms });
    });
    next();
  };
}

// The app keeps its own copies and erases them on sign-out. An HTTP cache would not.
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

// The quickest levels: JSON shrinks almost as far, in a third of the time.
const compress = compression({
  level: 1,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});

export function createApp(parts: Parts): Express {
  const { settings, log, pool } = parts;
  const app = express();

  app.set('trust proxy', settings.TRUSTED_PROXIES ?? false);
  app.use(logRequests(log), helmet(), compress, forbidCaching);
  if (settings.ALLOWED_ORIGIN) {
    app.use(
      cors({ origin: settings.ALLOWED_ORIGIN, exposedHeaders: ['ETag', 'Date'], maxAge: 600 }),
    );
  }

  app.get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });

  // Roomy enough for a batch of 1,000 scans.
  app.use(express.json({ limit: '1mb' }));
  app.use(scanRoutes(parts), authRoutes(parts));
  app.use(requireSignIn(pool));
  for (const routes of SIGNED_IN_ROUTES) app.use(routes(parts));

  app.use(() => {
    throw new Refusal('not-found');
  });
  app.use(answerErrors(log));
  return app;
}
