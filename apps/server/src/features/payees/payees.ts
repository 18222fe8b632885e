import { MAX_PAYEES_PER_USER, type Payee } from '@bank/contract';
import { toDestination, validatePayee, type Destination, type PayeeInput } from '@bank/domain';
import type { Expression, Selectable } from 'kysely';
import { ApiError } from '../../errors/apiError';
import { aggregateRows, matchAnyParameter } from '../../database/expressions';

import { runRetriedTransaction } from '../../database/retry';
import type { Database, Schema, Transaction } from '../../database/schema';
import type { Session } from '../../scope';
import { recordAuditEvents } from '../audit/auditEvents';

const nameCollator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

function toPayee(row: Selectable<Schema['payees']>): Payee {
  return { id: row.id, ...toDestination(row), currency: row.currency, createdAt: row.createdAt.toISOString() };
}

function createPayeeNotFoundError(payeeId: string): ApiError {
  return new ApiError('PAYEE_NOT_FOUND', `payeeId ${payeeId} does not exist`);
}

function selectOwnPayees(database: Database, { businessId, user }: Session) {
  return database
    .selectFrom('payees')
    .where('businessId', '=', businessId)
    .where('userId', '=', user.id)
    .where('deletedAt', 'is', null);
}

export async function listPayees(database: Database, session: Session): Promise<Payee[]> {
  const rows = await selectOwnPayees(database, session).selectAll().execute();
  return rows.map(toPayee).sort((left, right) => nameCollator.compare(left.name, right.name));
}

const DESTINATION_COLUMNS = ['name', 'iban', 'accountNumber', 'bic', 'clearingCode', 'town', 'country'] as const;

/** An expression that reads payees, of several users if need be. `getOwnPayee` checks the owner. */
export function buildPayeeRead(database: Database, payeeIds: Expression<string[]>) {
  const query = database
    .selectFrom('payees')
    .selectAll()
    .where('id', '=', matchAnyParameter(payeeIds))
    .where('deletedAt', 'is', null);
  return aggregateRows(query, ['id', 'userId', ...DESTINATION_COLUMNS]);
}

export function getOwnPayee(
  payees: readonly (Destination & { id: string; userId: string })[],
  userId: string,
  payeeId: string,
): Destination {
  const payee = payees.find(({ id }) => id === payeeId);
  if (payee?.userId !== userId) throw createPayeeNotFoundError(payeeId);
  return toDestination(payee);
}

export async function loadOwnPayee(
  database: Database,
  userId: string,
  payeeId: string,
  { includeDeleted = false } = {},
): Promise<Destination> {
  const query = database.selectFrom('payees').selectAll().where('id', '=', payeeId);
  return getOwnPayee(await (includeDeleted ? query : query.where('deletedAt', 'is', null)).execute(), userId, payeeId);
}

export async function savePayee(
  database: Database,
  session: Session,
  { payeeId, ...input }: PayeeInput & { payeeId: string },
): Promise<Payee> {
  const { businessId, user, now } = session;
  const result = validatePayee(input);
  if (!result.ok) {
    throw new ApiError('PAYEE_INVALID', `payee is invalid: ${JSON.stringify(result.fieldErrors)}`, {
      fieldErrors: result.fieldErrors,
    });
  }
  return runRetriedTransaction(database, async (transaction) => {
    const otherPayees = await selectOwnPayees(transaction, session).select('id').where('id', '<>', payeeId).execute();
    if (otherPayees.length >= MAX_PAYEES_PER_USER)
      throw new ApiError('CONFLICT', `the user has reached the limit of ${MAX_PAYEES_PER_USER} payees`);
    const row = await transaction
      .insertInto('payees')
      .values({ ...result.value, id: payeeId, businessId, userId: user.id, createdAt: now })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(result.value)
          .where('payees.userId', '=', user.id)
          .where('payees.deletedAt', 'is', null),
      )
      .returningAll()
      .executeTakeFirst();
    if (!row) throw createPayeeNotFoundError(payeeId);
    await recordAuditEvents(transaction, [
      {
        businessId,
        subjectId: payeeId,
        type: 'payee.saved',
        userId: user.id,
        details: { ...result.value },
        occurredAt: now,
      },
    ]);
    return toPayee(row);
  });
}

/** Waits for payments that are being written for the payee, so that the caller can then look for pending payments. */
export async function markPayeeDeleted(transaction: Transaction, session: Session, payeeId: string): Promise<void> {
  const { businessId, user, now } = session;
  const payee = await selectOwnPayees(transaction, session)
    .select('id')
    .where('id', '=', payeeId)
    .forUpdate()
    .executeTakeFirst();
  if (!payee) throw createPayeeNotFoundError(payeeId);
  await transaction
    .updateTable('payees')
    .set({ deletedAt: now })
    .where('businessId', '=', businessId)
    .where('id', '=', payeeId)
    .execute();
  await recordAuditEvents(transaction, [
    { businessId, subjectId: payeeId, type: 'payee.deleted', userId: user.id, occurredAt: now },
  ]);
}
