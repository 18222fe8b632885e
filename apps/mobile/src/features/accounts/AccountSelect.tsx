import { useAccounts } from '@bank/client/accounts';
import { useFormat } from '@bank/client/format';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../ui';

interface AccountSelectProps {
  label: string;
  value: string | null | undefined;
  onChange: (accountId: string) => void;
  error?: string | null;
  hint?: string | null;
  isDisabled?: boolean;
}

export function AccountSelect(props: AccountSelectProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { data: accounts = [] } = useAccounts();
  const options = accounts.map(({ id, name, available }) => ({
    value: id,
    label: name,
    description: t('accounts.availableAmount', { amount: formatMoney(available) }),
  }));
  return <SelectField {...props} options={options} />;
}
