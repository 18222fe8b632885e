import type { DiscountType } from '@bank/domain';
import { sql } from 'kysely';
import { defineBulkInsert } from '../../database/bulkWrite';
import type { Transaction } from '../../database/schema';

export interface DiscountChange {
  /** "missed" counts in the reports only and has no record. */
  type: DiscountType | 'missed';
  invoiceId: string | null;
  /** Minor units; negative for a reversal. */
  amount: number;
  currency: string;
  earnedAt: string;
  description: string;
}

const insertDiscounts = defineBulkInsert('discounts', {
  businessId: 'uuid',
  invoiceId: 'uuid',
  type: 'text',
  amount: 'bigint',
  currency: 'text',
  earnedAt: 'date',
  description: 'text',
});

const addToDailyTotals = defineBulkInsert(
  'discountDailyTotals',
  { businessId: 'uuid', date: 'date', currency: 'text', type: 'text', amount: 'bigint' },
  sql`on conflict (business_id, date, currency, type) do update set amount = discount_daily_totals.amount + excluded.amount`,
);

export async function recordDiscounts(
  transaction: Transaction,
  businessId: string,
  changes: readonly DiscountChange[],
): Promise<void> {
  const totals = new Map<string, Parameters<typeof addToDailyTotals>[1][number]>();
  for (const { type, amount, currency, earnedAt } of changes) {
    const key = `${earnedAt} ${currency} ${type}`;
    totals.set(key, { businessId, date: earnedAt, currency, type, amount: amount + (totals.get(key)?.amount ?? 0) });
  }
  await insertDiscounts(
    transaction,
    changes.flatMap(({ type, ...change }) => (type === 'missed' ? [] : { ...change, type, businessId })),
  );
  await addToDailyTotals(transaction, [...totals.values()]);
}
