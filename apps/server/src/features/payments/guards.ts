import {
  buildPaymentSigningPayload,
  hasSufficientFunds,
  toDecimalString,
  type Money,
  type PaymentQuote,
  type SigningAction,
} from '@bank/domain';
import { ApiError } from '../../errors/apiError';
import type { Session } from '../../scope';
import { verifyDeviceSignature } from '../auth/verifySignature';

export interface SignedInput {
  signedPayload: string;
  signature: string;
}

export async function assertValidSignature(
  { device }: Session,
  { signedPayload, signature }: SignedInput,
): Promise<void> {
  if (!device || !(await verifyDeviceSignature(device.publicKey, signedPayload, signature))) {
    throw new ApiError('INVALID_SIGNATURE', 'signature does not match signedPayload and the key of this device');
  }
}

export function assertSignedTerms(action: SigningAction, quote: PaymentQuote, { signedPayload }: SignedInput): void {
  if (buildPaymentSigningPayload(action, quote.payments) !== signedPayload) {
    throw new ApiError('TERMS_CHANGED', `signedPayload differs from the current terms for action "${action}"`);
  }
}

/** The audit details that let the signature be verified later. */
export function getSignatureEvidence(
  { device }: Session,
  { signedPayload, signature }: SignedInput,
): Record<string, unknown> {
  return { deviceId: device?.id, signedPayload, signature };
}

export function assertSufficientFunds(available: Money, debit: Money): void {
  if (!hasSufficientFunds(available, debit)) {
    throw new ApiError(
      'INSUFFICIENT_FUNDS',
      `debit ${toDecimalString(debit)} exceeds the available ${toDecimalString(available)} ${available.currency}`,
    );
  }
}
