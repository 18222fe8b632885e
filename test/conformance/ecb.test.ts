import { BUNDLED_RATES } from '@bank/domain';
import { parseEcbRates, toRateRecord } from '@bank/server/features/exchangeRates/parseEcbRates';
import { expect, test } from 'vitest';
import { listFixtures, readFixture } from './fixtures';

/** Reads the first date of an unmodified ECB file, which is its newest, without the product's parsers. */
function extractFirstRates(text) {
  if (text.startsWith('<')) {
    const matches = text.split('<Cube time=')[1].matchAll(/currency=.(\w+). rate=.([\d.]+)/g);
    return Array.from(matches, ([, currency, rate]) => ({ currency, rate: Number(rate) }));
  }
  const [currencies, rates] = text.split('\n').map((line) => line.split(','));
  return currencies
    .map((currency, index) => ({ currency: currency.trim(), rate: Number(rates[index]) }))
    .filter(({ rate }) => rate > 0);
}

test.each(listFixtures('ecb'))('%s', (fileName) => {
  const content = readFixture(`ecb/${fileName}`);
  const date = fileName.match(/\d{4}-\d\d-\d\d/g).at(-1);
  const expectedRecords = extractFirstRates(content.toString()).map((rate) => ({ ...rate, base: 'EUR', date }));
  expect(expectedRecords.length).toBeGreaterThanOrEqual(29);
  expect(parseEcbRates(content).map(toRateRecord)).toEqual(expectedRecords);
});

test('the bundled rates are those that the ECB published', () => {
  expect(BUNDLED_RATES).toEqual(parseEcbRates(readFixture(`ecb/eurofxref-daily-${BUNDLED_RATES[0].date}.csv`)));
});
