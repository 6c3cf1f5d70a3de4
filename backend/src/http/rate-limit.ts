import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { keyedHash } from '../auth/secrets.ts';
import type { Resources } from '../parts.ts';
import { Refusal } from './errors.ts';

export const HOUR_SECONDS = 60 * 60;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

interface Allowance {
  name: string;
  tries: number;
  seconds: number;
  /** What a person reads when they have none left. */
  message: string;
}

/** A subject is whoever is counted: an e-mail address, a user's id or an IP address. */
export interface RateLimit {
  /** Spends a try or refuses. Spending first is what makes a limit hold under simultaneous tries. */
  spend: (subject: string) => Promise<void>;
  refund: (subject: string) => Promise<void>;
  reset: (subject: string) => Promise<void>;
}

export function createRateLimit({ pool, settings }: Resources, allowance: Allowance): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: allowance.name,
    points: allowance.tries,
    duration: allowance.seconds,
  });
  const keyOf = (subject: string): string => keyedHash(settings.AUTH_SECRET, subject);

  return {
    async spend(subject) {
      await limiter.consume(keyOf(subject)).catch((reason: unknown) => {
        throw reason instanceof RateLimiterRes
          ? new Refusal('rate-limited', allowance.message)
          : reason;
      });
    },
    async refund(subject) {
      await limiter.reward(keyOf(subject));
    },
    async reset(subject) {
      await limiter.delete(keyOf(subject));
    },
  };
}
