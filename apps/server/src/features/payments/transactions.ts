import { createNotFoundError } from '../../errors/apiError';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import { runRetriedTransaction, WriteConflictError } from '../../database/retry';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { lockPayables, type Payables } from '../invoices/payables';
import type { PaymentContext } from './endPayments';
import { selectOrderPayments } from './orders';
import type { PaymentRow } from './paymentRows';
import { replaceInvalidatedPayments } from './recalculatePayments';

type PaymentKey = Record<'businessId' | 'paymentId', string>;

function selectPayment(database: Database, bindParameter: BindParameter<PaymentKey>) {
  return database
    .selectFrom('payments')
    .where('id', '=', bindParameter('paymentId'))
    .where('businessId', '=', bindParameter('businessId'));
}

const selectPaymentType = definePreparedQuery((database, bindParameter: BindParameter<PaymentKey>) =>
  selectPayment(database, bindParameter).select('type'),
);
const selectPaymentForUpdate = definePreparedQuery((database, bindParameter: BindParameter<PaymentKey>) =>
  selectPayment(database, bindParameter).selectAll().forNoKeyUpdate(),
);
const selectOrderForUpdate = definePreparedQuery((database, bindParameter: BindParameter<PaymentKey>) =>
  selectOrderPayments(database, bindParameter('businessId'), bindParameter('paymentId')).forNoKeyUpdate(),
);

/** Runs a change to invoices or credit, and replaces the unsent payments that it invalidates. */
export function runWithPayables<Result>(
  database: Database,
  scope: BusinessScope,
  work: (payables: Payables) => Promise<Result>,
): Promise<Result> {
  return runRetriedTransaction(database, async (transaction) => {
    const payables = await lockPayables(transaction, scope);
    const result = await work(payables);
    await replaceInvalidatedPayments(payables);
    return result;
  });
}

function defineLockingRunner(lockRows: typeof selectPaymentForUpdate) {
  return <Result>(
    database: Database,
    scope: BusinessScope,
    paymentId: string,
    work: (context: PaymentContext, firstPayment: PaymentRow, payments: PaymentRow[]) => Promise<Result>,
  ): Promise<Result> =>
    runRetriedTransaction(database, async (transaction) => {
      const key = { businessId: scope.businessId, paymentId };
      const [unlockedPayment] = await selectPaymentType(transaction, key);
      const payables = unlockedPayment?.type === 'invoice' ? await lockPayables(transaction, scope) : null;
      const payments = await lockRows(transaction, key);
      if (!payments[0]) throw createNotFoundError('paymentId', paymentId);
      if (payments[0].type !== unlockedPayment?.type)
        throw new WriteConflictError(`the type of paymentId ${paymentId} changed before it was locked`);
      const result = await work({ transaction, scope, payables }, payments[0], payments);
      if (payables) await replaceInvalidatedPayments(payables);
      return result;
    });
}

export const runWithLockedPayment = defineLockingRunner(selectPaymentForUpdate);
export const runWithLockedOrder = defineLockingRunner(selectOrderForUpdate);
