import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getCurrencyDigits } from './currencies';
import { formatAmountInput, formatMoney } from './formatMoney';
import { addMoney, createMoney, MAX_MINOR_UNITS, parseDecimalAmount, sumByCurrency, toDecimalString } from './money';
import { parseAmount, parseNonNegativeAmount } from './parseAmount';

const LOCALES = ['en', 'de', 'fr', 'de-CH'];

describe('parseAmount', () => {
  test.each([
    ['14,99', 1499],
    ['1,50', 150],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1 234,56', 123_456],
    ['1\u00a0234,56', 123_456],
    ['1\u202f234,56', 123_456],
    ['1\u2009234,56', 123_456],
    ["1'234.56", 123_456],
    ['1’234.56', 123_456],
    ['€ 1234.56', 123_456],
    [' 1234,56 eur ', 123_456],
    ['1.000.000', 100_000_000],
    [',5', 50],
    ['12.', 1200],
    ['1.200,-', 120_000],
    ['１２', 1200],
  ])('reads %j as %i cents in every locale', (text, expected) => {
    for (const locale of LOCALES)
      expect(parseAmount(text, 'EUR', locale)).toEqual({ ok: true, value: createMoney(expected, 'EUR') });
  });

  test.each([
    ['1,000', 'en', 'de'],
    ['1.000', 'de', 'en'],
  ])('reads %j as one thousand in %s only', (text, locale, otherLocale) => {
    expect(parseAmount(text, 'EUR', locale).value.minorUnits).toBe(100_000);
    expect(parseAmount(text, 'EUR', otherLocale).errorCode).toBe('AMOUNT_TOO_MANY_DECIMALS');
    expect(parseAmount(text, 'EUR', 'fr').errorCode).toBe('AMOUNT_TOO_MANY_DECIMALS');
  });

  test.each([
    ['', 'EUR', 'AMOUNT_REQUIRED'],
    ['0', 'EUR', 'AMOUNT_NOT_POSITIVE'],
    ['-5', 'EUR', 'AMOUNT_NOT_POSITIVE'],
    ['-€5', 'EUR', 'AMOUNT_NOT_POSITIVE'],
    ['1e3', 'EUR', 'AMOUNT_NOT_A_NUMBER'],
    ['12abc', 'EUR', 'AMOUNT_NOT_A_NUMBER'],
    ['1,23,4', 'EUR', 'AMOUNT_INVALID_GROUPING'],
    ['12 34', 'EUR', 'AMOUNT_INVALID_GROUPING'],
    ['0,500', 'EUR', 'AMOUNT_TOO_MANY_DECIMALS'],
    ['1.234', 'KWD', 'AMOUNT_TOO_MANY_DECIMALS'],
    ['10.5', 'JPY', 'AMOUNT_DECIMALS_NOT_ALLOWED'],
    ['$10', 'EUR', 'AMOUNT_CURRENCY_MISMATCH'],
    ['9'.repeat(20), 'EUR', 'AMOUNT_TOO_LARGE'],
    ['1', 'EURO', 'CURRENCY_UNKNOWN'],
  ])('refuses %j in %s with %s', (text, currency, errorCode) => {
    expect(parseAmount(text, currency, 'en')).toEqual({ ok: false, errorCode });
  });

  test('parseNonNegativeAmount accepts zero', () => {
    expect(parseNonNegativeAmount('0,00', 'EUR', 'de').value).toEqual(createMoney(0, 'EUR'));
  });
});

test('every formatted amount parses back to itself', () => {
  const amounts = fc.record({
    minorUnits: fc.integer({ min: 1, max: MAX_MINOR_UNITS }),
    currency: fc.constantFrom('EUR', 'JPY', 'HUF'),
  });
  fc.assert(
    fc.property(amounts, fc.constantFrom(...LOCALES), (amount, locale) => {
      expect(parseAmount(formatMoney(amount, locale, 'code'), amount.currency, locale).value).toEqual(amount);
      expect(parseAmount(formatAmountInput(amount, locale), amount.currency, locale).value).toEqual(amount);
      expect(parseDecimalAmount(toDecimalString(amount), amount.currency).value).toEqual(amount);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('minor units follow ISO 4217', () => {
  expect(['EUR', 'JPY', 'HUF', 'IDR', 'KWD'].map(getCurrencyDigits)).toEqual([2, 0, 2, 2, 3]);
});

test('amounts in different currencies are never added', () => {
  const amounts = [createMoney(1, 'USD'), createMoney(2, 'EUR'), createMoney(3, 'USD')];
  expect(() => addMoney(amounts[0], amounts[1])).toThrow('currency USD cannot be combined with currency EUR');
  expect(sumByCurrency(amounts)).toEqual([createMoney(2, 'EUR'), createMoney(4, 'USD')]);
});
