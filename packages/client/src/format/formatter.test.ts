import { afterEach, expect, test, vi } from 'vitest';
import { createFormatter } from './formatter';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Sao_Paulo', 'Pacific/Kiritimati'])(
  'a calendar date does not shift on a phone in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date('2025-11-20').getHours()).not.toBe(0);
    const format = createFormatter('en');
    expect(format.formatLongDate('2025-11-20')).toBe('20 November 2025');
    expect(format.formatWeekday('2025-11-20')).toBe('Thursday');
    expect(format.formatMonth('2025-11')).toBe('November 2025');
  },
);

test.each([
  ['en', '0.00101', 'EUR', '€0.00101'],
  ['en', '1234.5', 'EUR', '€1,234.50'],
  ['en', '-12.3400', 'GBP', '-£12.34'],
  ['en', '1500', 'JPY', 'JP¥1,500'],
  ['de', '1234.5', 'EUR', '1.234,50\u00a0€'],
  ['fr', '1234.567', 'EUR', '1\u202f234,567\u00a0€'],
])('%s formats the unit price %s %s as %s', (language, decimal, currency, expected) => {
  expect(createFormatter(language).formatUnitPrice(decimal, currency)).toBe(expected);
});

test.each([
  ['12345678901234567.000000001', '12,345,678,901,234,567.000000001'],
  ['100.000', '100'],
  ['-0.0', '0'],
  ['0', '0'],
])('the decimal %s is formatted exactly, as %s', (decimal, expected) => {
  expect(createFormatter('en').formatDecimal(decimal)).toBe(expected);
});

test('percentages follow the locale', () => {
  expect(createFormatter('en').formatPercent('2.00')).toBe('2%');
  expect(createFormatter('de').formatPercent('2.5')).toBe('2,5\u00a0%');
});
