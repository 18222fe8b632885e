import { isEeaCountry, isSepaCountry } from './countries';

/** The receiving side of a payment. Exactly one of `iban` and `accountNumber` is set. */
export interface Destination {
  name: string;
  iban: string | null;
  accountNumber: string | null;
  bic: string | null;
  clearingCode: string | null;
  town: string | null;
  country: string;
}

export interface DestinationRequirements {
  type: 'eu' | 'international';
  isBicRequired: boolean;
  isTownRequired: boolean;
}

/** `ibanCountry` is null for an account without an IBAN. */
export function getDestinationRequirements(ibanCountry: string | null, currency: string): DestinationRequirements {
  const isEuPayment = currency === 'EUR' && ibanCountry !== null && isSepaCountry(ibanCountry);
  return {
    type: isEuPayment ? 'eu' : 'international',
    isBicRequired: !(isEuPayment && isEeaCountry(ibanCountry)),
    isTownRequired: !isEuPayment,
  };
}

export function getTransferType(destination: Pick<Destination, 'iban'>, currency: string): 'eu' | 'international' {
  return getDestinationRequirements(destination.iban?.slice(0, 2) ?? null, currency).type;
}

/** Tests whether `destination` has the details that a payment in `currency` needs. */
export function isDestinationComplete(destination: Destination, currency: string): boolean {
  const { isBicRequired, isTownRequired } = getDestinationRequirements(destination.iban?.slice(0, 2) ?? null, currency);
  return (!isBicRequired || destination.bic !== null) && (!isTownRequired || destination.town !== null);
}

/** Copies only the destination fields of a payee or supplier account. */
export function toDestination({
  name,
  iban,
  accountNumber,
  bic,
  clearingCode,
  town,
  country,
}: Destination): Destination {
  return { name, iban, accountNumber, bic, clearingCode, town, country };
}

/** Returns a key that is equal for two destinations exactly when they name the same bank account. */
export function getAccountKey({ iban, bic, clearingCode, accountNumber }: Destination): string {
  return iban ?? [bic, clearingCode, accountNumber].join('/');
}

/** Returns the supplier account for `currency`, or else the one whose currency is null. */
export function findSupplierAccount<Account extends { currency: string | null }>(
  accounts: readonly Account[],
  currency: string,
): Account | undefined {
  return (
    accounts.find((account) => account.currency === currency) ?? accounts.find((account) => account.currency === null)
  );
}
