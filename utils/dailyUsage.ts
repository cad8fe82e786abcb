import type { UsageEntry } from '@letterdone/core';
import dayjs from 'dayjs';
import { toBareDate } from './dateParts';

export const USAGE_DAY_COUNT = 14;

/** The credits charged on each of the last USAGE_DAY_COUNT local days, oldest first. */
export function sumDailyUsage(entries: UsageEntry[], now: number) {
  const days = Array.from({ length: USAGE_DAY_COUNT }, (_, index) => ({
    date: toBareDate(dayjs(now).subtract(USAGE_DAY_COUNT - 1 - index, 'day')),
    credits: 0,
  }));
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  for (const entry of entries) {
    const day = daysByDate.get(toBareDate(entry.at));
    if (day && entry.status === 'charged') day.credits += entry.credits;
  }
  return days;
}
