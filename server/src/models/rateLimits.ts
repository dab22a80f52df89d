import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Parts } from '../config/parts';
import { Refusal } from '../lib/refusal';
import { keyedHash } from '../lib/secrets';

const WINDOW_SEC = 60 * 60;
export const CODES_PER_ADDRESS = 5;
// Generous, because a whole school may sign up from behind one router.
export const CODES_PER_CLIENT = 100;

/** An hourly allowance, counted in PostgreSQL so that it holds across server processes. */
export interface Allowance {
  /** Takes one from what `subject` has left, or refuses the request. */
  spend(subject: string): Promise<void>;
  refund(subject: string): Promise<void>;
  forget(subject: string): Promise<void>;
}

export interface CodeAllowances {
  ofAddress: Allowance;
  ofClient: Allowance;
}

export function createCodeAllowances(parts: Parts): CodeAllowances {
  return {
    ofAddress: createAllowance(parts, 'address', CODES_PER_ADDRESS),
    ofClient: createAllowance(parts, 'client', CODES_PER_CLIENT),
  };
}

function createAllowance({ db, signingSecret }: Parts, name: string, points: number): Allowance {
  const limiter = new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points,
    duration: WINDOW_SEC,
  });
  const keyOf = (subject: string): string => keyedHash(signingSecret, subject);

  return {
    async spend(subject) {
      try {
        await limiter.consume(keyOf(subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const minutes = Math.ceil(error.msBeforeNext / 60_000);
        throw new Refusal('rate_limited', `That’s a lot of codes. Try again in ${minutes} min.`);
      }
    },
    async refund(subject) {
      await limiter.reward(keyOf(subject));
    },
    async forget(subject) {
      await limiter.delete(keyOf(subject));
    },
  };
}
