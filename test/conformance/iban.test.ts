import { findIbanCountry, isSepaCountry, parseIban } from '@bank/domain';
import { expect, test } from 'vitest';
import { readJsonFixture } from './fixtures';

test.each(readJsonFixture('iban/iban-cases.json').cases)('$kind: $iban', ({ iban, valid, sepa }) => {
  const result = parseIban(iban);
  expect(result.ok).toBe(valid);
  if (!valid) return;
  expect(result.value).toBe(iban.replace(/\s/g, '').toUpperCase());
  expect(isSepaCountry(findIbanCountry(iban))).toBe(sepa);
});

test.each(Object.entries(readJsonFixture('iban/iban-countries.json')))('SEPA flag of %s', (country, { sepa }) => {
  expect(findIbanCountry(country)).toBe(country);
  expect(isSepaCountry(country)).toBe(sepa);
});
