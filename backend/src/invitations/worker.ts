import type PgBoss from 'pg-boss';
import { forJobs, type Db } from '../db/query.ts';
import { Refusal } from '../http/errors.ts';
import { createRateLimit, DAY_SECONDS } from '../http/rate-limit.ts';
import type { Parts } from '../parts.ts';
import {
  holdMailsForADay,
  putMailBack,
  retryRefusedMail,
  takeDueMail,
  type DueMail,
} from './mail-queries.ts';
import { invitationMail } from './mail.ts';

const QUEUE = 'send-invitations';
const EVERY_MINUTE = '* * * * *';

// A short job lets the server stop soon after it is told to.
const MAILS_PER_JOB = 50;

/** A job holds nothing: it sends whatever is due in `invitation_mails`. */
export async function wakeInvitationWorker(db: Db, jobs: PgBoss): Promise<void> {
  await jobs.send(QUEUE, {}, { db: forJobs(db) });
}

/** The mail server is up, and objects to this one address or text. */
function isRefusedMail(error: unknown): boolean {
  if (!(error instanceof Error && 'command' in error)) return false;
  return error.command === 'RCPT TO' || error.command === 'DATA';
}

export async function startInvitationWorker(parts: Parts): Promise<void> {
  const { settings, log, pool, mailer, jobs } = parts;

  const allowance = createRateLimit(parts, {
    name: 'invitation-mails',
    tries: settings.INVITATIONS_PER_DAY,
    seconds: DAY_SECONDS,
    message: 'Further invitations are sent tomorrow.',
  });

  /** Says whether it is worth going on to the next one. */
  async function send(mail: DueMail): Promise<boolean> {
    if (mail.email === null) return true;
    try {
      await allowance.spend(mail.organizerId);
      await mailer.send(invitationMail(mail.email, mail.organizerName, mail.edition));
    } catch (err) {
      if (err instanceof Refusal) {
        await holdMailsForADay(pool, mail);
      } else if (isRefusedMail(err)) {
        log.warn({ err }, 'invitation refused');
        await retryRefusedMail(pool, mail.membershipId);
      } else {
        log.warn({ err }, 'invitations are waiting for the mail server');
        await putMailBack(pool, mail.membershipId);
        await allowance.refund(mail.organizerId);
        return false;
      }
    }
    return true;
  }

  // One at a time, which leaves the mailer's other connections free for sign-in codes.
  async function sendDueMails(): Promise<void> {
    for (let sent = 0; sent < MAILS_PER_JOB; sent++) {
      const mail = await takeDueMail(pool);
      if (!mail || !(await send(mail))) return;
    }
    await wakeInvitationWorker(pool, jobs);
  }

  await jobs.createQueue(QUEUE);
  await jobs.schedule(QUEUE, EVERY_MINUTE);
  await jobs.work(QUEUE, sendDueMails);
}
