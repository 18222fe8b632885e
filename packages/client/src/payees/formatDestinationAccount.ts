import { formatIban, type Destination } from '@bank/domain';

export function formatDestinationAccount({ iban, accountNumber, clearingCode }: Destination): string {
  return iban === null ? [accountNumber, clearingCode].filter(Boolean).join(' · ') : formatIban(iban);
}
