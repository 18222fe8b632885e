import { countrySpecs } from 'ibantools';
import { calculateCheckDigits } from '../checkDigits';
import { createFailure, createSuccess, type ParseResult } from '../parseResult';

export type IbanErrorCode =
  | 'IBAN_REQUIRED'
  | 'IBAN_UNKNOWN_COUNTRY'
  | 'IBAN_INVALID_LENGTH'
  | 'IBAN_INVALID_STRUCTURE'
  | 'IBAN_INVALID_CHECK_DIGITS';

// Differences between ibantools 4.5.4 and release 103 of the SWIFT IBAN registry.
const ADDED_COUNTRIES = new Set(['BI', 'DJ', 'FK', 'HN']);
const TERRITORIES_WITHOUT_PREFIX = new Set('AX GF GP MF MQ NC PF PM RE TF WF YT'.split(' '));
const correctedBbanPatterns: Record<string, string> = {
  BR: '^[A-Z0-9]{8}[0-9]{15}[A-Z0-9]{2}$',
  BY: '^[A-Z0-9]{4}[0-9]{4}[A-Z0-9]{16}$',
  DO: '^[A-Z0-9]{4}[0-9]{20}$',
  GE: '^[A-Z]{2}[0-9]{16}$',
  IE: '^[A-Z]{4}[0-9]{14}$',
  PK: '^[A-Z]{4}[A-Z0-9]{16}$',
  PS: '^[A-Z]{4}[A-Z0-9]{21}$',
  TR: '^[0-9]{6}[A-Z0-9]{16}$',
  VG: '^[A-Z]{4}[0-9]{16}$',
};

/** Upper-cases a typed or pasted bank identifier and removes separators and invisible characters. */
export function normalizeIdentifier(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s.\-\u00ad\u200b-\u2015\u202a-\u202e\u2060]/g, '')
    .toUpperCase();
}

export function normalizeIban(text: string): string {
  return normalizeIdentifier(text).replace(/^IBAN:?/, '');
}

/** Returns the IBAN country that `text` starts with, even while the rest is incomplete. */
export function findIbanCountry(text: string): string | null {
  const country = normalizeIban(text).slice(0, 2);
  const isRegistered = countrySpecs[country]?.IBANRegistry === true && !TERRITORIES_WITHOUT_PREFIX.has(country);
  return isRegistered || ADDED_COUNTRIES.has(country) ? country : null;
}

/** Returns the electronic form. National check digits inside the BBAN are left to the receiving bank. */
export function parseIban(text: string): ParseResult<string, IbanErrorCode> {
  const iban = normalizeIban(text);
  if (iban === '') return createFailure('IBAN_REQUIRED');
  const country = findIbanCountry(text);
  if (country === null) return createFailure('IBAN_UNKNOWN_COUNTRY');
  const specification = countrySpecs[country];
  if (iban.length !== specification?.chars) return createFailure('IBAN_INVALID_LENGTH');
  const bban = iban.slice(4);
  const bbanPattern = correctedBbanPatterns[country] ?? specification.bban_regexp ?? '';
  if (!/^[A-Z]{2}\d{2}[A-Z0-9]+$/.test(iban) || !new RegExp(bbanPattern).test(bban)) {
    return createFailure('IBAN_INVALID_STRUCTURE');
  }
  if (iban.slice(2, 4) !== calculateCheckDigits(country, bban)) return createFailure('IBAN_INVALID_CHECK_DIGITS');
  return createSuccess(iban);
}
