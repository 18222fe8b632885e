import { DateTime } from 'luxon';
import { addDays, toCalendarDate } from './dates';

const FIXED_HOLIDAYS = ['01-01', '05-01', '12-25', '12-26'];
const GOOD_FRIDAY_OFFSET = -2;
const EASTER_MONDAY_OFFSET = 1;
const FRIDAY = 5;

/** Gauss's Easter formula with Lichtenberg's correction. */
function getEasterSunday(year: number): DateTime {
  const century = Math.floor(year / 100);
  const solarCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + solarCorrection - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const fullMoonOffset = (19 * metonicYear + lunarShift) % 30;
  const fullMoonDay = 21 + fullMoonOffset - Math.floor((fullMoonOffset + Math.floor(metonicYear / 11)) / 29);
  const firstSundayOfMarch = 7 - ((year + Math.floor(year / 4) + 2 - solarCorrection) % 7);
  const dayOfMarch = fullMoonDay + 7 - ((fullMoonDay - firstSundayOfMarch) % 7);
  return DateTime.utc(year, 3, 1).plus({ days: dayOfMarch - 1 });
}

/** Tests whether the TARGET payment system is open on `date`. */
export function isBusinessDay(date: string): boolean {
  const { weekday, ordinal, year } = toCalendarDate(date);
  if (weekday > FRIDAY || FIXED_HOLIDAYS.includes(date.slice(5))) return false;
  const easterOffset = ordinal - getEasterSunday(year).ordinal;
  return easterOffset !== GOOD_FRIDAY_OFFSET && easterOffset !== EASTER_MONDAY_OFFSET;
}

/** Returns the `dayCount`-th business day after `date`, or before it when `dayCount` is negative. */
export function addBusinessDays(date: string, dayCount: number): string {
  let result = date;
  for (let remainingCount = Math.abs(dayCount); remainingCount > 0;) {
    result = addDays(result, Math.sign(dayCount));
    if (isBusinessDay(result)) remainingCount -= 1;
  }
  return result;
}
