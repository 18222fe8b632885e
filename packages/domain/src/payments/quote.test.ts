import { expect, test } from 'vitest';
import { createMoney } from '../money/money';
import { isApprovalRequired } from './approval';
import { DEFAULT_FEE_SCHEDULE } from './fees';
import { quoteTransfer } from './quote';
import { buildRemittanceText, isCreditorReference } from './remittance';

const ORDER_ID = '6f1c2a9e-3b7d-4c55-9a10-0123456789ab';
const rates = [{ currency: 'USD', date: '2024-05-14', rate: '1.0812' }];
const context = {
  orderId: ORDER_ID,
  today: '2024-05-14',
  rates,
  sourceCurrency: 'EUR',
  feeSchedule: DEFAULT_FEE_SCHEDULE,
};
const payee = {
  name: 'Brandt',
  iban: 'DE89370400440532013000',
  accountNumber: null,
  bic: 'COBADEFF',
  clearingCode: null,
  town: 'Köln',
  country: 'DE',
};
const instruction = {
  kind: 'transfer',
  sourceAccountId: 'account',
  payeeId: 'payee',
  executionDate: '2024-05-14',
  amount: createMoney(10_000, 'EUR'),
  reference: 'Für Mai',
};

test.each([
  ['EUR', 'EUR', 'eu', 0, 10_000],
  ['USD', 'EUR', 'international', 537, 9786],
  ['USD', 'USD', 'international', 541, 10_541],
  ['EUR', 'USD', 'eu', 43, 10_855],
])('100 %s from a %s account is %s with fee %i and debit %i', (currency, sourceCurrency, type, fee, debit) => {
  const { value } = quoteTransfer({ ...instruction, amount: createMoney(10_000, currency) }, payee, {
    ...context,
    sourceCurrency,
  });
  expect(value).toMatchObject({
    payments: [{ type, reference: 'Fuer Mai' }],
    fee: createMoney(fee, sourceCurrency),
    totalDebit: createMoney(debit, sourceCurrency),
  });
});

test.each([
  [{ executionDate: '2024-05-13' }, {}, 'DATE_IN_PAST'],
  [{ executionDate: '2025-05-15' }, {}, 'DATE_TOO_FAR'],
  [{ amount: createMoney(0, 'EUR') }, {}, 'AMOUNT_NOT_POSITIVE'],
  [{ amount: createMoney(1e11, 'EUR') }, {}, 'AMOUNT_TOO_LARGE'],
  [{ amount: createMoney(1, 'AED') }, {}, 'RATE_UNAVAILABLE'],
  [{ reference: 'ß'.repeat(71) }, {}, 'TEXT_TOO_LONG'],
  [{ amount: createMoney(1, 'USD') }, { bic: null }, 'PAYEE_DETAILS_MISSING'],
])('%o with payee change %o is refused with %s', (instructionChange, payeeChange, errorCode) => {
  expect(quoteTransfer({ ...instruction, ...instructionChange }, { ...payee, ...payeeChange }, context)).toEqual({
    ok: false,
    errorCode,
  });
});

test('approval is required when there is no rate to compare with the limit', () => {
  expect(
    isApprovalRequired(
      { roles: ['payer', 'approver'], approvalLimit: createMoney(500_000, 'EUR') },
      createMoney(1, 'AED'),
      rates,
    ),
  ).toBe(true);
});

test('the remittance text lists the invoice numbers or is a creditor reference, and is never truncated', () => {
  expect(buildRemittanceText(ORDER_ID, ['A'.repeat(69), 'B'.repeat(69)])).toHaveLength(140);
  const reference = buildRemittanceText(ORDER_ID, ['A'.repeat(69), 'B'.repeat(70)]);
  expect(reference).toHaveLength(25);
  expect([reference, 'RF18539007547034', 'RF19539007547034'].map(isCreditorReference)).toEqual([true, true, false]);
});
