import { allRows, type Db } from '@wellmet/backend/db/query';
import { Router } from 'express';

export interface DemoQrCodes {
  name: string;
  edition: string;
  badgeToken: string;
  connectCode: string;
}

/** `GET /qr-codes` lists what the stand-in scanner can be shown. */
export function qrCodeRoutes(db: Db): Router {
  return Router().get('/qr-codes', async (_request, response) => {
    const codes = await allRows<DemoQrCodes>(
      db,
      `SELECT users.name, editions.name AS edition,
         memberships.badge_token AS "badgeToken", users.connect_code AS "connectCode"
       FROM memberships
       JOIN users ON users.id = memberships.user_id
       JOIN editions ON editions.id = memberships.edition_id
       ORDER BY editions.start_date DESC, users.name`,
    );
    response.json(codes);
  });
}
