import type { PaymentEventType } from '@bank/contract';
import { ACTIVE_PAYMENT_STATUSES, createMoney, type Allocation, type PaymentTerms } from '@bank/domain';
import type { Selectable } from 'kysely';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database, Schema } from '../../database/schema';
import { createScope, type BusinessScope } from '../../scope';
import type { AuditEvent } from '../audit/auditEvents';

export type PaymentRow = Selectable<Schema['payments']>;

export const PAYMENT_EVENT_PREFIX = 'payment.';

export function isCancellable({ status, dispatchedAt }: PaymentRow): boolean {
  return ACTIVE_PAYMENT_STATUSES.includes(status) && dispatchedAt === null;
}

export function toPaymentTerms(row: PaymentRow, allocations: Allocation[] = []): PaymentTerms {
  const { type, sourceAccountId, destination, executionDate, reference } = row;
  return {
    paymentId: row.id,
    type,
    sourceAccountId,
    destination,
    amount: createMoney(row.amount, row.currency),
    fee: createMoney(row.fee, row.sourceCurrency),
    debit: createMoney(row.debit ?? 0, row.sourceCurrency),
    executionDate,
    reference,
    allocations,
  };
}

/** `details.note` appears in the payment's history. */
export function createPaymentEvent(
  { businessId, now }: BusinessScope,
  paymentId: string,
  type: PaymentEventType,
  { userId, details }: Pick<AuditEvent, 'userId' | 'details'> = {},
): AuditEvent {
  return { businessId, subjectId: paymentId, type: PAYMENT_EVENT_PREFIX + type, userId, details, occurredAt: now };
}

const selectOwner = definePreparedQuery((database, bindParameter: BindParameter<{ paymentId: string }>) =>
  database
    .selectFrom('payments')
    .innerJoin('businesses', 'businesses.id', 'businessId')
    .select(['businesses.id', 'timeZone'])
    .where('payments.id', '=', bindParameter('paymentId')),
);

/** For the bank, jobs and the operator, which know a payment by its id alone. */
export async function findPaymentScope(
  database: Database,
  paymentId: string,
  now: Date,
): Promise<BusinessScope | null> {
  const [business] = await selectOwner(database, { paymentId });
  return business ? createScope(business, now) : null;
}
