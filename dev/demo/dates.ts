import dayjs from 'dayjs';

/** Dates relative to the time of seeding, in the local time zone. `dayOffset` 0 is that day. */
export interface DemoDates {
  getMinutesAgo: (minuteCount: number) => Date;
  /** `time` is HH:mm. */
  getDate: (dayOffset: number, time: string) => Date;
  /** The default `template` gives "Friday 8 January". */
  formatDay: (dayOffset: number, template?: string) => string;
}

export function createDemoDates(seededAt: Date): DemoDates {
  const formatDay = (dayOffset: number, template = 'dddd D MMMM') =>
    dayjs(seededAt).add(dayOffset, 'day').format(template);
  return {
    formatDay,
    getMinutesAgo: (minuteCount) => dayjs(seededAt).subtract(minuteCount, 'minute').toDate(),
    getDate: (dayOffset, time) => new Date(`${formatDay(dayOffset, 'YYYY-MM-DD')}T${time}`),
  };
}
