import { addDays } from '../calendar/dates';

const MAX_SCHEDULE_DAYS = 365;

export type ExecutionDateErrorCode = 'DATE_IN_PAST' | 'DATE_TOO_FAR';

export function getLatestExecutionDate(today: string): string {
  return addDays(today, MAX_SCHEDULE_DAYS);
}

export function isPaymentDue(executionDate: string, today: string): boolean {
  return executionDate <= today;
}

export function findExecutionDateError(executionDate: string, today: string): ExecutionDateErrorCode | null {
  if (executionDate === today) return null;
  if (executionDate < today) return 'DATE_IN_PAST';
  return executionDate > getLatestExecutionDate(today) ? 'DATE_TOO_FAR' : null;
}
