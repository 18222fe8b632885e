import { describe, expect, test } from 'vitest';
import {
  createEuros,
  createInvoiceDetail,
  createPresentation,
  createTier,
  TODAY,
} from '../../../../test/factories/invoiceViews';
import { describeDraft } from './describeDraft';
import { describePayment } from './describePayment';

const presentation = await createPresentation();

function describeTestPayment(overrides) {
  const payment = {
    type: 'invoice',
    amount: createEuros(138_000),
    destination: { name: 'Nordbau', iban: 'DE02120300000000202051', town: null },
    executionDate: TODAY,
    createdBy: { displayName: 'Ben Vogel' },
    fxRate: null,
    allocations: [],
    history: [],
  };
  return describePayment(presentation, { ...payment, ...overrides }, undefined);
}

test.each([
  ['rejected', { type: 'rejected', actorName: 'Clara Roth', note: 'Not delivered' }, 'Clara Roth: “Not delivered”'],
  ['rejected', { type: 'rejected', actorName: 'Clara Roth', note: null }, undefined],
  ['cancelled', { type: 'cancelled_by_invoice_change' }, 'Cancelled because the supplier changed an invoice'],
])('a %s payment with the event %j leads with its cause', (status, event, expectedTitle) => {
  const { notices } = describeTestPayment({ status, history: [{ ...event, at: `${TODAY}T12:00:00Z` }] });
  expect(notices.map(({ title }) => title)).toEqual([expectedTitle]);
});

describe('a draft', () => {
  const instruction = {
    executionDate: '2025-11-10',
    items: [
      { invoiceId: 'R-1', amount: null },
      { invoiceId: 'R-2', amount: createEuros(40_000) },
    ],
  };

  function describeTestDraft(discountUntil, secondInvoiceOverrides?) {
    return describeDraft(presentation, describeTestPayment({ status: 'draft' }), instruction, [
      createInvoiceDetail('R-2', secondInvoiceOverrides),
      createInvoiceDetail('R-1', { discountTiers: [createTier('2', discountUntil)] }),
    ]);
  }

  test('lists its invoices with discounts and part payments', () => {
    expect(describeTestDraft(TODAY)).toMatchObject({
      total: createEuros(138_000),
      notices: [{ tone: 'neutral' }],
      allocations: [
        { invoiceNumber: 'R-1', amount: createEuros(98_000), discount: createEuros(2000) },
        { invoiceNumber: 'R-2', amount: createEuros(40_000), discount: createEuros(0) },
      ],
    });
  });

  test('shows the current total after a discount has ended', () => {
    expect(describeTestDraft('2025-11-10')).toMatchObject({
      total: createEuros(140_000),
      notices: [{ tone: 'warning', message: 'The total was €1,380.00 when the draft was saved.' }],
    });
  });

  test.each([{ reservedByPaymentId: 'other' }, { outstanding: createEuros(39_999) }])(
    'omits an invoice with %j',
    (overrides) => {
      expect(describeTestDraft(TODAY, overrides)).toMatchObject({
        total: createEuros(98_000),
        allocations: [{ invoiceNumber: 'R-1' }],
        notices: [{ message: expect.stringMatching(/^1 invoice can no longer be paid/) }],
      });
    },
  );
});
