import { afterEach, expect, test, vi } from 'vitest';
import {
  createEuros,
  createInvoiceDetail,
  createInvoiceLine,
  createPresentation,
  createTier,
  TODAY,
} from '../../../../test/factories/invoiceViews';
import { describeInvoice } from './describeInvoice';
import { describeInvoiceLine } from './describeInvoiceLine';
import { describeInvoiceRow } from './describeInvoiceRow';

const presentation = await createPresentation();
const createRow = (overrides) => describeInvoiceRow(presentation, createInvoiceDetail('A', overrides));
const createView = (overrides) => describeInvoice(presentation, createInvoiceDetail('A', overrides));
const formatItems = (items) => items.map(({ label, value }) => `${label} ${value}`);

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['America/Sao_Paulo', 180],
  ['Pacific/Kiritimati', -840],
])('regression: a due date is not parsed as an instant in %s', async (timeZone, expectedOffset) => {
  vi.stubEnv('TZ', timeZone);
  expect(new Date('2025-11-20').getTimezoneOffset()).toBe(expectedOffset);
  const zonedPresentation = await createPresentation();
  const invoice = createInvoiceDetail('A', { dueDate: '2025-11-20' });
  expect(describeInvoiceRow(zonedPresentation, invoice).dateLabel).toBe('Due 20 Nov 2025');
  expect(formatItems(describeInvoice(zonedPresentation, invoice).generalItems)).toContain('Due date 20 November 2025');
});

test.each([
  [TODAY, { label: '€20.00 discount ends today', tone: 'warning' }],
  ['2025-11-12', { label: '€20.00 discount ends tomorrow', tone: 'warning' }],
  ['2025-11-14', { label: '€20.00 discount ends Friday', tone: 'warning' }],
  ['2025-11-18', { label: '€20.00 discount ends 18 Nov', tone: 'positive' }],
  ['2025-11-10', null],
])('a row describes a discount that lasts until %s', (until, expected) => {
  expect(createRow({ discountTiers: [createTier('2', until)] }).discount).toEqual(expected);
});

test('a row with two tiers shows the whole discount and when it falls', () => {
  const discountTiers = [createTier('3', '2025-11-14'), createTier('2', '2025-11-19')];
  expect(createRow({ discountTiers }).discount.label).toBe('€10.00 of the €30.00 discount ends Friday');
});

test.each([
  [
    { status: 'part_paid', dueDate: '2025-11-10' },
    { label: 'Part paid', tone: 'danger' },
  ],
  [
    { status: 'overdue', reservedByPaymentId: 'payment' },
    { label: 'Payment in progress', tone: 'neutral' },
  ],
  [
    { status: 'paid', collectionMethod: 'direct_debit' },
    { label: 'Direct debit', tone: 'neutral' },
  ],
])('a row with %j has its own status', (overrides, expected) => {
  expect(createRow(overrides).status).toEqual(expected);
});

test('the amounts add up from gross through prepayment, rounding and each paid part', () => {
  const view = createView({
    status: 'part_paid',
    prepaid: createEuros(10_000),
    rounding: createEuros(-1),
    payableAmount: createEuros(89_999),
    paidAmount: createEuros(60_000),
    paidParts: {
      cash: createEuros(30_000),
      discount: createEuros(0),
      credit: createEuros(20_000),
      elsewhere: createEuros(10_000),
    },
    outstanding: createEuros(29_999),
  });
  expect(formatItems(view.amountItems)).toEqual([
    'Net €840.34',
    'VAT €159.66',
    'Gross €1,000.00',
    'Prepayment -€100.00',
    'Rounding -€0.01',
    'Amount payable €899.99',
    'Paid by transfer -€300.00',
    'Credit applied -€200.00',
    'Paid another way -€100.00',
    'Outstanding €299.99',
  ]);
});

test('the headline deducts the best tier that is still valid', () => {
  const view = createView({ discountTiers: [createTier('3', '2025-11-10'), createTier('2', '2025-11-14', 50_000)] });
  expect(view.headline).toEqual({ label: 'If paid today', amount: createEuros(99_000) });
  expect(view.tierItems).toEqual([
    { label: '3% discount until 10 Nov 2025', value: '€30.00', tone: 'neutral', note: 'Ended' },
    { label: '2% discount until 14 Nov 2025', value: '€10.00', tone: 'positive', note: 'On €500.00' },
  ]);
});

test.each([
  [{ withdrawal: 'voided' }, 'Voided', undefined],
  [{ withdrawal: 'superseded', supersededBy: { id: 'correction', number: 'B' } }, 'Replaced', '/invoices/correction'],
])('an invoice with %j is neither payable nor shown as paid', (overrides, expectedLabel, expectedPath) => {
  const view = createView({ status: 'paid', outstanding: createEuros(0), ...overrides });
  expect(view).toMatchObject({ status: { label: expectedLabel }, isUnpaid: false, canQuery: false });
  expect(view.notices.map(({ link }) => link?.path)).toEqual([expectedPath]);
});

test('an unknown account and an assumed due date are flagged', () => {
  const view = createView({ unknownAccount: 'DE89370400440532013000', isDueDateAssumed: true, dueDate: '2025-11-10' });
  expect(view.notices).toMatchObject([
    { tone: 'warning', message: expect.stringContaining('DE89 3704 0044 0532 0130 00') },
  ]);
  expect(view.generalItems.at(-1).note).toBe('1 day overdue · Assumed: the invoice gives no due date');
});

test.each([
  [{ baseQuantity: '100' }, { quantity: '50', unitPrice: '€2.00 per 100' }],
  [
    { qty: '12.5', unit: 'KWH', unitPrice: '0.00101' },
    { quantity: '12.5 kWh', unitPrice: '€0.00101' },
  ],
  [
    { unit: 'bags', unitPrice: null },
    { quantity: '50 bags', unitPrice: null },
  ],
])('a line with %j keeps its stated figures', (overrides, expected) => {
  expect(describeInvoiceLine(presentation, createInvoiceLine(overrides))).toMatchObject(expected);
});
