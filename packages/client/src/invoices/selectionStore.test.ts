import { expect, test } from 'vitest';
import { createEuros, createInvoiceDetail, createTier, TODAY } from '../../../../test/factories/invoiceViews';
import {
  addInvoices,
  calculateSelectionTotals,
  createSelectionStore,
  refreshInvoices,
  removeInvoices,
} from './selectionStore';

const dollarOverrides = { gross: { minorUnits: 5000, currency: 'USD' } };

function listSelectedIds(store) {
  return [...store.getState().invoicesById.keys()];
}

test.each([
  [{ status: 'queried' }, 'INVOICE_QUERIED'],
  [{ status: 'paid' }, 'INVOICE_PAID'],
  [{ reservedByPaymentId: 'payment' }, 'INVOICE_RESERVED'],
  [{ collectionMethod: 'direct_debit' }, 'INVOICE_COLLECTED'],
  [dollarOverrides, 'MIXED_CURRENCIES'],
])('refuses an invoice with %j and keeps the selection', (overrides, expectedCode) => {
  const store = createSelectionStore();
  addInvoices(store, [createInvoiceDetail('A')]);
  expect(addInvoices(store, [createInvoiceDetail('B', overrides)])).toBe(expectedCode);
  expect(listSelectedIds(store)).toEqual(['A']);
});

test('a range skips unpayable invoices and reports another currency', () => {
  const store = createSelectionStore();
  const range = [{ status: 'queried' }, {}, dollarOverrides, {}].map((overrides, index) =>
    createInvoiceDetail(`R${index}`, overrides),
  );
  expect(addInvoices(store, range)).toBe('MIXED_CURRENCIES');
  expect(listSelectedIds(store)).toEqual(['R1', 'R3']);
});

test('holds 50 invoices, and accepts another after one is removed', () => {
  const store = createSelectionStore();
  const invoices = Array.from({ length: 60 }, (_, index) => createInvoiceDetail(`R${index}`));
  expect(addInvoices(store, invoices.slice(0, 50))).toBeNull();
  expect(addInvoices(store, invoices)).toBe('TOO_MANY_INVOICES');
  removeInvoices(store, [invoices[0]]);
  expect(addInvoices(store, [invoices[59]])).toBeNull();
  expect(listSelectedIds(store)).toHaveLength(50);
});

test('a refresh updates figures, drops unpayable invoices and selects nothing new', () => {
  const store = createSelectionStore();
  addInvoices(
    store,
    ['A', 'B', 'C', 'D'].map((number) => createInvoiceDetail(number)),
  );
  refreshInvoices(store, [
    createInvoiceDetail('A', { outstanding: createEuros(40_000) }),
    createInvoiceDetail('B', { reservedByPaymentId: 'payment' }),
    createInvoiceDetail('C', dollarOverrides),
    createInvoiceDetail('E'),
  ]);
  expect(listSelectedIds(store)).toEqual(['A', 'D']);
  expect(store.getState().invoicesById.get('A').outstanding).toEqual(createEuros(40_000));
});

test('the total rounds each discount once per invoice and ignores lapsed tiers', () => {
  const invoices = [
    createInvoiceDetail('A', { gross: createEuros(13_225), discountTiers: [createTier('2', TODAY, 13_225)] }),
    createInvoiceDetail('B', { gross: createEuros(13_225), discountTiers: [createTier('2', TODAY, 13_225)] }),
    createInvoiceDetail('C', { discountTiers: [createTier('2', '2025-11-10')] }),
  ];
  expect(calculateSelectionTotals(invoices, TODAY)).toEqual({
    total: createEuros(125_922),
    discount: createEuros(528),
  });
});
