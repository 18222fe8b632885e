import type { SubmissionResult } from '@bank/contract';
import { ApiError } from '../../errors/apiError';
import { hashContent } from '../../input/contentHash';
import { createBatchQueue } from '../../database/batchQueue';
import { runRetriedTransaction } from '../../database/retry';
import type { Dependencies } from '../../dependencies';
import type { Session } from '../../scope';
import { acceptSubmissions, type Submission, type SubmissionInput } from './acceptSubmissions';
import { assertValidSignature } from './guards';

type SubmitDependencies = Pick<Dependencies, 'database' | 'config' | 'clock'>;

const transferQueues = new WeakMap<
  SubmitDependencies,
  (submission: Submission) => Promise<SubmissionResult | ApiError>
>();

function commitSubmissions(
  dependencies: SubmitDependencies,
  submissions: Submission[],
): Promise<(SubmissionResult | ApiError)[]> {
  return runRetriedTransaction(dependencies.database, (transaction) =>
    acceptSubmissions(dependencies, transaction, submissions),
  );
}

function createSubmissionQueue(dependencies: SubmitDependencies) {
  return createBatchQueue((submissions: Submission[]) => commitSubmissions(dependencies, submissions), {
    concurrency: 2,
    maxBatchSize: 64,
  });
}

/**
 * Concurrent transfers share one transaction, and so one account lock and one commit. An invoice order runs
 * alone, because it may have to wait for its business's feed.
 */
function getSubmissionQueue(dependencies: SubmitDependencies, { instruction }: SubmissionInput) {
  if (instruction.kind !== 'transfer') return createSubmissionQueue(dependencies);
  const queue = transferQueues.get(dependencies) ?? createSubmissionQueue(dependencies);
  transferQueues.set(dependencies, queue);
  return queue;
}

export async function submitOrder(
  dependencies: SubmitDependencies,
  session: Session,
  input: SubmissionInput,
): Promise<SubmissionResult> {
  await assertValidSignature(session, input);
  const contentHash = hashContent([session.user.id, input.orderId, input.instruction, input.signedPayload]);
  const enqueueSubmission = getSubmissionQueue(dependencies, input);
  const result = await enqueueSubmission({ session, input, contentHash });
  if (result instanceof ApiError) throw result;
  return result;
}
