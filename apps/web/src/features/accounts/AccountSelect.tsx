import { useAccounts } from '@bank/client/accounts';
import { usePresentation } from '@bank/client/presentation';
import type { Account } from '@bank/contract';
import { SelectField } from '../../ui/Fields';

interface AccountSelectProps {
  label: string;
  accountId: string | undefined;
  onChange: (accountId: string) => void;
}

export function toAccountOption({ id, name, currency }: Account) {
  return { value: id, label: `${name} · ${currency}` };
}

export function AccountSelect({ label, accountId, onChange }: AccountSelectProps) {
  const { t, format } = usePresentation();
  const accounts = useAccounts().data ?? [];
  const account = accounts.find(({ id }) => id === accountId);
  return (
    <SelectField
      label={label}
      options={accounts.map(toAccountOption)}
      value={accountId ?? ''}
      hint={account && t('accounts.availableAmount', { amount: format.formatMoney(account.available) })}
      onChange={onChange}
    />
  );
}
