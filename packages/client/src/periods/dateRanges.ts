import { toCalendarDate, toIsoDate } from '@bank/domain';

export type PeriodPreset = 'this_month' | 'last_month' | 'this_year';

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export function getPresetRange(preset: PeriodPreset, today: string): DateRange {
  const date = toCalendarDate(today).minus({ months: preset === 'last_month' ? 1 : 0 });
  const unit = preset === 'this_year' ? 'year' : 'month';
  return { from: toIsoDate(date.startOf(unit)), to: toIsoDate(date.endOf(unit)) };
}

export function limitRange({ from, to }: DateRange, maxDate: string): DateRange {
  return { from, to: to > maxDate ? maxDate : to };
}

/** Sets one end of `range`. The other end follows when the range would be reversed. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: string): DateRange {
  const result = { ...range, [bound]: date };
  return result.from <= result.to ? result : { from: date, to: date };
}
