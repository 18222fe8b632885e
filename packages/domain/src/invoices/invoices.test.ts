import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMoney } from '../money/money';
import { reconcileInvoice } from './balance';
import { applyDiscount, calculateAmountDue, findDiscountDeadline } from './discounts';
import { calculateLineTotal } from './lines';
import { findSelectionError } from './selection';
import { deriveInvoiceStatus } from './status';

function createEuros(minorUnits) {
  return createMoney(minorUnits, 'EUR');
}

test.each([
  [100_000, '2', 98_000, 2000],
  [172_505, '10', 155_255, 17_250],
  [13_225, '2', 12_961, 264],
  [4 * 476, '1', 1885, 19],
])('%i cents at %s%% pays %i with a discount of %i', (minorUnits, percent, expectedDue, expectedDiscount) => {
  const base = createEuros(minorUnits);
  const invoice = { outstanding: base, discountTiers: [{ percent, until: '2027-01-08', base }] };
  expect(calculateAmountDue(invoice, '2027-01-08')).toMatchObject({
    amountDue: createEuros(expectedDue),
    discount: createEuros(expectedDiscount),
  });
  expect(calculateAmountDue(invoice, '2027-01-09').amountDue).toEqual(base);
});

test('applyDiscount equals half-up integer arithmetic', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e13 }), fc.integer({ min: 0, max: 10_000 }), (minorUnits, basisPoints) => {
      const expected = Number((BigInt(minorUnits) * BigInt(10_000 - basisPoints) + 5000n) / 10_000n);
      expect(applyDiscount(createEuros(minorUnits), (basisPoints / 100).toFixed(2)).minorUnits).toBe(expected);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the best valid tier applies, and only the step to the next tier is at risk', () => {
  const base = createEuros(100_000);
  const invoice = {
    outstanding: base,
    discountTiers: [
      { percent: '1', until: '2027-01-20', base },
      { percent: '3', until: '2027-01-10', base },
    ],
  };
  expect(calculateAmountDue(invoice, '2027-01-10').discount).toEqual(createEuros(3000));
  expect(findDiscountDeadline(invoice, '2027-01-07')).toEqual({ until: '2027-01-10', amount: createEuros(2000) });
  expect(calculateAmountDue({ ...invoice, outstanding: createEuros(500) }, '2027-01-10').discount).toEqual(
    createEuros(500),
  );
});

test('a line total allows for the base quantity', () => {
  expect(calculateLineTotal({ qty: '50', unitPrice: '2.00', baseQuantity: '100', lineDiscount: '0' })).toBe('1');
});

test.each([
  [true, 100, '2027-01-06', 'queried'],
  [false, 100, '2027-01-06', 'paid'],
  [false, 1, '2027-01-06', 'part_paid'],
  [false, 0, '2027-01-06', 'overdue'],
  [false, 0, '2027-01-07', 'open'],
])('hasOpenQuery %s, %i of 100 paid and due %s is %s', (hasOpenQuery, paidMinorUnits, dueDate, expected) => {
  expect(
    deriveInvoiceStatus(
      { hasOpenQuery, dueDate, paidAmount: createEuros(paidMinorUnits), payableAmount: createEuros(100) },
      '2027-01-07',
    ),
  ).toBe(expected);
});

test('a selection has one currency, at most 50 invoices and none that is blocked', () => {
  const invoice = { status: 'open', outstanding: createEuros(1), reservedByPaymentId: null, collectionMethod: null };
  expect(findSelectionError(Array(50).fill(invoice))).toBeNull();
  expect(findSelectionError(Array(51).fill(invoice))).toBe('TOO_MANY_INVOICES');
  expect(findSelectionError([invoice, { ...invoice, outstanding: createMoney(1, 'USD') }])).toBe('MIXED_CURRENCIES');
  expect(findSelectionError([{ ...invoice, status: 'queried' }])).toBe('INVOICE_QUERIED');
  expect(findSelectionError([{ ...invoice, reservedByPaymentId: 'payment' }])).toBe('INVOICE_RESERVED');
});

test('reconciliation accounts for every cent and is stable', () => {
  const part = fc.oneof(fc.constant(0), fc.nat(1200));
  const parts = fc.record({
    paidCash: part,
    paidElsewhere: part,
    appliedCredit: part,
    creditNoteTotal: part,
    paidDiscount: fc.constantFrom(0, 100),
  });
  const terms = {
    currency: 'EUR',
    payableAmount: 1000,
    collectionMethod: null,
    isVoided: false,
    supersededBy: null,
    discountTiers: [{ percent: '10', until: '2027-01-08', baseAmount: null }],
  };
  fc.assert(
    fc.property(parts, (paid) => {
      const result = reconcileInvoice({ ...terms, ...paid }, '2027-01-07');
      const received = paid.paidCash + paid.paidElsewhere + paid.appliedCredit + paid.creditNoteTotal;
      expect(received + result.paidDiscount + result.outstanding - result.excess).toBe(1000);
      expect(result.outstanding * result.excess).toBe(0);
      expect(reconcileInvoice({ ...terms, ...paid, paidDiscount: result.paidDiscount }, '2027-02-01')).toEqual(result);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
