import { MAX_INVOICES_PER_PAYMENT, type PaymentInstruction, type PaymentQuote } from '@bank/domain';
import type { QueuedJob } from '../../jobs/jobs';
import { buildPayment, buildSubmittedWrite } from './buildPayment';
import { getSignatureEvidence } from './guards';
import type { Submission } from './idempotency';
import { createPaymentEvent } from './paymentRows';
import type { NewPayment, PaymentWrite } from './writePayments';

/** Returns the part of `instruction` that the payment at `index` carries out. */
function sliceInstruction(instruction: PaymentInstruction, index: number): PaymentInstruction {
  if (instruction.kind === 'transfer') return instruction;
  const items = instruction.items.slice(index * MAX_INVOICES_PER_PAYMENT, (index + 1) * MAX_INVOICES_PER_PAYMENT);
  return { ...instruction, kind: 'invoices', items };
}

/** `approvalJobs` notify the approvers, and are null when the order needs no approval. */
export function buildSubmissionWrites(
  { session, input, contentHash }: Submission,
  quote: PaymentQuote,
  approvalJobs: QueuedJob[] | null,
): PaymentWrite<NewPayment>[] {
  const needsApproval = approvalJobs !== null;
  const userId = session.user.id;
  return quote.payments.map((terms, index) => {
    const payment = buildPayment(session, terms, {
      orderId: input.orderId,
      createdBy: userId,
      instruction: sliceInstruction(input.instruction, index),
    });
    payment.status = 'pending_approval';
    payment.contentHash = contentHash;
    payment.isApprovalRequired = needsApproval;
    payment.fxRate = quote.conversion?.rate ?? null;
    const write: PaymentWrite<NewPayment> = needsApproval
      ? { payment, jobs: index === 0 ? approvalJobs : [] }
      : buildSubmittedWrite(session, payment);
    const details = index === 0 ? getSignatureEvidence(session, input) : { orderId: input.orderId };
    write.event = createPaymentEvent(session, payment.id, needsApproval ? 'sent_for_approval' : 'submitted', {
      userId,
      details,
    });
    return write;
  });
}
