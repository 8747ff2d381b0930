import { hash } from 'node:crypto';

import { ApiError } from '@paraph/api-schema';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { BatchedCounter } from './batched-counter';
import { type Clock, MINUTE_MS } from './clock';
import { createDatabase } from './database/database';

const IPV6_NETWORK_BYTES = 8;

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowMinutes: number;
}

/** Counts in PostgreSQL, so a limit holds across processes and restarts. */
export interface RateLimiter {
  /** Counts an attempt by `subject` `weight` times, and throws `rate_limited` above `limit.maxAttempts`. */
  consumeAttempt(limit: RateLimit, subject: string, weight?: number): Promise<void>;
  /** For frequent attempts: it runs no statement, and other processes learn of it a second later. */
  consumeBatchedAttempt(limit: RateLimit, subject: string): void;
  /** Takes back one attempt, for limits that count only failures. */
  refundAttempt(limit: RateLimit, subject: string): Promise<void>;
  /** Call it before the pool ends. */
  close(): void;
}

export class RateLimitError extends ApiError {
  readonly retryAfterMs: number;

  constructor(retryAfterMs: number) {
    const minuteCount = Math.ceil(retryAfterMs / MINUTE_MS);
    super(
      'rate_limited',
      `Too many attempts. Try again in ${minuteCount > 1 ? `${minuteCount} minutes` : 'a minute'}.`,
    );
    this.retryAfterMs = retryAfterMs;
  }
}

export function createRateLimiter(pool: Pool, { clock, logger }: { clock: Clock; logger: Logger }): RateLimiter {
  const batchedCounter = new BatchedCounter(createDatabase(pool), logger);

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
    async consumeAttempt(limit, subject, weight = 1) {
      try {
        await createCounter(limit).consume(hashSubject(subject), weight);
      } catch (error) {
        throw error instanceof RateLimiterRes ? new RateLimitError(error.msBeforeNext) : error;
      }
    },
    consumeBatchedAttempt({ name, maxAttempts, windowMinutes }, subject) {
      const key = `${name}:${hashSubject(subject)}`;
      const currentTime = clock.getCurrentTime().getTime();
      const { count, windowEnd } = batchedCounter.incrementCount(key, currentTime, windowMinutes * MINUTE_MS);
      if (count > maxAttempts) throw new RateLimitError(windowEnd - currentTime);
    },
    async refundAttempt(limit, subject) {
      await createCounter(limit).reward(hashSubject(subject));
    },
    close: () => batchedCounter.close(),
  };
}

/** Hashed, because the `key` column holds 255 characters and a subject can be a long address or a secret. */
function hashSubject(subject: string): string {
  return hash('sha256', normalizeSubject(subject), 'base64url');
}

/** One IPv6 client controls a whole /64 network, so all of its addresses share a counter. */
function normalizeSubject(subject: string): string {
  if (!subject.includes(':') || !ipaddr.IPv6.isValid(subject)) return subject;
  return ipaddr.process(subject).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}
