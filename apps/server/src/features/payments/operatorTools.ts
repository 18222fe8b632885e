import { createMoney } from '@bank/domain';
import { ApiError, createNotFoundError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { CoreDependencies } from '../../dependencies';
import type { ProcessorResult } from '../../ports/paymentProcessor';
import { recordAuditEvents } from '../audit/auditEvents';
import { applyResult, isAwaitingResult } from './applyResult';
import { findPaymentScope } from './paymentRows';
import { runWithLockedPayment } from './transactions';

/** Lists the payments of all businesses that were sent before `dispatchedBefore` and have no result, oldest first. */
export async function listStuckPayments(database: Database, dispatchedBefore: Date) {
  const rows = await database
    .selectFrom('payments')
    .select(['id as paymentId', 'businessId', 'amount', 'currency', 'dispatchedAt', 'processorRef'])
    .where('nextAttemptAt', 'is not', null)
    .where('dispatchedAt', '<=', dispatchedBefore)
    .$narrowType<{ dispatchedAt: Date }>()
    .orderBy('dispatchedAt')
    .execute();
  return rows.map(({ amount, currency, ...row }) => ({ ...row, amount: createMoney(amount, currency) }));
}

export function listContradictingResults(database: Database) {
  return database.selectFrom('contradictingResults').selectAll().orderBy('receivedAt').execute();
}

/** Applies the result that the operator has confirmed with the bank to a payment that is still processing. */
export async function resolvePayment(
  { database, clock, changes }: CoreDependencies,
  input: {
    paymentId: string;
    result: Exclude<ProcessorResult, { status: 'processing' }>;
    operator: string;
    reason: string;
  },
): Promise<void> {
  const { paymentId, ...details } = input;
  const scope = await findPaymentScope(database, paymentId, clock.getNow());
  if (!scope) throw createNotFoundError('paymentId', paymentId);
  await runWithLockedPayment(database, scope, paymentId, async (context, payment) => {
    if (!isAwaitingResult(payment))
      throw new ApiError(
        'CONFLICT',
        `paymentId ${paymentId} has status ${payment.status} and is not awaiting a result`,
      );
    if ((await applyResult(context, payment, input.result)) !== 'applied') {
      throw new ApiError('BAD_REQUEST', `convertedAmount must be above 0 and in currency ${payment.sourceCurrency}`);
    }
    await recordAuditEvents(context.transaction, [
      {
        businessId: scope.businessId,
        subjectId: paymentId,
        type: 'payment.resolved_by_operator',
        details,
        occurredAt: scope.now,
      },
    ]);
  });
  changes.publishChange(scope.businessId);
}
