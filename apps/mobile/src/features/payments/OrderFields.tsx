import { useTranslation } from '@bank/client/i18n';
import type { OrderFields } from '@bank/client/payments';
import { DateField } from '../../ui';
import { AccountSelect } from '../accounts/AccountSelect';

interface SourceAccountFieldProps {
  form: Pick<OrderFields, 'sourceAccount' | 'setSourceAccountId'>;
  hint?: string | null;
}

export function SourceAccountField({ form, hint }: SourceAccountFieldProps) {
  const { t } = useTranslation();
  return (
    <AccountSelect
      label={t('payments.fields.sourceAccount')}
      hint={hint}
      value={form.sourceAccount?.id}
      onChange={form.setSourceAccountId}
    />
  );
}

export function ExecutionDateField({ form }: { form: OrderFields }) {
  const { t } = useTranslation();
  return (
    <DateField
      label={t('payments.fields.executionDate')}
      value={form.executionDate}
      minDate={form.minExecutionDate}
      maxDate={form.maxExecutionDate}
      onChange={form.setExecutionDate}
    />
  );
}
