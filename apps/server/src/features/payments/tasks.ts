import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { defineTask, enqueueJobs, type Task } from '../../jobs/jobs';
import { dispatchPayment } from './dispatchPayment';
import { dispatchJob, MIN_RETRY_DELAY_SECONDS } from './jobs';

const SWEEP_BATCH_SIZE = 1000;
const MAX_RETRY_DELAY_SECONDS = 3600;
const RETRY_DELAY_SHARE_OF_AGE = 0.1;

/**
 * Enqueues scheduled payments that have become due and payments that still lack a result. It relies on the
 * payments table alone, so it also recovers a payment whose job died with its process.
 */
async function sweepPayments({ database, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();
  const delaySeconds = sql`least(${MAX_RETRY_DELAY_SECONDS}, greatest(${MIN_RETRY_DELAY_SECONDS}, extract(epoch from ${now} - dispatched_at) * ${RETRY_DELAY_SHARE_OF_AGE}))`;
  for (let rowCount = SWEEP_BATCH_SIZE; rowCount === SWEEP_BATCH_SIZE;) {
    rowCount = await database.transaction().execute(async (transaction) => {
      const { rows } = await sql<{ paymentId: string }>`
        update payments set next_attempt_at = ${now}::timestamptz + make_interval(secs => ${delaySeconds})
        where id = any(array(
          select id from payments where next_attempt_at <= ${now}
          order by next_attempt_at limit ${SWEEP_BATCH_SIZE} for no key update skip locked
        ))
        returning id as payment_id`.execute(transaction);
      await enqueueJobs(transaction, dispatchJob, rows);
      return rows.length;
    });
  }
}

export const paymentTasks: Task[] = [
  defineTask(dispatchJob, dispatchPayment),
  { name: 'sweep_payments', schedule: '* * * * *', runTask: sweepPayments },
];
