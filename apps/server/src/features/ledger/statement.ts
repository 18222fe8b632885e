import { dateSchema, type AccountTransaction, type Page } from '@bank/contract';
import { createMoney, type Money } from '@bank/domain';
import { sql, type InferResult } from 'kysely';
import * as v from 'valibot';
import {
  createPage,
  decodeCursor,
  PAGE_QUERY_LIMIT,
  sequenceSchema,
  STREAM_CHUNK_SIZE,
} from '../../database/pagination';
import type { Database } from '../../database/schema';
import { getAccount } from './accounts';

export interface StatementEntry extends AccountTransaction {
  counterpartyIban: string | null;
}

/** Both dates are inclusive. */
export interface StatementPeriod {
  accountId: string;
  from: string;
  to: string;
}

function selectEntries(database: Database, businessId: string, accountId: string) {
  return database
    .selectFrom('ledgerEntries as entry')
    .innerJoin('ledgerPostings as posting', 'posting.id', 'entry.postingId')
    .select([
      'entry.id',
      'kind',
      'amount',
      'currency',
      'bookingDate',
      'bookedAt',
      'counterparty',
      'counterpartyIban',
      'reference',
      'paymentId',
    ])
    .where('entry.businessId', '=', businessId)
    .where('accountId', '=', accountId);
}

function toEntry({
  id,
  amount,
  currency,
  bookedAt,
  ...row
}: InferResult<ReturnType<typeof selectEntries>>[number]): StatementEntry {
  return { ...row, id: String(id), amount: createMoney(amount, currency), bookedAt: bookedAt.toISOString() };
}

export async function listTransactions(
  database: Database,
  businessId: string,
  accountId: string,
  cursor?: string,
): Promise<Page<AccountTransaction>> {
  await getAccount(database, businessId, accountId);
  const key = decodeCursor(cursor, v.tuple([dateSchema, sequenceSchema]));
  let query = selectEntries(database, businessId, accountId).orderBy('bookingDate', 'desc').orderBy('entry.id', 'desc');
  if (key) query = query.where(sql<boolean>`(booking_date, entry.id) < (${key[0]}, ${key[1]})`);
  return createPage(await query.limit(PAGE_QUERY_LIMIT).execute(), ({ bookingDate, id }) => [bookingDate, id], toEntry);
}

/** Read the balances and the entries in one repeatable-read transaction, so that they reconcile. */
export async function getStatementBalances(
  database: Database,
  businessId: string,
  { accountId, from, to }: StatementPeriod,
): Promise<{ opening: Money; closing: Money; entryCount: number }> {
  const { currency } = await getAccount(database, businessId, accountId);
  const { opening, closing, entryCount } = await database
    .selectFrom('ledgerEntries')
    .select([
      sql<number>`coalesce(sum(amount) filter (where booking_date < ${from}), 0)::bigint`.as('opening'),
      sql<number>`coalesce(sum(amount), 0)::bigint`.as('closing'),
      sql<number>`count(*) filter (where booking_date >= ${from})`.as('entryCount'),
    ])
    .where('businessId', '=', businessId)
    .where('accountId', '=', accountId)
    .where('bookingDate', '<=', to)
    .executeTakeFirstOrThrow();
  return { opening: createMoney(opening, currency), closing: createMoney(closing, currency), entryCount };
}

/** Yields the entries of the period, oldest first. */
export async function* streamStatementEntries(
  database: Database,
  businessId: string,
  { accountId, from, to }: StatementPeriod,
): AsyncGenerator<StatementEntry> {
  const query = selectEntries(database, businessId, accountId)
    .where('bookingDate', '>=', from)
    .where('bookingDate', '<=', to)
    .orderBy('bookingDate')
    .orderBy('entry.id');
  for await (const row of query.stream(STREAM_CHUNK_SIZE)) yield toEntry(row);
}
