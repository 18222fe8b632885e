import { expect, test } from 'vitest';
import { createPayeeValues, evaluatePayeeValues, getIbanChanges } from './payeeValues';
import { searchPayees } from './searchPayees';

const emptyValues = createPayeeValues('payee', null);
const germanValues = { ...emptyValues, name: 'Müller Bau', iban: 'DE89 3704 0044 0532 0130 00', country: 'DE' };

test('a pasted IBAN fills in the country', () => {
  expect(getIbanChanges(germanValues, ' iban: fr14 2004 1010 0505 0001 3m02 606').country).toBe('FR');
});

test('correcting an IBAN keeps the chosen country', () => {
  expect(getIbanChanges({ ...germanValues, country: 'AT' }, 'DE89 3704')).toEqual({ iban: 'DE89 3704' });
});

test.each([
  ['an empty form', emptyValues, ['name', 'iban', 'country']],
  ['euros in the EEA', germanValues, []],
  ['euros to Switzerland', { ...germanValues, iban: 'CH9300762011623852957' }, ['bic']],
  ['another currency', { ...germanValues, currency: 'USD' }, ['bic', 'town']],
  [
    'a US account',
    { ...germanValues, accountKind: 'accountNumber', country: 'US' },
    ['accountNumber', 'bic', 'clearingCode', 'town'],
  ],
])('%s lacks the expected fields', (_, values, expectedFields) => {
  const { errorCodes, details } = evaluatePayeeValues(values);
  expect(new Set(Object.keys(errorCodes))).toEqual(new Set(expectedFields));
  expect(details !== null).toBe(expectedFields.length === 0);
});

test('text in the hidden account field is not saved', () => {
  expect(evaluatePayeeValues({ ...germanValues, accountNumber: '12345678' }).details).toMatchObject({
    iban: 'DE89370400440532013000',
    accountNumber: null,
  });
});

test.each(['MULLER', 'müllerbau', 'de89 3704'])('the search "%s" finds the payee', (searchText) => {
  const { details } = evaluatePayeeValues(germanValues);
  expect(searchPayees([details, { name: 'Acme', iban: null, accountNumber: '1234' }], searchText)).toEqual([details]);
});
