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

/**
 * The counters live in PostgreSQL, so a limit holds across processes. To spare most calls a
 * query, a process reserves 1% of the limit at a time.
 */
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
  const reservationSize = Math.ceil(limit.maxCalls / 100);
  const reservedCallCounts = new Map<string, number>();
  const pendingReservations = new Map<string, Promise<void>>();

  async function reserveCalls(key: string): Promise<void> {
    const { consumedPoints, msBeforeNext } = await limiter
      .consume(key, reservationSize)
      .catch((error: unknown) => {
        if (error instanceof RateLimiterRes) return error;
        throw error;
      });
    const grantedCount = reservationSize - Math.max(0, consumedPoints - limit.maxCalls);
    if (grantedCount <= 0) {
      const message = `More than ${limit.maxCalls} calls in ${limit.windowSeconds} s (${limit.name})`;
      throw new ApiError('rate_limited', message, {
        retryAfterSeconds: Math.ceil(msBeforeNext / 1000),
      });
    }
    if (!reservedCallCounts.has(key))
      setTimeout(() => reservedCallCounts.delete(key), msBeforeNext).unref();
    reservedCallCounts.set(key, grantedCount);
  }

  /** Parallel calls share one reservation, or a burst would reserve the whole limit. */
  function joinReservation(key: string): Promise<void> {
    const reservation =
      pendingReservations.get(key) ??
      reserveCalls(key).finally(() => pendingReservations.delete(key));
    pendingReservations.set(key, reservation);
    return reservation;
  }

  function takeReservedCall(key: string): boolean {
    const callCount = reservedCallCounts.get(key);
    if (callCount) reservedCallCounts.set(key, callCount - 1);
    return Boolean(callCount);
  }

  return {
    async countCall(key) {
      while (!takeReservedCall(key)) await joinReservation(key);
    },
    async refundCall(key) {
      await limiter.reward(key);
    },
  };
}
