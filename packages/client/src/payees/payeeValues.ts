import type { Payee } from '@bank/contract';
import {
  BASE_CURRENCY,
  findClearingSystem,
  findIbanCountry,
  formatIban,
  getDestinationRequirements,
  validatePayee,
  type PayeeDetails,
  type PayeeFieldErrors,
} from '@bank/domain';
import * as v from 'valibot';

export const ACCOUNT_KINDS = ['iban', 'accountNumber'] as const;

export const payeeValuesSchema = v.object({
  payeeId: v.string(),
  accountKind: v.picklist(ACCOUNT_KINDS),
  ...v.entriesFromList(
    ['name', 'iban', 'accountNumber', 'bic', 'clearingCode', 'town', 'country', 'currency'],
    v.string(),
  ),
});
export type PayeeValues = v.InferOutput<typeof payeeValuesSchema>;
export type PayeeField = keyof PayeeDetails;

export function createPayeeValues(payeeId: string, payee: Payee | null): PayeeValues {
  return {
    payeeId,
    accountKind: payee?.accountNumber ? 'accountNumber' : 'iban',
    name: payee?.name ?? '',
    iban: formatIban(payee?.iban ?? ''),
    accountNumber: payee?.accountNumber ?? '',
    bic: payee?.bic ?? '',
    clearingCode: payee?.clearingCode ?? '',
    town: payee?.town ?? '',
    country: payee?.country ?? '',
    currency: payee?.currency ?? BASE_CURRENCY,
  };
}

/** An IBAN of another country replaces the country; further typing keeps a country that the user chose. */
export function getIbanChanges(values: PayeeValues, iban: string): Partial<PayeeValues> {
  const country = findIbanCountry(iban);
  return country !== null && country !== findIbanCountry(values.iban) ? { iban, country } : { iban };
}

/** Validates the fields of the chosen account kind, and says which fields the form has to ask for. */
export function evaluatePayeeValues(values: PayeeValues) {
  const hasIban = values.accountKind === 'iban';
  const result = validatePayee(hasIban ? { ...values, accountNumber: null } : { ...values, iban: null });
  const errorCodes: PayeeFieldErrors = result.ok ? {} : { ...result.fieldErrors };
  if (!hasIban && errorCodes.iban) {
    delete errorCodes.iban;
    errorCodes.accountNumber = 'FIELD_REQUIRED';
  }
  const ibanCountry = hasIban ? findIbanCountry(values.iban) : null;
  const requirements = getDestinationRequirements(ibanCountry, values.currency);
  // Most euro payees need neither a BIC nor a town, so neither is demanded before the IBAN's country is known.
  const isUndecided = hasIban && ibanCountry === null && values.currency === BASE_CURRENCY;
  if (isUndecided && errorCodes.bic === 'FIELD_REQUIRED') delete errorCodes.bic;
  if (isUndecided && errorCodes.town === 'FIELD_REQUIRED') delete errorCodes.town;
  return {
    details: result.ok ? result.value : null,
    errorCodes,
    isBicRequired: requirements.isBicRequired && !isUndecided,
    isTownRequired: requirements.isTownRequired && !isUndecided,
    clearingSystem: hasIban ? null : findClearingSystem(values.country),
  };
}
