import type { Account, AccountTransaction } from '@bank/contract';
import { formatIban, subtractMoney } from '@bank/domain';
import { compactItems, type DetailItem, type Presentation } from '../presentation';

export function listAccountDetails({ t, format }: Presentation, account: Account): DetailItem[] {
  const held = subtractMoney(account.booked, account.available);
  return compactItems([
    { label: t('accounts.booked'), value: format.formatMoney(account.booked) },
    held.minorUnits !== 0 && { label: t('accounts.held'), value: format.formatMoney(held) },
    { label: t('accounts.iban'), value: formatIban(account.iban) },
  ]);
}

export function describeTransaction({ t, format }: Presentation, transaction: AccountTransaction) {
  const { kind, counterparty, reference } = transaction;
  const kindLabel = t(`accounts.kinds.${kind}`);
  const showsKind = counterparty !== '' && kind !== 'payment' && kind !== 'transfer';
  return {
    title: counterparty || kindLabel,
    date: format.formatDate(transaction.bookingDate),
    description: compactItems([showsKind && kindLabel, reference]).join(' · '),
  };
}
