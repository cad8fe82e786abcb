import dayjs, { type ConfigType as DateInput } from 'dayjs';
import { getCalendars } from 'expo-localization';

/** The local day of `date` at the local hour and minute of `time`. */
export function combineDateAndTime(date: DateInput, time: DateInput): Date {
  const localTime = dayjs(time);
  return dayjs(date).startOf('day').hour(localTime.hour()).minute(localTime.minute()).toDate();
}

/** Replaces one `part` of `value` with that of `source`. A null `value` is today's midnight. */
export function replaceDatePart(
  value: Date | null,
  part: 'date' | 'time',
  source: DateInput,
): Date {
  const base = value ?? dayjs().startOf('day');
  return part === 'date' ? combineDateAndTime(source, base) : combineDateAndTime(base, source);
}

/** The local day of `date` as `YYYY-MM-DD`. */
export function toBareDate(date: DateInput): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** The IANA name of the device's time zone. */
export function getTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}
