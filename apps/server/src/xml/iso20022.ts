export const MAX_STREET_LENGTH = 70;
export const MAX_POSTAL_CODE_LENGTH = 16;

/** An identifier has at most 35 characters, one fewer than a UUID with hyphens. */
export function toPaymentIdentifier(paymentId: string): string {
  return paymentId.replaceAll('-', '');
}
