import { DateTime, IANAZone } from 'luxon';

// Dates are ISO 8601 strings (YYYY-MM-DD), which compare correctly with < and >.

const ISO_DATE_FORMAT = 'yyyy-MM-dd';
const MIN_DAYS_PER_MONTH = 28;
const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns `date` as midnight UTC, for calendar arithmetic and formatting that no device time zone can shift. */
export function toCalendarDate(date: string): DateTime {
  return DateTime.utc(Number(date.slice(0, 4)), Number(date.slice(5, 7)), Number(date.slice(8, 10)));
}

export function toIsoDate(dateTime: DateTime): string {
  return dateTime.toFormat(ISO_DATE_FORMAT, { locale: 'en-US', numberingSystem: 'latn' });
}

/** Accepts existing dates in the years 1900 to 2999. */
export function isIsoDate(text: string): boolean {
  const hasIsoForm = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text);
  return hasIsoForm && (Number(text.slice(8)) <= MIN_DAYS_PER_MONTH || toCalendarDate(text).isValid);
}

export function isTimeZone(name: string): boolean {
  return IANAZone.isValidZone(name);
}

// Zone conversion goes through Intl and is slow; its result is constant within a minute.
const lastDateByTimeZone = new Map<string, { minute: number; date: string }>();

/** Returns the date of the instant `now` in `timeZone`. */
export function getToday(now: Date, timeZone: string): string {
  const minute = Math.floor(now.getTime() / MILLISECONDS_PER_MINUTE);
  const cached = lastDateByTimeZone.get(timeZone);
  if (cached?.minute === minute) return cached.date;
  const date = toIsoDate(DateTime.fromJSDate(now, { zone: timeZone }));
  lastDateByTimeZone.set(timeZone, { minute, date });
  return date;
}

export function addDays(date: string, dayCount: number): string {
  return toIsoDate(toCalendarDate(date).plus({ days: dayCount }));
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return toCalendarDate(endDate).diff(toCalendarDate(startDate)).as('days');
}

export function compareDates(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function getLaterDate(left: string, right: string): string {
  return left > right ? left : right;
}

/** Returns the instant at which the clock in `timeZone` shows `hour` on `date`. */
export function toInstant(date: string, timeZone: string, hour = 0): Date {
  return DateTime.fromISO(date, { zone: timeZone }).set({ hour }).toJSDate();
}
