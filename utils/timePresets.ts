import dayjs from 'dayjs';

const MORNING_HOUR = 8;
const EVENING_HOUR = 18;
const MONDAY = 1;
const SATURDAY = 6;

export interface TimePreset {
  name: 'laterToday' | 'tomorrow' | 'weekend' | 'nextWeek';
  until: string;
}

/** The future, distinct times to offer at `now`, in the device's time zone. */
export function listTimePresets(now: number): TimePreset[] {
  const current = dayjs(now).startOf('hour');
  const getMorning = (dayCount: number) =>
    current.add(dayCount, 'day').hour(MORNING_HOUR).toISOString();
  const countDaysUntil = (weekday: number) => (weekday - current.day() + 7) % 7 || 7;
  const presets: TimePreset[] = [];

  const laterHour = Math.max(current.hour() + 3, EVENING_HOUR);
  if (laterHour < 24)
    presets.push({ name: 'laterToday', until: current.hour(laterHour).toISOString() });
  presets.push({ name: 'tomorrow', until: getMorning(1) });
  if (countDaysUntil(SATURDAY) > 1 && countDaysUntil(SATURDAY) < countDaysUntil(MONDAY)) {
    presets.push({ name: 'weekend', until: getMorning(countDaysUntil(SATURDAY)) });
  }
  if (countDaysUntil(MONDAY) > 1)
    presets.push({ name: 'nextWeek', until: getMorning(countDaysUntil(MONDAY)) });
  return presets;
}
