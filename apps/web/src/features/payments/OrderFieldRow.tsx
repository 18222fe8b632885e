import { useTranslation } from '@bank/client/i18n';
import type { OrderFields } from '@bank/client/payments';
import { DateField } from '../../ui/DateField';
import { FieldRow } from '../../ui/Fields';
import { AccountSelect } from '../accounts/AccountSelect';

export function OrderFieldRow({ form }: { form: OrderFields }) {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <AccountSelect
        label={t('payments.fields.sourceAccount')}
        accountId={form.sourceAccount?.id}
        onChange={form.setSourceAccountId}
      />
      <DateField
        label={t('payments.fields.executionDate')}
        value={form.executionDate}
        minDate={form.minExecutionDate}
        maxDate={form.maxExecutionDate}
        onChange={form.setExecutionDate}
      />
    </FieldRow>
  );
}
