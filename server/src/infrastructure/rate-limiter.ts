import { ApiError } from '@paraph/api-schema';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { MINUTE_MS } from './clock';
import { hashToken } from './secrets';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMinutes: number;
}

/** Counts in PostgreSQL, so a limit holds across processes and restarts. */
export interface RateLimiter {
  /** Counts one attempt by `subject`, and throws `rate_limited` when it exceeds `limit.maxAttempts`. */
  consumeAttempt(limit: RateLimit, subject: string): Promise<void>;
  /** Takes back one attempt, for limits that count only failures. */
  refundAttempt(limit: RateLimit, subject: string): Promise<void>;
}

export function createRateLimiter(pool: Pool): RateLimiter {
  function createCounter({ name, maxAttempts, windowMinutes }: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxAttempts,
      duration: windowMinutes * 60,
    });
  }

  return {
    async consumeAttempt(limit, subject) {
      try {
        await createCounter(limit).consume(hashSubject(subject));
      } catch (error) {
        throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
      }
    },
    async refundAttempt(limit, subject) {
      await createCounter(limit).reward(hashSubject(subject));
    },
  };
}

/** The `key` column holds 255 characters, and an e-mail address alone can have 254. */
function hashSubject(subject: string): string {
  return hashToken(subject).toString('base64url');
}

function createRateLimitError(retryAfterMs: number): ApiError {
  const minuteCount = Math.ceil(retryAfterMs / MINUTE_MS);
  const delay = minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
  return new ApiError('rate_limited', `Too many attempts. Try again in ${delay}.`);
}
