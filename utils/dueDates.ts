import { isBareDate } from '@letterdone/core';
import dayjs, { type ConfigType as DateInput } from 'dayjs';
import { combineDateAndTime, toBareDate } from './dateParts';
import { formatDateTime, formatRelativeDay } from './dates';

export const DUE_PRESETS = ['today', 'tomorrow', 'nextWeek'] as const;
export type DuePreset = (typeof DUE_PRESETS)[number];

const BARE_DATE_REMINDER_HOUR = 9;

/** The bare date of `preset`. Next week is the coming Monday, or the one after it on a Sunday. */
export function getPresetDate(preset: DuePreset, now: DateInput): string {
  const today = dayjs(now);
  const dayOffsets = { today: 0, tomorrow: 1, nextWeek: 8 - today.day() };
  return toBareDate(today.add(dayOffsets[preset], 'day'));
}

/** Moves `dueAt` to the day of `date`, and keeps its time if it has one. */
export function replaceDueDay(dueAt: string | null, date: DateInput): string {
  if (!dueAt || isBareDate(dueAt)) return toBareDate(date);
  return combineDateAndTime(date, dueAt).toISOString();
}

export function getReminderTime(dueAt: string): number {
  return isBareDate(dueAt)
    ? dayjs(dueAt).hour(BARE_DATE_REMINDER_HOUR).valueOf()
    : Date.parse(dueAt);
}

export function formatDueDate(dueAt: string, now?: DateInput): string {
  return isBareDate(dueAt) ? formatRelativeDay(dueAt, now) : formatDateTime(dueAt, now);
}
