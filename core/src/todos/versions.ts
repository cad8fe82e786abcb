import type { Todo } from './schemas';

export const TODO_PURGE_DELAY_MS = 30 * 24 * 60 * 60_000;
const MAX_CLOCK_SKEW_MS = 60_000;
const MAX_CLAMPED_TIME_COUNT = 100;

/** What last-write-wins compares. Times are epoch milliseconds. */
export interface TodoVersion {
  updatedAt: number;
  /** The future `updatedAt` values that counted as now, which identify a repeat of such a write. */
  clampedTimes: number[];
}

/**
 * Decides whether a write at `claimedTime` replaces the stored to-do. The caller stores the
 * returned version either way, so that the repeat of a clamped write that lost also loses.
 */
export function resolveTodoWrite(
  stored: TodoVersion | undefined,
  claimedTime: number,
  now: number,
): { isAccepted: boolean; version: TodoVersion } {
  if (stored?.clampedTimes.includes(claimedTime)) return { isAccepted: false, version: stored };

  let updatedAt = claimedTime;
  let clampedTimes = stored?.clampedTimes ?? [];
  if (claimedTime > now + MAX_CLOCK_SKEW_MS) {
    updatedAt = now;
    clampedTimes = [...clampedTimes, claimedTime].slice(-MAX_CLAMPED_TIME_COUNT);
  }
  if (stored && updatedAt <= stored.updatedAt) {
    return { isAccepted: false, version: { updatedAt: stored.updatedAt, clampedTimes } };
  }
  return { isAccepted: true, version: { updatedAt, clampedTimes } };
}

/** The `updatedAt` of an edit: `now`, but always later than the version that it replaces. */
export function getNextUpdatedAt(previousUpdatedAt: string, now: number): string {
  return new Date(Math.max(now, Date.parse(previousUpdatedAt) + 1)).toISOString();
}

/** The API's form of a purged to-do, of which only the id remains. It wins against every write. */
export function createPurgedTodo(id: string, userId: string, now: Date): Todo {
  return {
    id,
    userId,
    title: '',
    notes: null,
    dueAt: null,
    priority: 'none',
    done: false,
    doneAt: null,
    source: 'manual',
    link: null,
    waiting: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deleted: true,
  };
}
