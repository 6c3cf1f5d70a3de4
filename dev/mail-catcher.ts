import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@wellmet/backend/mailer';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailCatcher {
  smtpUrl: string;
  /** `GET /mail?to=` lists what an address was sent, newest first. */
  routes: Router;
  stop: () => void;
}

/** A real SMTP server that keeps what it is sent and delivers none of it. */
export async function startMailCatcher(onMail?: (mail: Mail) => void): Promise<MailCatcher> {
  const mails: Mail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const { subject = '', text = '' } = await simpleParser(stream);
      for (const { address } of session.envelope.rcptTo) {
        const mail = { to: address, subject, text };
        mails.push(mail);
        onMail?.(mail);
      }
      done();
    },
  });
  // A sender that is killed resets its connection, which is no fault of the catcher's.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const routes = Router().get('/mail', (request, response) => {
    response.json(mails.filter(({ to }) => to === request.query.to).reverse());
  });

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    routes,
    stop: () => smtp.close(),
  };
}
