import type { InvoiceDocument } from './invoiceDocument';

/** Projects `document` to the fields that a dry run prints. */
export function toStatedValues(document: InvoiceDocument) {
  const { typeCode, number, issueDate, dueDate, currency, net, vat, gross, prepaid, rounding, payable } = document;
  return {
    documentType: document.hasCreditNoteRoot || typeCode === '381' ? 'credit_note' : 'invoice',
    typeCode,
    number,
    issueDate,
    dueDate,
    currency,
    net,
    vat,
    gross,
    prepaid,
    rounding,
    payable,
    lineCount: document.lineCount,
    earlyPaymentTerms: document.discountTerms.map(({ days, percent, baseAmount, untilDate }) => ({
      days,
      percent,
      baseAmount,
      ...(untilDate !== null && { untilDate }),
    })),
  };
}
