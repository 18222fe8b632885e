import { calculateCheckDigits } from '../checkDigits';
import { MAX_REFERENCE_LENGTH, parseSepaText } from '../payees/sepaText';

const CREDITOR_REFERENCE_BODY_LENGTH = 21;

/** Returns the invoice numbers when all of them fit, and otherwise an ISO 11649 reference derived from `paymentId`. */
export function buildRemittanceText(paymentId: string, invoiceNumbers: readonly string[]): string {
  const list = parseSepaText(invoiceNumbers.join(', '), MAX_REFERENCE_LENGTH);
  if (list.ok) return list.value;
  const body = paymentId.replaceAll('-', '').slice(-CREDITOR_REFERENCE_BODY_LENGTH).toUpperCase();
  return `RF${calculateCheckDigits('RF', body)}${body}`;
}

export function isCreditorReference(text: string): boolean {
  return /^RF\d{2}[A-Z0-9]{1,21}$/.test(text) && text.slice(2, 4) === calculateCheckDigits('RF', text.slice(4));
}
