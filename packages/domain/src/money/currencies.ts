import { data as currencyRecords } from 'currency-codes';

// ISO 4217 is the source because Intl reports display digits, which differ for HUF and IDR.
const digitsByCurrency = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));

export function isCurrencyCode(code: string): boolean {
  return digitsByCurrency.has(code);
}

export function listCurrencyCodes(): string[] {
  return [...digitsByCurrency.keys()];
}

export function getCurrencyDigits(currency: string): number {
  const digits = digitsByCurrency.get(currency);
  if (digits === undefined) throw new RangeError(`currency "${currency}" is not an ISO 4217 code`);
  return digits;
}
