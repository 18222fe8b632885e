import assert from 'node:assert';
import type { SubmissionResult } from '@bank/contract';
import { ApiError } from '../../errors/apiError';
import { hashContent } from '../../input/contentHash';
import { defineBatchedOperation } from '../../database/batchQueue';
import { retryOnConflict, runRetriedTransaction } from '../../database/retry';
import type { Dependencies } from '../../dependencies';
import type { Session } from '../../scope';
import { lockPayables } from '../invoices/payables';
import { acceptSubmissions } from './acceptSubmissions';
import { assertValidSignature } from './guards';
import type { Submission, SubmissionInput } from './idempotency';

type SubmitDependencies = Pick<Dependencies, 'database' | 'config' | 'clock'>;

/** Concurrent transfers share one read and one write, and so one account lock and one commit. */
const commitTransfer = defineBatchedOperation(
  (dependencies: SubmitDependencies, submissions: Submission[]) =>
    retryOnConflict(() => acceptSubmissions(dependencies, submissions)),
  { concurrency: 2 },
);

/** An invoice order runs alone, because it may have to wait for its business's feed. */
async function commitInvoiceOrder(
  dependencies: SubmitDependencies,
  submission: Submission,
): Promise<SubmissionResult | ApiError> {
  const [result] = await runRetriedTransaction(dependencies.database, async (transaction) =>
    acceptSubmissions(dependencies, [submission], await lockPayables(transaction, submission.session)),
  );
  assert(result, `orderId ${submission.input.orderId} has no result`);
  return result;
}

export async function submitOrder(
  dependencies: SubmitDependencies,
  session: Session,
  input: SubmissionInput,
): Promise<SubmissionResult> {
  await assertValidSignature(session, input);
  const contentHash = hashContent([session.user.id, input.orderId, input.instruction, input.signedPayload]);
  const commitOrder = input.instruction.kind === 'transfer' ? commitTransfer : commitInvoiceOrder;
  const result = await commitOrder(dependencies, { session, input, contentHash });
  if (result instanceof ApiError) throw result;
  return result;
}
