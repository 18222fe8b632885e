import { MAX_INVOICE_LINES, type InvoiceRecordInput } from '@bank/contract';
import { isCurrencyCode, type CollectionMethod } from '@bank/domain';
import Big from 'big.js';
import { FormatError, quoteValue } from '../../../errors/formatError';
import { toDiscountTiers } from './discountTiers';
import type { DocumentLine, InvoiceDocument } from './invoiceDocument';
import { removeSkontoEntries } from './skontoEntries';

// Document type codes of UNTDID 1001, including the self-billed and factored forms.
const CREDIT_NOTE_CODES = ['81', '83', '261', '262', '296', '308', '381', '396', '420', '458', '502', '503', '532'];
const CORRECTION_CODES = ['384', '471', '472', '473'];
// Payment means codes of UNTDID 4461.
const DIRECT_DEBIT_CODES = ['49', '59'];
const CARD_CODES = ['48', '54', '55'];

const MAX_RECORD_DECIMALS = 15;

/** xs:decimal also allows ".5", "5." and any number of decimals. */
function normalizeDecimal(value: string | Big): string {
  return new Big(value).round(MAX_RECORD_DECIMALS).toFixed();
}

/** Joins texts as lines, without the indentation of the XML source. */
function joinTexts(texts: readonly (string | null)[]): string {
  const lines = [...new Set(texts)].flatMap((text) => text?.split('\n') ?? []).map((line) => line.trim());
  return lines.filter((line) => line !== '').join('\n');
}

function getDocumentType({ hasCreditNoteRoot, typeCode }: InvoiceDocument) {
  if (hasCreditNoteRoot || CREDIT_NOTE_CODES.includes(typeCode ?? '')) return 'credit_note';
  return CORRECTION_CODES.includes(typeCode ?? '') ? 'correction' : 'invoice';
}

/** Credit that names several invoices does not say how it divides, so the user applies it. */
function getReferencedNumber(document: InvoiceDocument): string | null {
  const numbers = [...new Set(document.referencedNumbers)];
  if (numbers.length <= 1) return numbers[0] ?? null;
  if (getDocumentType(document) !== 'correction' || new Big(document.payable).lt(0)) return null;
  throw new FormatError(
    `preceding invoice reference (BT-25): expected the one invoice that the correction replaces but received ${quoteValue(numbers.join(', '))}`,
  );
}

/** A method listed among others is only an offer, unless the invoice names the mandate or the card. */
function getCollectionMethod({
  paymentMeansCodes,
  hasMandate,
  hasCardNumber,
}: InvoiceDocument): CollectionMethod | null {
  function isChosen(methodCodes: string[], hasDetails: boolean): boolean {
    if (paymentMeansCodes.length === 0) return hasDetails;
    const matchCount = paymentMeansCodes.filter((code) => methodCodes.includes(code)).length;
    return matchCount === paymentMeansCodes.length || (matchCount > 0 && hasDetails);
  }
  if (isChosen(DIRECT_DEBIT_CODES, hasMandate)) return 'direct_debit';
  return isChosen(CARD_CODES, hasCardNumber) ? 'card' : null;
}

function toLineRecord(line: DocumentLine) {
  const baseQuantity = normalizeDecimal(line.baseQuantity ?? '1');
  return {
    sku: line.sku,
    description: joinTexts([line.name, line.description]),
    qty: normalizeDecimal(line.quantity ?? '1'),
    unit: line.unit,
    unitPrice: line.unitPrice && normalizeDecimal(line.unitPrice),
    // Some billing systems write 0 for a base quantity that is not set.
    baseQuantity: baseQuantity === '0' ? '1' : baseQuantity,
    lineDiscount: normalizeDecimal(line.allowances.reduce((sum, amount) => sum.plus(amount), new Big(0))),
    // A line without a total, such as a heading in the EXTENDED profile, charges nothing.
    total: normalizeDecimal(line.total ?? '0'),
  };
}

/** Maps stated values to a record of the JSON feed, which validates it and applies the business rules. */
export function toInvoiceRecord(document: InvoiceDocument): InvoiceRecordInput {
  const { currency, net, gross, lines } = document;
  if (!isCurrencyCode(currency)) {
    throw new FormatError(`currency (BT-5): expected an ISO 4217 code but received ${quoteValue(currency)}`);
  }
  if (lines.length > MAX_INVOICE_LINES) {
    throw new FormatError(`document has ${lines.length} lines; the limit is ${MAX_INVOICE_LINES}`);
  }
  return {
    documentType: getDocumentType(document),
    number: document.number,
    referencedNumber: getReferencedNumber(document),
    issueDate: document.issueDate,
    dueDate: document.dueDate,
    currency,
    net: normalizeDecimal(net),
    vat: normalizeDecimal(document.vat ?? new Big(gross).minus(net)),
    gross: normalizeDecimal(gross),
    prepaid: normalizeDecimal(document.prepaid ?? '0'),
    rounding: normalizeDecimal(document.rounding ?? '0'),
    payableAmount: normalizeDecimal(document.payable),
    discountTiers: toDiscountTiers(document),
    paymentTermsText: joinTexts(document.paymentTermsTexts.map(removeSkontoEntries)) || null,
    collectionMethod: getCollectionMethod(document),
    statedAccounts: [...new Set(document.payeeAccounts)],
    lines: lines.map(toLineRecord),
  };
}
