import type { InvoiceRecord } from '@bank/contract';
import { calculateLineTotal, compareDecimals, roundDecimal, type StatedDiscountTier } from '@bank/domain';
import { createFieldError } from '../../input/batchRecords';
import { assertRecordAmount, parseMinorUnits } from '../../input/recordAmounts';
import { hashContent } from '../../input/contentHash';
import type { StoredInvoiceLine } from '../../database/tables/invoices';

function normalizeLine(line: InvoiceRecord['lines'][number], index: number, currency: string): StoredInvoiceLine {
  const { description, qty, unitPrice, baseQuantity, lineDiscount } = line;
  const field = `lines.${index}`;
  if (compareDecimals(baseQuantity, '0') <= 0)
    throw createFieldError(`${field}.baseQuantity`, baseQuantity, 'must be above 0');
  const total = line.total ?? (unitPrice && calculateLineTotal({ qty, unitPrice, baseQuantity, lineDiscount }));
  if (total === null) throw createFieldError(field, description, 'has neither unitPrice nor total');
  return {
    sku: line.sku || null,
    description,
    qty,
    unit: line.unit || null,
    unitPrice,
    baseQuantity,
    lineDiscount: parseMinorUnits(`${field}.lineDiscount`, roundDecimal(lineDiscount, currency), currency),
    total: parseMinorUnits(`${field}.total`, roundDecimal(total, currency), currency),
  };
}

/** Returns false for 0%, which states that there is no discount. */
function checkPercent(field: string, percent: string): boolean {
  if (compareDecimals(percent, '0') < 0 || compareDecimals(percent, '100') >= 0)
    throw createFieldError(field, percent, 'must be at least 0 and below 100');
  return compareDecimals(percent, '0') > 0;
}

function normalizeTiers({
  discountTiers,
  earlyPayDiscountPct,
  earlyPayUntil,
  currency,
}: InvoiceRecord): StatedDiscountTier[] {
  const tiers = discountTiers.flatMap(({ percent, until, baseAmount }, index) =>
    checkPercent(`discountTiers.${index}.percent`, percent)
      ? {
          percent,
          until,
          baseAmount:
            baseAmount === null ? null : parseMinorUnits(`discountTiers.${index}.baseAmount`, baseAmount, currency),
        }
      : [],
  );
  if (
    earlyPayDiscountPct === null ||
    !checkPercent('earlyPayDiscountPct', earlyPayDiscountPct) ||
    earlyPayUntil === null
  )
    return tiers;
  return [{ percent: earlyPayDiscountPct, until: earlyPayUntil, baseAmount: null }, ...tiers];
}

function normalizeAmounts(record: InvoiceRecord) {
  function parseField(field: 'net' | 'vat' | 'gross' | 'prepaid' | 'rounding'): number {
    return parseMinorUnits(field, record[field], record.currency);
  }
  const amounts = {
    net: parseField('net'),
    vat: parseField('vat'),
    gross: parseField('gross'),
    prepaid: parseField('prepaid'),
    rounding: parseField('rounding'),
  };
  if (record.payableAmount !== null)
    return { ...amounts, payableAmount: parseMinorUnits('payableAmount', record.payableAmount, record.currency) };
  if (amounts.net + amounts.vat !== amounts.gross) {
    throw createFieldError(
      'gross',
      record.gross,
      `is not net ${record.net} plus vat ${record.vat}; correct it or state payableAmount`,
    );
  }
  return { ...amounts, payableAmount: amounts.gross - amounts.prepaid + amounts.rounding };
}

/** Converts a record to minor units, and decides whether it is an invoice or credit. */
export function normalizeRecord(record: InvoiceRecord, businessId: string) {
  const { number, issueDate, dueDate, currency, referencedNumber, collectionMethod, paymentTermsText, statedAccounts } =
    record;
  if (record.businessId !== null && record.businessId !== businessId)
    throw createFieldError('businessId', record.businessId, 'is not the business of this API key');
  const amounts = normalizeAmounts(record);
  if (record.documentType === 'credit_note' || amounts.payableAmount < 0) {
    // A negative document that references its own number is a credit note for the invoice with that number.
    const isNegativeInvoice = record.documentType !== 'credit_note' && referencedNumber !== number;
    const values = {
      number,
      issueDate,
      currency,
      referencedNumber,
      isNegativeInvoice,
      amount: Math.abs(amounts.payableAmount),
    };
    return { documentType: 'credit_note' as const, values, contentHash: hashContent(values) };
  }

  const lines = record.lines.map((line, index) => normalizeLine(line, index, currency));
  const values = {
    ...amounts,
    number,
    issueDate,
    dueDate,
    currency,
    collectionMethod,
    discountTiers: normalizeTiers(record),
    lineDiscount: Math.max(
      0,
      lines.reduce((total, { lineDiscount }) => total + lineDiscount, 0),
    ),
    isCorrection: record.documentType === 'correction',
    supersededNumber: record.documentType === 'correction' && referencedNumber !== number ? referencedNumber : null,
  };
  assertRecordAmount('lines.lineDiscount', values.lineDiscount);
  const content = { paymentTermsText: paymentTermsText || null, statedAccounts, lines };
  return { documentType: 'invoice' as const, values, content, contentHash: hashContent([values, content]) };
}

export type NormalizedRecord = ReturnType<typeof normalizeRecord>;
