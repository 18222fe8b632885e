import type { PaymentTerms } from './types';

export type SigningAction = 'submit' | 'approve';

/** Returns the text that a device key signs. Positional JSON arrays make the encoding canonical and unambiguous. */
export function buildPaymentSigningPayload(action: SigningAction, payments: readonly PaymentTerms[]): string {
  const encodedPayments = payments.map(({ destination, amount, fee, ...payment }) => [
    payment.paymentId,
    payment.sourceAccountId,
    [
      destination.name,
      destination.iban,
      destination.accountNumber,
      destination.bic,
      destination.clearingCode,
      destination.town,
      destination.country,
    ],
    [amount.minorUnits, amount.currency],
    [fee.minorUnits, fee.currency],
    payment.executionDate,
    payment.reference,
    payment.allocations.map((allocation) => [
      allocation.invoiceId,
      allocation.amount.minorUnits,
      allocation.discount.minorUnits,
    ]),
  ]);
  return JSON.stringify(['payment/1', action, encodedPayments]);
}

export function buildSignInSigningPayload(deviceId: string, nonce: string): string {
  return JSON.stringify(['sign-in/1', deviceId, nonce]);
}
