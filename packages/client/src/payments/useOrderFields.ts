import type { Account } from '@bank/contract';
import { getLaterDate, getLatestExecutionDate } from '@bank/domain';
import * as v from 'valibot';
import { useAccounts, useDefaultAccount } from '../accounts';
import { useToday, useUserStorage } from '../session';
import type { OrderTemplate } from './order';

/** One payment form is open at a time, so all of them share a storage key. */
export const ORDER_FORM_STORAGE_KEY = 'orderForm';

/** Returns a function that erases the retained form, so that the next payment cannot inherit a used order id. */
export function useClearOrderForm(): () => void {
  const { drafts } = useUserStorage();
  return () => void drafts.removeItem(ORDER_FORM_STORAGE_KEY).catch(() => undefined);
}

/** The values that every payment form has. Null follows the default. */
export const orderValueEntries = {
  orderId: v.string(),
  sourceAccountId: v.nullable(v.string()),
  executionDate: v.nullable(v.string()),
};
type OrderValues = v.InferOutput<v.ObjectSchema<typeof orderValueEntries, undefined>>;

export interface OrderFields {
  accounts: Account[];
  sourceAccount: Account | null;
  setSourceAccountId: (sourceAccountId: string) => void;
  executionDate: string;
  minExecutionDate: string;
  maxExecutionDate: string;
  setExecutionDate: (executionDate: string) => void;
}

export function createOrderValues(template: OrderTemplate | null, createId: () => string): OrderValues {
  return {
    orderId: template?.orderId ?? createId(),
    sourceAccountId: template?.instruction.sourceAccountId ?? null,
    executionDate: template?.instruction.executionDate ?? null,
  };
}

export function useOrderFields(
  values: OrderValues,
  updateValues: (changes: Partial<OrderValues>) => void,
  currency: string | undefined,
): OrderFields {
  const today = useToday();
  const accounts = useAccounts().data ?? [];
  const defaultAccount = useDefaultAccount(currency);
  return {
    accounts,
    sourceAccount: accounts.find(({ id }) => id === values.sourceAccountId) ?? defaultAccount ?? null,
    setSourceAccountId: (sourceAccountId) => updateValues({ sourceAccountId }),
    executionDate: getLaterDate(values.executionDate ?? today, today),
    minExecutionDate: today,
    maxExecutionDate: getLatestExecutionDate(today),
    setExecutionDate: (executionDate) => updateValues({ executionDate }),
  };
}
