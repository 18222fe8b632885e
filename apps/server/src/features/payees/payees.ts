import { MAX_PAYEES_PER_USER, type Payee } from '@bank/contract';
import { toDestination, validatePayee, type PayeeInput } from '@bank/domain';
import type { Selectable } from 'kysely';
import { ApiError } from '../../errors/apiError';
import { matchAny } from '../../database/expressions';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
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

const selectPayeesById = definePreparedQuery(
  (database, bindParameter: BindParameter<{ payeeIds: readonly string[] }>) =>
    database
      .selectFrom('payees')
      .selectAll()
      .where('id', '=', matchAny(bindParameter('payeeIds')))
      .forKeyShare(),
);

/** Loads payees, of several users if need be, and blocks their deletion. The returned function checks the owner. */
export async function loadPayees(database: Database, payeeIds: readonly string[], { includeDeleted = false } = {}) {
  const rows = payeeIds.length === 0 ? [] : await selectPayeesById(database, { payeeIds });
  return (userId: string, payeeId: string) => {
    const row = rows.find(({ id }) => id === payeeId);
    if (row?.userId !== userId || (row.deletedAt !== null && !includeDeleted)) throw createPayeeNotFoundError(payeeId);
    return toDestination(row);
  };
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

/** Waits for submissions that are using the payee, so that the caller can then look for pending payments. */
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
