import {
  codeGuess,
  codeRequest,
  SIGN_IN_CODE_MINUTES,
  type SignIn,
} from '@wellmet/contract/accounts';
import { Router } from 'express';
import { findOrCreateUser } from '../accounts/queries.ts';
import { Refusal } from '../http/errors.ts';
import { callerOf, requireSignIn } from '../http/guards.ts';
import { createRateLimit, DAY_SECONDS, HOUR_SECONDS } from '../http/rate-limit.ts';
import type { Mail } from '../mailer.ts';
import type { Parts } from '../parts.ts';
import { createSignIn, deleteSignIn, guessCode, replaceCode } from './queries.ts';
import { keyedHash, randomCode } from './secrets.ts';

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Wellmet code`,
    text: [
      `Your Wellmet sign-in code is ${code}.`,
      `It works once, for ${SIGN_IN_CODE_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

export function authRoutes(parts: Parts): Router {
  const { settings, log, pool, mailer, live } = parts;
  const router = Router();

  // A whole venue shares one IP address: this lets 5,000 people each ask four times.
  const codesPerNetwork = createRateLimit(parts, {
    name: 'codes-per-network',
    tries: 20_000,
    seconds: HOUR_SECONDS,
    message: 'Too many codes were asked for from this network. Try again later.',
  });
  const codesPerAddress = createRateLimit(parts, {
    name: 'codes-per-address',
    tries: 5,
    seconds: HOUR_SECONDS,
    message: 'Too many codes were sent to this address. Use the latest, or try again in an hour.',
  });
  const wrongGuesses = createRateLimit(parts, {
    name: 'wrong-guesses',
    tries: 25,
    seconds: DAY_SECONDS,
    message: 'Too many wrong codes were tried for this address. Try again tomorrow.',
  });

  function hmacOf(email: string, code: string): string {
    return keyedHash(settings.AUTH_SECRET, `${email} ${code}`);
  }

  router.post('/auth/request-code', async (request, response) => {
    const { email } = codeRequest.parse(request.body);
    await codesPerNetwork.spend(request.ip ?? '');
    await codesPerAddress.spend(email);

    const code = randomCode();
    await replaceCode(pool, email, hmacOf(email, code));
    try {
      await mailer.send(codeMail(email, code));
    } catch (err) {
      log.error({ err }, 'sign-in code not sent');
      await codesPerAddress.refund(email);
      throw new Refusal('mail-unavailable');
    }
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code } = codeGuess.parse(request.body);
    await wrongGuesses.spend(email);
    if (!(await guessCode(pool, email, hmacOf(email, code)))) throw new Refusal('wrong-code');

    await wrongGuesses.refund(email);
    await codesPerAddress.reset(email);
    const user = await findOrCreateUser(pool, email);
    response.json({ token: await createSignIn(pool, user.id), user } satisfies SignIn);
  });

  router.post('/auth/sign-out', requireSignIn(pool), async (request, response) => {
    const { signInId } = callerOf(request);
    await deleteSignIn(pool, signInId);
    live.closeSignIn(signInId);
    response.status(204).end();
  });

  return router;
}
