import { getErrorCode } from '@bank/client/api';
import { useTranslation } from '@bank/client/i18n';
import { usePaymentRunForm } from '@bank/client/paymentRuns';
import type { OrderTemplate } from '@bank/client/payments';
import { ListChecks, RotateCcw } from 'lucide-react';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/DateField';
import { EmptyState, NoticeList } from '../../ui/Feedback';
import { FieldRow, TextField } from '../../ui/Fields';
import { QueryState } from '../../ui/QueryState';
import { DetailList } from '../../ui/Rows';
import { Text } from '../../ui/Text';
import { AccountSelect } from '../accounts/AccountSelect';
import { OrderForm } from '../payments/OrderForm';
import { OrderFormPage } from '../payments/OrderFormPage';
import { RunTable } from './RunTable';

function PaymentRunForm(options: { currency: string | undefined; template: OrderTemplate | null }) {
  const { t } = useTranslation();
  const form = usePaymentRunForm(options);
  const { query, order, summary, rows } = form;
  return (
    <OrderForm
      form={{ order, errorCode: form.errorCode ?? (!order && query.error ? getErrorCode(query.error) : null) }}
      hasChanges={form.hasChanges}
      isRecalculating={!order && query.isFetching}
      onSaved={form.rememberCashToKeep}
      total={summary?.total}
      caption={
        summary && (
          <>
            {form.selectionLabel}
            <br />
            <Text variant="strong" tone="positive">
              {form.savingLabel}
            </Text>
          </>
        )
      }
      summary={
        <>
          <DetailList items={form.budgetItems} />
          <NoticeList notices={form.notices} />
          {form.isSelectionEdited && (
            <Button icon={RotateCcw} onClick={form.resetSelection}>
              {t('runs.resetSelection')}
            </Button>
          )}
        </>
      }
    >
      <FieldRow>
        <AccountSelect
          label={t('payments.fields.sourceAccount')}
          accountId={form.sourceAccount?.id}
          onChange={form.setSourceAccountId}
        />
        <TextField
          label={`${t('runs.cashToKeep')} (${form.currency})`}
          inputMode="decimal"
          placeholder="0"
          value={form.cashToKeepText}
          error={form.cashToKeepError}
          onChange={form.setCashToKeepText}
          onBlur={form.rememberCashToKeep}
        />
        <DateField
          label={t('runs.nextRunDate')}
          value={form.nextRunDate}
          minDate={form.minNextRunDate}
          maxDate={form.maxNextRunDate}
          onChange={form.setNextRunDate}
        />
      </FieldRow>
      <QueryState query={query}>
        {() =>
          rows.length === 0 ? (
            <EmptyState icon={ListChecks} title={t('runs.empty')} message={t('runs.emptyHint')} />
          ) : (
            <RunTable form={form} />
          )
        }
      </QueryState>
    </OrderForm>
  );
}

export function PaymentRunPage() {
  const { t } = useTranslation();
  return (
    <OrderFormPage title={t('runs.title')} cancelPath="/invoices">
      {(template, searchParams) => (
        <PaymentRunForm template={template} currency={searchParams.get('currency') ?? undefined} />
      )}
    </OrderFormPage>
  );
}
