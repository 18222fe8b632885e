import { BASE_CURRENCY, getLaterDate, isIsoDate, toIsoDate, type ExchangeRate } from '@bank/domain';
import Big from 'big.js';
import { DateTime } from 'luxon';
import { FormatError, quoteValue } from '../../errors/formatError';
import { findElements } from '../../xml/findElements';
import { parseXml } from '../../xml/parseXml';
import { readCsvRows, type RateRow } from './ecbCsv';

// The daily CSV uses the first form; spreadsheets write the others. 01/02/2027 is ambiguous and not among them.
const DATE_FORMATS = ['d MMMM yyyy', 'd MMM yyyy', 'd-MMM-yy', 'd.M.yyyy', 'yyyy/M/d'];

function readXmlRows(content: Buffer): RateRow[] {
  return findElements(parseXml(content), 'Cube/Cube').map((cube) => ({
    lineNumber: cube.lineNumber,
    date: cube.attributes.time ?? '',
    cells: findElements(cube, 'Cube').map(({ attributes: { currency = '', rate = '' } }) => ({ currency, rate })),
  }));
}

function parseDate({ date, lineNumber }: RateRow): string {
  if (isIsoDate(date)) return date;
  for (const format of DATE_FORMATS) {
    const dateTime = DateTime.fromFormat(date, format, { locale: 'en-US', zone: 'utc' });
    if (dateTime.isValid) return toIsoDate(dateTime);
  }
  throw new FormatError(
    `date at line ${lineNumber}: expected a form such as 2026-12-31 or 31 December 2026 but received ${quoteValue(date)}`,
  );
}

function parseRate({ currency, rate }: RateRow['cells'][number], lineNumber: number): string {
  if (!/^[A-Z]{3}$/.test(currency) || currency === BASE_CURRENCY) {
    throw new FormatError(`currency: expected an ISO 4217 code other than EUR but received ${quoteValue(currency)}`);
  }
  if (!/^\d{1,9}(\.\d{1,15})?(e[+-]?0?\d)?$/i.test(rate) || new Big(rate).eq(0)) {
    throw new FormatError(
      `${currency} at line ${lineNumber}: expected a positive decimal such as 1.0585 but received ${quoteValue(rate)}`,
    );
  }
  return new Big(rate).toFixed();
}

/** Returns the rates of the newest date in a daily or history file of the ECB, as XML or CSV. */
export function parseEcbRates(content: Buffer): ExchangeRate[] {
  const text = content.toString('utf8');
  if (text.startsWith('PK\x03\x04')) throw new FormatError('file is a ZIP archive; extract the CSV file first');
  const rows = text.trimStart().startsWith('<') ? readXmlRows(content) : readCsvRows(text);
  const dates = rows.map(parseDate);
  const date = dates.reduce(getLaterDate, '');
  const ratesByCurrency = new Map<string, string>();
  for (const { cells, lineNumber } of rows.filter((_, index) => dates[index] === date)) {
    for (const cell of cells.filter(({ rate }) => !/^(N\/A)?$/i.test(rate))) {
      const rate = parseRate(cell, lineNumber);
      const previousRate = ratesByCurrency.get(cell.currency) ?? rate;
      if (previousRate !== rate) {
        throw new FormatError(`${cell.currency} has two rates for ${date}: ${previousRate} and ${rate}`);
      }
      ratesByCurrency.set(cell.currency, rate);
    }
  }
  if (ratesByCurrency.size === 0) throw new FormatError('file contains no ECB reference rates');
  return Array.from(ratesByCurrency, ([currency, rate]) => ({ currency, date, rate }));
}

/** Returns the record format of the bundled rates file. */
export function toRateRecord({ currency, date, rate }: ExchangeRate) {
  return { currency, base: BASE_CURRENCY, date, rate: Number(rate) };
}
