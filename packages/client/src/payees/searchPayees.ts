import type { Payee } from '@bank/contract';

/** Makes a search ignore letter case, accents and spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();
}

export function searchPayees(payees: readonly Payee[], searchText: string): Payee[] {
  const searchTerm = normalizeSearchText(searchText);
  return payees.filter(({ name, iban, accountNumber }) =>
    [name, iban ?? accountNumber ?? ''].some((text) => normalizeSearchText(text).includes(searchTerm)),
  );
}
