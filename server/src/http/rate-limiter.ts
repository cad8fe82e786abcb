import { ApiError } from '@letterdone/core';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

export interface RateLimit {
  name: string;
  maxCalls: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one call for `key`, and throws `rate_limited` above the limit. */
  countCall(key: string): Promise<void>;
  /** Takes back the count of a call that failed through no fault of its caller. */
  refundCall(key: string): Promise<void>;
}

/** The counters live in PostgreSQL, so a limit holds across processes. */
export function createRateLimiter(pool: pg.Pool, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCalls,
    duration: limit.windowSeconds,
  });
  return {
    async countCall(key) {
      try {
        await limiter.consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const message = `More than ${limit.maxCalls} calls in ${limit.windowSeconds} s (${limit.name})`;
        throw new ApiError('rate_limited', message, {
          retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
        });
      }
    },
    async refundCall(key) {
      await limiter.reward(key);
    },
  };
}
