import { useTranslation } from '@bank/client/i18n';
import type { OrderFields } from '@bank/client/payments';
import { DateField } from '../../ui';
import { AccountSelect } from '../accounts/AccountSelect';

/** The source account and the execution date. */
export function OrderFieldset({ fields }: { fields: OrderFields }) {
  const { t } = useTranslation();
  return (
    <>
      <AccountSelect
        label={t('payments.fields.sourceAccount')}
        value={fields.sourceAccount?.id ?? null}
        onChange={fields.setSourceAccountId}
      />
      <DateField
        label={t('payments.fields.executionDate')}
        value={fields.executionDate}
        minDate={fields.minExecutionDate}
        maxDate={fields.maxExecutionDate}
        onChange={fields.setExecutionDate}
      />
    </>
  );
}
