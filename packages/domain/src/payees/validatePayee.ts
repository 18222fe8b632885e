import { isCurrencyCode } from '../money/currencies';
import { isCountryCode } from './countries';
import { getDestinationRequirements, type Destination } from './destination';
import { findIbanCountry, normalizeIban, normalizeIdentifier, parseIban, type IbanErrorCode } from './iban';
import { MAX_NAME_LENGTH, MAX_TOWN_LENGTH, parseSepaText, type SepaTextErrorCode } from './sepaText';

export interface PayeeDetails extends Destination {
  currency: string;
}

/** Field values as typed. Empty text and null both mean "not given". */
export type PayeeInput = Record<keyof PayeeDetails, string | null>;

export type PayeeErrorCode =
  | IbanErrorCode
  | SepaTextErrorCode
  | 'FIELD_REQUIRED'
  | 'ACCOUNT_NUMBER_INVALID'
  | 'ACCOUNT_NUMBER_WITH_IBAN'
  | 'ACCOUNT_NUMBER_IS_IBAN'
  | 'BIC_INVALID_LENGTH'
  | 'BIC_INVALID_STRUCTURE'
  | 'CLEARING_CODE_INVALID'
  | 'COUNTRY_UNKNOWN'
  | 'CURRENCY_UNKNOWN';

export type PayeeFieldErrors = Partial<Record<keyof PayeeDetails, PayeeErrorCode>>;
export type PayeeValidationResult = { ok: true; value: PayeeDetails } | { ok: false; fieldErrors: PayeeFieldErrors };

export interface ClearingSystem {
  /** ISO 20022 ExternalClearingSystemIdentification1Code. */
  code: 'USABA' | 'AUBSB' | 'CACPA' | 'INFSC';
  pattern: RegExp;
}

const clearingSystems = new Map<string, ClearingSystem>([
  ['US', { code: 'USABA', pattern: /^\d{9}$/ }],
  ['AU', { code: 'AUBSB', pattern: /^\d{6}$/ }],
  ['CA', { code: 'CACPA', pattern: /^0\d{8}$/ }],
  ['IN', { code: 'INFSC', pattern: /^[A-Z]{4}0[A-Z0-9]{6}$/ }],
]);

export function findClearingSystem(country: string): ClearingSystem | null {
  return clearingSystems.get(country) ?? null;
}

function normalizeText(text: string | null): string {
  return (text ?? '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

function normalizeClearingCode(text: string, country: string): string {
  // Canadian cheques print "transit-institution"; the electronic form is "0", institution, transit.
  return normalizeIdentifier(country === 'CA' ? text.trim().replace(/^(\d{5})[ -](\d{3})$/, '0$2$1') : text);
}

function normalizePayee(input: PayeeInput): PayeeDetails {
  const iban = normalizeIban(input.iban ?? '') || null;
  const country = normalizeIdentifier(input.country ?? '') || (findIbanCountry(iban ?? '') ?? '');
  const hasClearingCode = iban === null && clearingSystems.has(country);
  return {
    name: normalizeText(input.name),
    iban,
    accountNumber: normalizeIdentifier(input.accountNumber ?? '') || null,
    bic: normalizeIdentifier(input.bic ?? '').replace(/^(BIC|SWIFT):/, '') || null,
    clearingCode: (hasClearingCode && normalizeClearingCode(input.clearingCode ?? '', country)) || null,
    town: normalizeText(input.town) || null,
    country,
    currency: normalizeIdentifier(input.currency ?? ''),
  };
}

function findTextError(text: string | null, maxLength: number, isRequired: boolean): PayeeErrorCode | undefined {
  const result = parseSepaText(text ?? '', maxLength);
  if (!result.ok) return result.errorCode;
  return isRequired && result.value === '' ? 'FIELD_REQUIRED' : undefined;
}

function findIbanError({ iban, accountNumber }: PayeeDetails): PayeeErrorCode | undefined {
  if (iban === null && accountNumber !== null) return undefined;
  const result = parseIban(iban ?? '');
  return result.ok ? undefined : result.errorCode;
}

function findAccountNumberError({ iban, accountNumber }: PayeeDetails): PayeeErrorCode | undefined {
  if (accountNumber === null) return undefined;
  if (iban !== null) return 'ACCOUNT_NUMBER_WITH_IBAN';
  // An IBAN in this field would bypass the check digit test.
  if (/^[A-Z]{2}\d{2}.{11}/.test(accountNumber) && findIbanCountry(accountNumber)) return 'ACCOUNT_NUMBER_IS_IBAN';
  return /^[A-Z0-9]{4,34}$/.test(accountNumber) ? undefined : 'ACCOUNT_NUMBER_INVALID';
}

function findBicError(bic: string | null, isRequired: boolean): PayeeErrorCode | undefined {
  if (bic === null) return isRequired ? 'FIELD_REQUIRED' : undefined;
  if (bic.length !== 8 && bic.length !== 11) return 'BIC_INVALID_LENGTH';
  return /^[A-Z0-9]+$/.test(bic) && isCountryCode(bic.slice(4, 6)) ? undefined : 'BIC_INVALID_STRUCTURE';
}

function findClearingCodeError({ iban, clearingCode, country }: PayeeDetails): PayeeErrorCode | undefined {
  const clearingSystem = findClearingSystem(country);
  if (iban !== null || clearingSystem === null) return undefined;
  if (clearingCode === null) return 'FIELD_REQUIRED';
  return clearingSystem.pattern.test(clearingCode) ? undefined : 'CLEARING_CODE_INVALID';
}

function findCodeError(code: string, isKnown: boolean, errorCode: PayeeErrorCode): PayeeErrorCode | undefined {
  if (code === '') return 'FIELD_REQUIRED';
  return isKnown ? undefined : errorCode;
}

/** Normalizes and validates a payee or supplier account. The forms, the server and the CLI all call this. */
export function validatePayee(input: PayeeInput): PayeeValidationResult {
  const payee = normalizePayee(input);
  const requirements = getDestinationRequirements(findIbanCountry(payee.iban ?? ''), payee.currency);
  const results: Record<keyof PayeeDetails, PayeeErrorCode | undefined> = {
    name: findTextError(payee.name, MAX_NAME_LENGTH, true),
    iban: findIbanError(payee),
    accountNumber: findAccountNumberError(payee),
    bic: findBicError(payee.bic, requirements.isBicRequired),
    clearingCode: findClearingCodeError(payee),
    town: findTextError(payee.town, MAX_TOWN_LENGTH, requirements.isTownRequired),
    country: findCodeError(payee.country, isCountryCode(payee.country), 'COUNTRY_UNKNOWN'),
    currency: findCodeError(payee.currency, isCurrencyCode(payee.currency), 'CURRENCY_UNKNOWN'),
  };
  const errorEntries = Object.entries(results).filter(([, errorCode]) => errorCode !== undefined);
  return errorEntries.length === 0
    ? { ok: true, value: payee }
    : { ok: false, fieldErrors: Object.fromEntries(errorEntries) };
}
