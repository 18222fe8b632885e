import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { createExportLocale } from '../exportLocale';
import { generateCsv } from './generateCsv';

async function buildCsv(language, rows) {
  const columns = [
    ['Text', (row) => row.text],
    ['Amount', (row) => row.amount],
  ];
  return (await buffer(generateCsv(Readable.from(rows), createExportLocale(language), columns))).toString();
}

test.each([
  ['en', '\ufeffText,Amount\r\n"a,b",-1234.50\r\n"c\n""d""",500\r\n'],
  ['de', '\ufeffText;Amount\r\na,b;-1234,50\r\n"c\n""d""";500\r\n'],
  ['fr', '\ufeffText;Amount\r\na,b;-1234,50\r\n"c\n""d""";500\r\n'],
])('uses the separators of a spreadsheet in %s', async (language, expectedCsv) => {
  const rows = [
    { text: 'a,b', amount: { minorUnits: -123450, currency: 'EUR' } },
    { text: 'c\n"d"', amount: { minorUnits: 500, currency: 'JPY' } },
  ];
  expect(await buildCsv(language, rows)).toBe(expectedCsv);
});

test.each([
  ...['=1+1', '+49 221', '-2+3', '@SUM(A1)', ' =1', '＝1'].map((text) => [text, `'${text}`]),
  ['\t=1', "'\t'=1"],
  ['a;=1+1', "a;'=1+1"],
  ['a\n-1+1', "a\n'-1+1"],
  ['RE-1, 100,- EUR', 'RE-1, 100,- EUR'],
])('%j does not become a formula', async (text, expectedText) => {
  expect(parse(await buildCsv('en', [{ text }]), { bom: true })[1]).toEqual([expectedText, '']);
});
