import { countrySpecs } from 'ibantools';

const EEA_COUNTRIES = new Set(
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK'.split(' '),
);
const NON_EEA_SEPA_COUNTRIES = new Set('AD AL CH GB GI MC MD ME MK RS SM VA'.split(' '));
// Territories in the SEPA area whose IBANs carry the country code FI, FR or GB.
const SEPA_TERRITORIES = new Set('AX BL GF GG GP IM JE MF MQ PM RE YT'.split(' '));

/** Returns the ISO 3166-1 alpha-2 codes. */
export function listCountryCodes(): string[] {
  return Object.keys(countrySpecs);
}

export function isCountryCode(code: string): boolean {
  return /^[A-Z]{2}$/.test(code) && code in countrySpecs;
}

export function isEeaCountry(countryCode: string): boolean {
  return EEA_COUNTRIES.has(countryCode);
}

export function isSepaCountry(countryCode: string): boolean {
  const code = countryCode.trim().toUpperCase();
  return isEeaCountry(code) || NON_EEA_SEPA_COUNTRIES.has(code) || SEPA_TERRITORIES.has(code);
}
