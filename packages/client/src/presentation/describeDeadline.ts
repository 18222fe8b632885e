import { countDaysBetween } from '@bank/domain';
import type { Presentation } from './presentation';

const DAYS_PER_WEEK = 7;

/** Returns "ends today", "ends tomorrow", "ends Friday" or "ends 15 Jan". */
export function describeDeadline({ t, format, today }: Presentation, until: string): string {
  const dayCount = countDaysBetween(today, until);
  if (dayCount === 0) return t('discounts.deadline.today');
  if (dayCount === 1) return t('discounts.deadline.tomorrow');
  return dayCount < DAYS_PER_WEEK
    ? t('discounts.deadline.weekday', { weekday: format.formatWeekday(until) })
    : t('discounts.deadline.date', { date: format.formatDayMonth(until) });
}
