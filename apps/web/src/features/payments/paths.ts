import type { PaymentInstruction } from '@bank/domain';

/** Returns the path of the form that reopens a draft, or starts a payment again. */
export function getFormPath(paymentId: string, { kind }: PaymentInstruction): string {
  return `/pay/${kind}?templateId=${paymentId}`;
}
