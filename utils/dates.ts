import dayjs, { type ConfigType as DateInput } from 'dayjs';
import { getCalendars, getLocales } from 'expo-localization';
import { i18n } from '../locales';

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type FormatName = keyof typeof FORMAT_OPTIONS;

// Constructing a formatter is too slow to repeat for each row of a list.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getClockOptions(): Intl.DateTimeFormatOptions {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return {};
  return uses24hourClock ? { hourCycle: 'h23', hour: '2-digit' } : { hourCycle: 'h12' };
}

/** Uses the device's variant of the app's language, such as en-GB, and its 24-hour setting. */
function createFormatter(formatName: FormatName): Intl.DateTimeFormat {
  const deviceLocale = getLocales().find(({ languageCode }) => languageCode === i18n.language);
  return new Intl.DateTimeFormat(deviceLocale?.languageTag ?? i18n.language, {
    ...FORMAT_OPTIONS[formatName],
    ...(formatName === 'time' && getClockOptions()),
  });
}

function applyFormat(formatName: FormatName, date: DateInput): string {
  // A formatter keeps the time zone that it was created in.
  const cacheKey = `${i18n.language}:${formatName}:${new Date().getTimezoneOffset()}`;
  const formatter = formatters.get(cacheKey) ?? createFormatter(formatName);
  formatters.set(cacheKey, formatter);
  // dayjs reads a bare date as local midnight, whereas Date reads it as UTC.
  return formatter.format(dayjs(date).toDate());
}

/** Calendar days from `now` to `date`: 0 for today, -1 for yesterday. */
export function getDayOffset(date: DateInput, now: DateInput = Date.now()): number {
  return Math.round(dayjs(date).startOf('day').diff(dayjs(now).startOf('day'), 'day', true));
}

/** "09:41" */
export function formatTime(date: DateInput): string {
  return applyFormat('time', date);
}

/** "Fri 8 Jan", or "8 Jan 2025" in another year. */
export function formatDate(date: DateInput, now: DateInput = Date.now()): string {
  return applyFormat(dayjs(date).isSame(now, 'year') ? 'weekdayDayMonth' : 'dayMonthYear', date);
}

/** "8 Jan 2027" */
export function formatFullDate(date: DateInput): string {
  return applyFormat('dayMonthYear', date);
}

/** The shortest form for a past time: "09:41", "Wed", "8 Jan" or "8 Jan 2025". */
export function formatListDate(date: DateInput, now: DateInput = Date.now()): string {
  const dayOffset = getDayOffset(date, now);
  if (dayOffset === 0) return formatTime(date);
  if (dayOffset < 0 && dayOffset > -7) return applyFormat('weekday', date);
  return applyFormat(dayjs(date).isSame(now, 'year') ? 'dayMonth' : 'dayMonthYear', date);
}

/** "Yesterday", "Today", "Tomorrow", "Mon" within the coming week, and otherwise the date. */
export function formatRelativeDay(date: DateInput, now: DateInput = Date.now()): string {
  const dayOffset = getDayOffset(date, now);
  if (dayOffset === -1) return i18n.t('yesterday');
  if (dayOffset === 0) return i18n.t('today');
  if (dayOffset === 1) return i18n.t('tomorrow');
  if (dayOffset > 1 && dayOffset < 7) return applyFormat('weekday', date);
  return formatDate(date, now);
}

/** "Today, 09:41" or "Fri 8 Jan, 09:41". */
export function formatDateTime(date: DateInput, now: DateInput = Date.now()): string {
  return i18n.t('dayAndTime', { day: formatRelativeDay(date, now), time: formatTime(date) });
}
