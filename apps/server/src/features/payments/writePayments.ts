import { sql, type RawBuilder } from 'kysely';
import { buildBulkInsert, buildOverwriteList, buildRecordset } from '../../database/bulkWrite';
import { matchAnyParameter } from '../../database/expressions';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database } from '../../database/schema';
import { buildJobInsert, type QueuedJob } from '../../jobs/jobs';
import { buildAuditInsert, type AuditEvent } from '../audit/auditEvents';
import { ASSERT_HOLDS_COVERED, buildHoldCreation, type Hold } from '../ledger/holds';
import type { PaymentRow } from './paymentRows';

const stateColumns = {
  status: 'text',
  amount: 'bigint',
  discount: 'bigint',
  debit: 'bigint',
  fxRate: 'numeric',
  executionDate: 'date',
  isScheduled: 'boolean',
  nextAttemptAt: 'timestamptz',
} as const;

const contentColumns = {
  ...stateColumns,
  createdAt: 'timestamptz',
  type: 'text',
  instruction: 'json',
  sourceAccountId: 'uuid',
  sourceCurrency: 'text',
  payeeId: 'uuid',
  destination: 'json',
  destinationKey: 'text',
  currency: 'text',
  invoiceCount: 'integer',
  fee: 'bigint',
  reference: 'text',
  contentHash: 'text',
  isApprovalRequired: 'boolean',
} as const;

const updatableColumns = {
  ...stateColumns,
  isDebitFinal: 'boolean',
  approvedBy: 'uuid',
  dispatchedAt: 'timestamptz',
  processorRef: 'text',
  failureCode: 'text',
  failureDetail: 'text',
  isReturned: 'boolean',
} as const;

const insertedColumns = {
  id: 'uuid',
  businessId: 'uuid',
  orderId: 'uuid',
  createdBy: 'uuid',
  ...contentColumns,
} as const;

export type NewPayment = Pick<PaymentRow, keyof typeof insertedColumns>;

/** A payment's new state with the records that commit with it. */
export interface PaymentWrite<Payment = PaymentRow> {
  payment: Payment;
  event?: AuditEvent;
  /** Holds the debit. The caller has checked the funds. */
  createsHold?: boolean;

  jobs?: QueuedJob[];
}

type WriteParameters = Record<'payments' | 'holds' | 'events' | 'jobs', string> & {
  now: Date;
  attemptIds: readonly string[];
  paymentIds: string[];
};

/** The statement is atomic by itself. It evaluates the holds last, to keep the account locks short. */
function defineWrite<Payment extends NewPayment>(
  buildPaymentStatement: (bindParameter: BindParameter<WriteParameters>) => RawBuilder<unknown>,
) {
  const runStatement = definePreparedQuery(
    (_database, bindParameter: BindParameter<WriteParameters>) => sql`
      with written as (${buildPaymentStatement(bindParameter)} returning 1),
        ${buildHoldCreation(bindParameter('holds'), bindParameter('now'))},
        events as (${buildAuditInsert(bindParameter('events'))})
      select
        assert_no_conflict(
          (select count(*) from written) = cardinality(${bindParameter('paymentIds')}::uuid[]), 'a payment changed concurrently'
        ),
        (${buildJobInsert(bindParameter('jobs'))}),
        ${ASSERT_HOLDS_COVERED}`,
  );
  return async (
    database: Database,
    now: Date,
    writes: readonly PaymentWrite<Payment>[],
    attemptIds: readonly string[] = [],
  ): Promise<void> => {
    if (writes.length === 0) return;
    const holds = writes.flatMap(({ payment: { id, businessId, sourceAccountId, debit }, createsHold }): Hold[] =>
      createsHold ? [{ paymentId: id, businessId, accountId: sourceAccountId, amount: debit ?? 0 }] : [],
    );
    await runStatement(database, {
      payments: JSON.stringify(writes.map(({ payment }) => payment)),
      holds: JSON.stringify(holds),
      events: JSON.stringify(writes.flatMap(({ event }) => event ?? [])),
      jobs: JSON.stringify(writes.flatMap(({ jobs = [] }) => jobs)),
      now,
      attemptIds,
      paymentIds: writes.map(({ payment }) => payment.id),
    });
  };
}

/** Inserts payments, or replaces the same user's drafts unless they have abandoned one of `attemptIds`. */
export const insertPayments = defineWrite<NewPayment>(
  (bindParameter) => sql`
    ${buildBulkInsert('payments', insertedColumns, bindParameter('payments'))}
    on conflict (id) do update set ${buildOverwriteList([...Object.keys(contentColumns), 'sequence'])}
    where payments.status = 'draft' and payments.created_by = excluded.created_by and payments.order_id = excluded.order_id
      and not payments.abandoned_attempt_ids && ${bindParameter('attemptIds')}`,
);

/** Saves the new state of payments that the transaction has locked. */
export const updatePayments = defineWrite<PaymentRow>((bindParameter) => {
  const assignments = Object.keys(updatableColumns).map(
    (column) => sql`${sql.ref(column)} = ${sql.raw(`input."${column}"`)}`,
  );
  return sql`
    update payments set ${sql.join(assignments)}
    from ${buildRecordset(bindParameter('payments'), { id: 'uuid', businessId: 'uuid', ...updatableColumns })}
    where payments.id = ${matchAnyParameter(bindParameter('paymentIds'))} and payments.id = input.id and business_id = input."businessId"`;
});
