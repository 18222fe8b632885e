import { createMoney } from '@bank/domain';
import { expect, test } from 'vitest';
import { isCoveredBySummary } from './isCoveredBySummary';

const total = createMoney(98_000, 'EUR');
const summary = { total, executionDate: '2027-01-07' };
const quote = { total, totalDebit: total, fee: createMoney(0, 'EUR') };
const approval = {
  ...summary,
  quote,
  hasSufficientFunds: true,
  payeeAccountFlag: null,
  payeeVerification: { result: 'match' },
};

test('an order without warnings can be approved from its row', () => {
  expect(isCoveredBySummary(approval, summary)).toBe(true);
});

test.each([
  ['a lapsed discount', { quote: { ...quote, total: createMoney(100_000, 'EUR') } }],
  ['a fee', { quote: { ...quote, fee: createMoney(500, 'EUR') } }],
  ['a conversion', { quote: { ...quote, totalDebit: createMoney(105_958, 'USD') } }],
  ['a changed account', { payeeAccountFlag: 'changed' }],
  ['an unverified name', { payeeVerification: { result: 'not_possible' } }],
  ['insufficient funds', { hasSufficientFunds: false }],
])('%s has to be read in the detail first', (_, changes) => {
  expect(isCoveredBySummary({ ...approval, ...changes }, summary)).toBe(false);
});
