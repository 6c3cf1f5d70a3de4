import { createTransport } from 'nodemailer';
import type { Settings } from './settings.ts';

/** Plain text only, so that nothing a person typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
  close: () => void;
}

export function createMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    pool: true,
    // Someone is waiting at the sign-in screen, so a dead mail server has to fail soon.
    connectionTimeout: 5000,
    greetingTimeout: 5000,
    socketTimeout: 10_000,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from: settings.MAIL_FROM, ...mail });
    },
    close: () => transport.close(),
  };
}
