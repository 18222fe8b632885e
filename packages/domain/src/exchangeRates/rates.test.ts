import { expect, test } from 'vitest';
import { createMoney } from '../money/money';
import { BUNDLED_RATES, convertMoney, findConversion, isRateStale, mergeRates } from './rates';

const rates = [
  { currency: 'USD', date: '2024-05-14', rate: '1.0812' },
  { currency: 'JPY', date: '2024-05-10', rate: '168.89' },
];

test('the rate of 2026-12-31 is current on 2027-01-06 and stale on 2027-01-07', () => {
  expect(['2026-12-30', '2027-01-06', '2027-01-07'].map((today) => isRateStale('2026-12-31', today))).toEqual([
    false,
    false,
    true,
  ]);
});

test('conversion divides by units per EUR, crosses through EUR and rounds once', () => {
  expect(convertMoney(createMoney(10_000, 'USD'), 'EUR', rates)).toEqual(createMoney(9249, 'EUR'));
  expect(convertMoney(createMoney(100, 'USD'), 'JPY', rates)).toEqual(createMoney(156, 'JPY'));
  expect(convertMoney(createMoney(100, 'AED'), 'EUR', rates)).toBeNull();
});

test('a cross rate has the date of its older leg', () => {
  expect(findConversion('EUR', 'USD', rates, '2024-05-16')).toEqual({
    rate: '1.0812',
    rateDate: '2024-05-14',
    isStale: false,
  });
  expect(findConversion('USD', 'JPY', rates, '2024-05-16')).toEqual({
    rate: '156.206',
    rateDate: '2024-05-10',
    isStale: true,
  });
});

test('only a newer rate replaces one of the 29 bundled rates', () => {
  const newerRate = { currency: 'JPY', date: '2027-01-04', rate: '170' };
  const merged = mergeRates(BUNDLED_RATES, [rates[0], newerRate]);
  expect(merged).toHaveLength(29);
  expect(merged.slice(0, 2)).toEqual([{ currency: 'USD', date: '2026-12-31', rate: '1.0585' }, newerRate]);
});
