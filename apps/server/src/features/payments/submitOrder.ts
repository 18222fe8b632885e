import assert from 'node:assert';
import type { SubmissionResult } from '@bank/contract';
import { ApiError } from '../../errors/apiError';
import { hashContent } from '../../input/contentHash';
import { defineBatchedOperation } from '../../database/batchQueue';
import { runRetriedTransaction } from '../../database/retry';
import type { Dependencies } from '../../dependencies';
import type { Session } from '../../scope';
import { acceptSubmissions } from './acceptSubmissions';
import { assertValidSignature } from './guards';
import type { Submission, SubmissionInput } from './idempotency';

type SubmitDependencies = Pick<Dependencies, 'database' | 'config' | 'clock'>;

function commitSubmissions(
  dependencies: SubmitDependencies,
  submissions: Submission[],
): Promise<(SubmissionResult | ApiError)[]> {
  return runRetriedTransaction(dependencies.database, (transaction) =>
    acceptSubmissions(dependencies, transaction, submissions),
  );
}

/** Concurrent transfers share one transaction, and so one account lock and one commit. */
const commitTransfer = defineBatchedOperation(commitSubmissions, { concurrency: 2 });

export async function submitOrder(
  dependencies: SubmitDependencies,
  session: Session,
  input: SubmissionInput,
): Promise<SubmissionResult> {
  await assertValidSignature(session, input);
  const contentHash = hashContent([session.user.id, input.orderId, input.instruction, input.signedPayload]);
  const submission = { session, input, contentHash };
  // An invoice order runs alone, because it may have to wait for its business's feed.
  const [result] =
    input.instruction.kind === 'transfer'
      ? [await commitTransfer(dependencies, submission)]
      : await commitSubmissions(dependencies, [submission]);
  assert(result, `orderId ${input.orderId} has no result`);
  if (result instanceof ApiError) throw result;
  return result;
}
