import { expect, test } from 'vitest';
import {
  createEuros,
  createInvoiceDetail,
  createInvoiceLine,
  createPresentation,
} from '../../../../test/factories/invoiceViews';
import { checkMessage } from './checkMessage';
import { describeQueryHistory } from './describeQueryHistory';
import { getInitialQueryValues } from './getInitialQueryValues';

const presentation = await createPresentation();

test.each([
  ['9/1000', false, `  ${'x'.repeat(9)}\n`],
  ['10/1000', true, 'x'.repeat(10)],
  ['1000/1000', true, '🧱'.repeat(1000)],
  ['1001/1000', false, 'x'.repeat(1001)],
])('a message that counts %s has isValid %s', (counter, isValid, message) => {
  expect(checkMessage(presentation.t, message, 10)).toMatchObject({ counter, isValid });
});

test('only a line with a price increase prefills the query', () => {
  const priceIncrease = { invoiceId: 'earlier', invoiceNumber: 'INV-1', previousUnitPrice: '1.60', percent: '25' };
  const invoice = createInvoiceDetail('INV-2', { lines: [createInvoiceLine(), createInvoiceLine({ priceIncrease })] });
  expect(getInitialQueryValues(presentation, invoice, 1)).toEqual({
    reason: 'price',
    lineIndex: 1,
    message: expect.stringContaining('€2.00, 25% more than the €1.60 on invoice INV-1'),
  });
  expect(getInitialQueryValues(presentation, invoice, 0)).toEqual({ reason: null, lineIndex: 0, message: '' });
  expect(getInitialQueryValues(presentation, invoice, NaN)).toEqual({ reason: null, lineIndex: null, message: '' });
});

test('the history interleaves credit notes and queries by time', () => {
  const credits = [{ kind: 'credit_note', number: 'CN-1', amount: createEuros(500), at: '2025-11-05T09:00:00Z' }];
  const queries = [
    { reason: 'price', createdAt: '2025-11-04T09:00:00Z', status: 'closed', replies: [] },
    { reason: 'quantity', createdAt: '2025-11-06T09:00:00Z', status: 'open', replies: [] },
  ];
  const history = describeQueryHistory(presentation, createInvoiceDetail('A', { credits }), queries);
  expect(history.map(({ title }) => title)).toEqual(['Price', 'Credit note CN-1', 'Quantity']);
});
