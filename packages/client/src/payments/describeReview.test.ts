import { createMoney } from '@bank/domain';
import { expect, test } from 'vitest';
import { createPresentation } from '../../../../test/factories/invoiceViews';
import { describeReview } from './describeReview';

const presentation = await createPresentation();
const quote = {
  payments: [],
  total: createMoney(10_000, 'USD'),
  discount: createMoney(0, 'USD'),
  fee: createMoney(537, 'EUR'),
  totalDebit: createMoney(9786, 'EUR'),
  conversion: { rate: '1.0812', rateDate: '2026-12-31', isStale: true },
};
const review = {
  quote,
  lostDiscount: quote.discount,
  hasSufficientFunds: true,
  isApprovalRequired: false,
  approverNames: [],
  payeeVerification: null,
};
const listNotices = (changes) => describeReview(presentation, { ...review, ...changes }).notices;

test('flags a stale rate and calls a converted debit an estimate', () => {
  expect(describeReview(presentation, review).chargeItems).toMatchObject([
    { label: 'Amount', value: 'US$100.00' },
    { value: '1 EUR = 1.0812 USD', note: 'indicative, dated 31 Dec 2026', tone: 'warning' },
    { label: 'Fee', value: '€5.37' },
    { label: 'Total debit (estimate)', value: '€97.86' },
  ]);
});

test('explains what to do when nobody can approve', () => {
  expect(listNotices({ isApprovalRequired: true })).toMatchObject([
    { message: expect.stringContaining('The bank can add one or raise your limit') },
  ]);
});

test.each([
  ['match', false],
  ['close_match', true],
  ['no_match', true],
  ['not_possible', true],
])('verification result %s warns about the wrong person: %s', (result, isWarningExpected) => {
  const [{ message }] = listNotices({ payeeVerification: { result, accountHolderName: null } });
  expect(message.includes('may reach the wrong person')).toBe(isWarningExpected);
});
