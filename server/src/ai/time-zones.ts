import { ApiError } from '@letterdone/core';

function createFormatter(timeZone: string, options: Intl.DateTimeFormatOptions) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch {
    throw new ApiError('invalid_request', 'timeZone: not an IANA time zone', { field: 'timeZone' });
  }
}

function formatParts(instant: Date, timeZone: string, options: Intl.DateTimeFormatOptions) {
  const parts = createFormatter(timeZone, options).formatToParts(instant);
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
}

/** Such as "Friday, 2025-03-07". */
export function formatLocalDay(instant: Date, timeZone = 'UTC'): string {
  const { weekday, year, month, day } = formatParts(instant, timeZone, {
    weekday: 'long',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return `${weekday}, ${year}-${month}-${day}`;
}

/** `localTime` is ISO 8601 without an offset. */
export function convertLocalTime(localTime: string, timeZone = 'UTC'): Date {
  const applyOffsetAt = (instant: Date) => {
    const { timeZoneName = '' } = formatParts(instant, timeZone, { timeZoneName: 'longOffset' });
    return new Date(localTime + (timeZoneName.replace('GMT', '').slice(0, '+00:00'.length) || 'Z'));
  };
  // The second pass corrects a first guess that fell on the other side of a clock change.
  return applyOffsetAt(applyOffsetAt(new Date(`${localTime}Z`)));
}
