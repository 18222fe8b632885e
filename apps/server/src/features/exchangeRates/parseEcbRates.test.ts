import { expect, test } from 'vitest';
import { parseEcbRates, toRateRecord } from './parseEcbRates';

function parseRecords(text) {
  return parseEcbRates(Buffer.from(text)).map(toRateRecord);
}

test.each([
  ['daily CSV', 'Date, USD, JPY, \n05 January 2027, 1.06100, 171.00, \n'],
  [
    'history CSV in any order',
    'Date,USD,CYP,JPY,\n2027-01-04,1.05,0.5,170,\n2027-01-05,1.061,N/A,171,\n2026-12-31,1,N/A,1,\n',
  ],
  ['CSV with moved and added columns', 'Remarks," USD",JPY,Date\nchecked,1.061E+00," 171",05.01.2027'],
  ['CSV from a spreadsheet', '\ufeffRates;;\r\n\r\n"Date";"USD";"JPY"\r\n2027-01-05;1,061;171\r\n;;\r\n'],
  [
    'history XML',
    `\ufeff<g:Envelope xmlns:g="urn:g" xmlns="urn:ecb"><Cube>
      <Cube time="2027-01-04"><Cube currency="CHF" rate="0.92"/></Cube>
      <Cube time='2027-01-05'><Cube currency="USD" rate="1.061"/><Cube rate="171.0" currency="JPY"/></Cube>
    </Cube></g:Envelope>`,
  ],
])('returns the newest records of %s', (_name, text) => {
  expect(parseRecords(text)).toEqual([
    { currency: 'USD', base: 'EUR', date: '2027-01-05', rate: 1.061 },
    { currency: 'JPY', base: 'EUR', date: '2027-01-05', rate: 171 },
  ]);
});

test.each([
  ['', /neither XML nor CSV/],
  ['PK\x03\x04', /ZIP archive/],
  ['<html><body>Maintenance</body></html>', /no ECB reference rates/],
  ['Date,USD\n', /no ECB reference rates/],
  ['Date,USD\n01/02/2027,1.06', /line 2.*"01\/02\/2027"/],
  ['Date,USD\n2027-01-05,0', /USD at line 2.*"0"/],
  ['Date,USD\n2027-01-05,-1.06', /USD at line 2.*"-1.06"/],
  ['Date,EUR\n2027-01-05,2', /"EUR"/],
  ['Date,USD,KRW\n2027-01-05,1.06,"1,406"', /KRW at line 2.*"1,406"/],
  ['Date;USD;KRW\n2027-01-05;1,06;1.406', /at line 2/],
  ['Date,USD,JPY\n2027-01-05,1,06,171', /4 fields at line 2/],
  ['Date,USD,JPY\n2027-01-05,1.06', /2 fields at line 2/],
  ['Date,USD\n2027-01-05,1.06\n2027-01-05,1.07', /USD has two rates for 2027-01-05/],
])('refuses %j', (text, message) => {
  expect(() => parseRecords(text)).toThrow(message);
});
