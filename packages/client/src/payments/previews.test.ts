import { createMoney, DEFAULT_FEE_SCHEDULE } from '@bank/domain';
import { describe, expect, test } from 'vitest';
import { toOrderTemplate } from './order';
import { previewInvoicePayment } from './previewInvoicePayment';
import { previewTransfer } from './previewTransfer';

const toEuros = (minorUnits) => createMoney(minorUnits, 'EUR');
const today = '2027-01-07';
const destination = {
  name: 'Supplier',
  iban: 'DE89370400440532013000',
  accountNumber: null,
  bic: null,
  clearingCode: null,
  town: null,
  country: 'DE',
};
const common = {
  orderId: '00000000-0000-4000-8000-000000000001',
  today,
  executionDate: today,
  locale: 'de-DE',
  sourceAccount: { id: 'account', currency: 'EUR', available: toEuros(100_000) },
  pricing: { rates: [{ currency: 'USD', date: today, rate: '1.0812' }], feeSchedule: DEFAULT_FEE_SCHEDULE },
};

describe('previewInvoicePayment', () => {
  const invoice = {
    id: 'invoice',
    number: 'R-1',
    status: 'open',
    outstanding: toEuros(100_000),
    discountTiers: [{ percent: '2', until: '2027-01-08', base: toEuros(100_000) }],
    reservedByPaymentId: null,
    collectionMethod: null,
  };
  const createPreview = (changes) =>
    previewInvoicePayment({ ...common, invoices: [invoice], amountTexts: {}, supplier: destination, ...changes });

  test.each([
    ['2027-01-08', 98_000, 0],
    ['2027-01-09', 100_000, 2000],
  ])('on %s pays %i and loses %i', (executionDate, total, lostDiscount) => {
    expect(createPreview({ executionDate })).toMatchObject({
      total: toEuros(total),
      quote: { total: toEuros(total) },
      lostDiscount: toEuros(lostDiscount),
      errorCode: null,
    });
  });

  test('a part payment earns no discount and leaves the rest of the full amount open', () => {
    expect(createPreview({ amountTexts: { invoice: '400,50' } })).toMatchObject({
      quote: { total: toEuros(40_050), discount: toEuros(0) },
      lines: [{ remainder: toEuros(59_950) }],
      order: { instruction: { items: [{ invoiceId: 'invoice', amount: toEuros(40_050) }] } },
    });
  });

  test.each([
    ['980,01', 'AMOUNT_ABOVE_DUE'],
    ['0', 'AMOUNT_NOT_POSITIVE'],
    ['', 'AMOUNT_REQUIRED'],
  ])('the amount "%s" gives %s instead of a full payment', (amountText, errorCode) => {
    expect(createPreview({ amountTexts: { invoice: amountText } })).toMatchObject({ order: null, errorCode });
  });

  test.each([
    [98_000, null],
    [97_999, 'INSUFFICIENT_FUNDS'],
  ])('an available balance of %i gives %s', (minorUnits, errorCode) => {
    const sourceAccount = { ...common.sourceAccount, available: toEuros(minorUnits) };
    expect(createPreview({ sourceAccount }).errorCode).toBe(errorCode);
  });

  test('marks an invoice that can no longer be paid', () => {
    expect(createPreview({ invoices: [invoice, { ...invoice, id: 'other', status: 'queried' }] })).toMatchObject({
      quote: null,
      errorCode: 'INVOICE_QUERIED',
      lines: [{ blockCode: null }, { blockCode: 'INVOICE_QUERIED' }],
    });
  });
});

describe('previewTransfer', () => {
  const payee = { ...destination, id: 'payee', bic: 'COBADEFF', town: 'Köln' };
  const createPreview = (changes) =>
    previewTransfer({ ...common, payee, amountText: '100', currency: 'USD', reference: '', ...changes });

  test('prices a conversion', () => {
    expect(createPreview({}).quote).toMatchObject({
      payments: [{ type: 'international' }],
      fee: toEuros(537),
      totalDebit: toEuros(9786),
    });
  });

  test.each([
    [{ payee: null }, { payee: 'FIELD_REQUIRED' }],
    [{ payee: { ...payee, bic: null } }, { payee: 'PAYEE_DETAILS_MISSING' }],
    [{ amountText: '1,234' }, { amount: 'AMOUNT_TOO_MANY_DECIMALS' }],
    // 1,081.20 USD converts to exactly the available balance, which leaves nothing for the fee.
    [{ amountText: '1.081,20' }, { amount: 'INSUFFICIENT_FUNDS' }],
    [{ currency: 'AED' }, { currency: 'RATE_UNAVAILABLE' }],
    [{ reference: 'ü'.repeat(71) }, { reference: 'TEXT_TOO_LONG' }],
  ])('assigns error %# to its field', (changes, expectedErrorCodes) => {
    expect(createPreview(changes).fieldErrorCodes).toEqual(expectedErrorCodes);
  });
});

describe('toOrderTemplate', () => {
  const payment = { id: 'payment', orderId: 'payment', instruction: { executionDate: '2027-01-02' } };

  test('keeps the id of a draft and moves its past date to today', () => {
    expect(toOrderTemplate({ ...payment, status: 'draft' }, today)).toMatchObject({
      orderId: 'payment',
      instruction: { executionDate: today },
    });
  });

  test('does not reuse the id of a failed payment', () => {
    expect(toOrderTemplate({ ...payment, status: 'failed' }, today).orderId).toBeNull();
  });
});
