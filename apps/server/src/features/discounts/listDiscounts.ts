import { dateSchema, type DateRange, type Discount, type Page } from '@bank/contract';
import { createMoney } from '@bank/domain';
import { sql, type Selectable } from 'kysely';
import * as v from 'valibot';
import {
  createPage,
  decodeCursor,
  PAGE_QUERY_LIMIT,
  sequenceSchema,
  STREAM_CHUNK_SIZE,
} from '../../database/pagination';
import type { Database, Schema } from '../../database/schema';

function selectDiscounts(database: Database, businessId: string, { from, to }: DateRange) {
  return database
    .selectFrom('discounts')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('earnedAt', '>=', from)
    .where('earnedAt', '<=', to);
}

function toDiscount({
  id,
  type,
  amount,
  currency,
  earnedAt,
  invoiceId,
  description,
}: Selectable<Schema['discounts']>): Discount {
  return { id: String(id), type, amount: createMoney(amount, currency), earnedAt, invoiceId, description };
}

export async function listDiscounts(
  database: Database,
  businessId: string,
  input: DateRange & { currency?: string; cursor?: string },
): Promise<Page<Discount>> {
  const key = decodeCursor(input.cursor, v.tuple([dateSchema, sequenceSchema]));
  let query = selectDiscounts(database, businessId, input).orderBy('earnedAt', 'desc').orderBy('id', 'desc');
  if (input.currency) query = query.where('currency', '=', input.currency);
  if (key) query = query.where(sql<boolean>`(earned_at, id) < (${key[0]}, ${key[1]})`);
  return createPage(await query.limit(PAGE_QUERY_LIMIT).execute(), ({ earnedAt, id }) => [earnedAt, id], toDiscount);
}

/** Yields the records earned in `range`, oldest first. */
export async function* streamDiscounts(
  database: Database,
  businessId: string,
  range: DateRange,
): AsyncGenerator<Discount> {
  const query = selectDiscounts(database, businessId, range).orderBy('earnedAt').orderBy('id');
  for await (const row of query.stream(STREAM_CHUNK_SIZE)) yield toDiscount(row);
}

export function listMonthlyTotals(database: Database, businessId: string, { from, to }: DateRange) {
  return database
    .selectFrom('discountDailyTotals')
    .select([
      sql<string>`to_char(date, 'YYYY-MM')`.as('month'),
      'currency',
      'type',
      sql<number>`sum(amount)::bigint`.as('amount'),
    ])
    .where('businessId', '=', businessId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .groupBy(['month', 'currency', 'type'])
    .execute();
}
