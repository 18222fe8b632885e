import { describe, expect, test } from 'vitest';
import { isSepaCountry } from './countries';
import { getTransferType } from './destination';
import { parseIban } from './iban';
import { parseSepaText, toSepaText } from './sepaText';
import { validatePayee } from './validatePayee';

describe('parseIban', () => {
  test.each([
    'DE89370400440532013000',
    'iban: de89 3704 0044 0532 0130 00',
    'IBAN DE89-3704-0044-0532-0130-00\n',
    '\u202aDE89\u00a0370400440532013000',
  ])('normalizes %j', (text) => {
    expect(parseIban(text)).toEqual({ ok: true, value: 'DE89370400440532013000' });
  });

  test.each([
    ['', 'IBAN_REQUIRED'],
    ['US89370400440532013000', 'IBAN_UNKNOWN_COUNTRY'],
    ['DE8937040044053201300', 'IBAN_INVALID_LENGTH'],
    ['DE8937040044053201300A', 'IBAN_INVALID_STRUCTURE'],
    ['DE88370400440532013000', 'IBAN_INVALID_CHECK_DIGITS'],
  ])('refuses %j with %s', (text, errorCode) => {
    expect(parseIban(text)).toEqual({ ok: false, errorCode });
  });

  test('check digits 99 are invalid although they pass mod-97', () => {
    expect(['99', '02'].map((digits) => parseIban(`MD${digits}6JK24D0RFGDJJPJQHKWN`).ok)).toEqual([false, true]);
  });
});

test('only EUR to an IBAN in the SEPA area is an EU payment', () => {
  expect(['DE', 'ch', 'RS', 'MD', 'TR', 'US'].filter(isSepaCountry)).toEqual(['DE', 'ch', 'RS', 'MD']);
  const cases = [
    ['CH93', 'EUR'],
    ['DE89', 'USD'],
    ['TR33', 'EUR'],
    [null, 'EUR'],
  ];
  expect(cases.map(([iban, currency]) => getTransferType({ iban }, currency))).toEqual([
    'eu',
    'international',
    'international',
    'international',
  ]);
});

test('text is transliterated to the SEPA character set and measured afterwards', () => {
  expect(['Müller & Söhne', 'Łódź_1\n„A“', 'Иван'].map(toSepaText)).toEqual(['Mueller + Soehne', "Lodz-1 'A'", 'Ivan']);
  expect(parseSepaText('ü'.repeat(36), 70).errorCode).toBe('TEXT_TOO_LONG');
  expect(parseSepaText('株式会社', 70).errorCode).toBe('TEXT_UNSUPPORTED_CHARACTERS');
});

test.each(['Παπαδόπουλος ΑΕΒΕ Ψυχικό', 'Щедрість Їжак Подъезд', 'Ærø Þór Ħamrun Șăț Đ ẞ Œuvre', 'Nº 5 · m² ½ …'])(
  '%s has a SEPA form',
  (text) => {
    expect(parseSepaText(text, 70)).toMatchObject({ ok: true });
  },
);

describe('validatePayee', () => {
  const payee = { name: ' Brandt  Holz ', iban: 'de89 3704 0044 0532 0130 00', currency: 'eur' };
  const usPayee = { name: 'Acme', accountNumber: '1234-5678', country: 'us', currency: 'USD' };

  test('normalizes the fields and takes the country from the IBAN', () => {
    expect(validatePayee(payee).value).toMatchObject({
      name: 'Brandt Holz',
      country: 'DE',
      currency: 'EUR',
      bic: null,
    });
    expect(
      validatePayee({ ...usPayee, country: 'CA', bic: 'royccat2', town: 'Toronto', clearingCode: '12345-003' }).value
        .clearingCode,
    ).toBe('000312345');
  });

  test.each([
    [{ ...payee, bic: 'COBADEFFX' }, { bic: 'BIC_INVALID_LENGTH' }],
    [{ ...payee, bic: '12345678' }, { bic: 'BIC_INVALID_STRUCTURE' }],
    [{ ...payee, iban: 'CH9300762011623852957' }, { bic: 'FIELD_REQUIRED' }],
    [usPayee, { bic: 'FIELD_REQUIRED', town: 'FIELD_REQUIRED', clearingCode: 'FIELD_REQUIRED' }],
    [
      { ...usPayee, bic: 'CHASUS33', town: 'Boston', clearingCode: '123', accountNumber: 'DE88370400440532013000' },
      { clearingCode: 'CLEARING_CODE_INVALID', accountNumber: 'ACCOUNT_NUMBER_IS_IBAN' },
    ],
  ])('reports the field errors of case %#', (input, fieldErrors) => {
    expect(validatePayee(input)).toEqual({ ok: false, fieldErrors });
  });
});
