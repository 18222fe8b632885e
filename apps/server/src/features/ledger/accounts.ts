import type { Account } from '@bank/contract';
import { calculateAvailableBalance, createMoney, isCurrencyCode, parseIban, type Money } from '@bank/domain';
import type { Selectable } from 'kysely';
import { ApiError, createNotFoundError } from '../../errors/apiError';

import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database, Schema } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { recordAuditEvents } from '../audit/auditEvents';
import { postToAccount } from './postings';

const ACCOUNT_COLUMNS = ['id', 'name', 'iban', 'currency', 'booked', 'held', 'updatedAt'] as const;

function toAccount(row: Pick<Selectable<Schema['accounts']>, (typeof ACCOUNT_COLUMNS)[number]>): Account {
  const { id, name, iban, currency, booked, updatedAt } = row;
  return {
    id,
    name,
    iban,
    currency,
    available: calculateAvailableBalance(row),
    booked: createMoney(booked, currency),
    updatedAt: updatedAt.toISOString(),
  };
}

const selectAccounts = definePreparedQuery((database, bindParameter: BindParameter<{ businessId: string }>) =>
  database
    .selectFrom('accounts')
    .select(ACCOUNT_COLUMNS)
    .where('businessId', '=', bindParameter('businessId'))
    .orderBy('sequence'),
);

export async function listAccounts(database: Database, businessId: string): Promise<Account[]> {
  return (await selectAccounts(database, { businessId })).map(toAccount);
}

export async function getAccount(database: Database, businessId: string, accountId: string): Promise<Account> {
  const account = (await listAccounts(database, businessId)).find(({ id }) => id === accountId);
  if (!account) throw createNotFoundError('accountId', accountId);
  return account;
}

/** For the bank, which addresses an account by IBAN and not by business. */
export function findAccountByIban(database: Database, iban: string) {
  return database
    .selectFrom('accounts')
    .select(['id', 'businessId', 'currency'])
    .where('iban', '=', iban)
    .executeTakeFirst();
}

export async function createAccount(
  database: Database,
  scope: BusinessScope,
  input: { name: string; iban: string; currency: string; openingBalance?: Money },
): Promise<Account> {
  const { businessId, now } = scope;
  const name = input.name.trim();
  const currency = input.currency.trim().toUpperCase();
  const iban = parseIban(input.iban);
  if (name === '') throw new ApiError('BAD_REQUEST', 'name is empty');
  if (!iban.ok) throw new ApiError('BAD_REQUEST', `iban "${input.iban}" is invalid: ${iban.errorCode}`);
  if (!isCurrencyCode(currency))
    throw new ApiError('BAD_REQUEST', `currency "${input.currency}" is not an ISO 4217 code`);

  return database.transaction().execute(async (transaction) => {
    const account = await transaction
      .insertInto('accounts')
      .values({ businessId, name, iban: iban.value, currency, updatedAt: now })
      .onConflict((conflict) => conflict.column('iban').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!account) throw new ApiError('CONFLICT', `an account with iban "${input.iban}" already exists`);
    await recordAuditEvents(transaction, [
      { businessId, subjectId: account.id, type: 'account.created', occurredAt: now },
    ]);
    if (input.openingBalance) {
      await postToAccount(transaction, scope, {
        idempotencyKey: `opening:${account.id}`,
        accountId: account.id,
        movements: [{ kind: 'opening_balance', amount: input.openingBalance }],
      });
    }
    return getAccount(transaction, businessId, account.id);
  });
}
