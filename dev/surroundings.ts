import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@wellmet/backend/mailer';
import cors from 'cors';
import express, { type Router } from 'express';
import { startMailCatcher } from './mail-catcher.ts';
import { pushRelayRoutes } from './push-relay.ts';

interface Options {
  port?: number;
  onMail?: (mail: Mail) => void;
  moreRoutes?: Router;
}

export interface Surroundings {
  /** Where the dev entry and the tests read what the stand-ins caught. */
  url: string;
  /** The settings that point a server at these stand-ins. */
  environment: Record<string, string>;
  stop: () => void;
}

/** Stand-ins for the services that an operator runs beside the server. */
export async function startSurroundings(options: Options = {}): Promise<Surroundings> {
  const mailCatcher = await startMailCatcher(options.onMail);

  const app = express().use(
    cors(),
    mailCatcher.routes,
    pushRelayRoutes(),
    options.moreRoutes ?? [],
  );
  const http = app.listen(options.port ?? 0);
  await once(http, 'listening');
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;

  return {
    url,
    environment: {
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'Wellmet <hello@wellmet.example>',
      PUSH_URL: url,
      AUTH_SECRET: 'only-for-development-and-tests',
    },
    stop() {
      http.close();
      http.closeAllConnections();
      mailCatcher.stop();
    },
  };
}
