import { useTranslation } from '@bank/client/i18n';
import { formatDestinationAccount } from '@bank/client/payees';
import { useTransferForm, type OrderTemplate } from '@bank/client/payments';
import { listCurrencyOptions } from '@bank/client/pricing';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Feedback';
import { FieldRow, SelectField, TextField } from '../../ui/Fields';
import { Stack } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { DetailList } from '../../ui/Rows';
import { NoPayeesState } from '../payees/NoPayeesState';
import { OrderFieldRow } from './OrderFieldRow';
import { OrderForm } from './OrderForm';
import { OrderFormPage } from './OrderFormPage';

const CURRENCY_OPTIONS = listCurrencyOptions();

function TransferForm(options: { payeeId: string | undefined; template: OrderTemplate | null }) {
  const { t } = useTranslation();
  const form = useTransferForm(options);
  const { payee } = form;
  const payeeOptions = form.payees.map(({ id, name }) => ({ value: id, label: name }));

  const orderForm = (
    <OrderForm
      form={form}
      total={form.quote?.total}
      caption={payee && t('payments.toRecipient', { name: payee.name })}
      summary={<DetailList items={form.summaryItems} />}
    >
      <Stack gap={12}>
        <SelectField
          label={t('payments.fields.payee')}
          options={payee ? payeeOptions : [{ value: '', label: t('payments.transfer.choosePayee') }, ...payeeOptions]}
          value={payee?.id ?? ''}
          hint={payee ? formatDestinationAccount(payee) : t('desktop.phoneOnly.addPayee')}
          error={form.getFieldError('payee')}
          onChange={form.setPayeeId}
        />
        <FieldRow>
          <TextField
            label={t('payments.fields.amount')}
            inputMode="decimal"
            value={form.amountText}
            error={form.getFieldError('amount')}
            onChange={form.setAmountText}
          />
          <SelectField
            label={t('payments.fields.currency')}
            options={CURRENCY_OPTIONS}
            value={form.currency}
            onChange={form.setCurrency}
          />
        </FieldRow>
        <TextField
          label={t('payments.fields.reference')}
          value={form.reference}
          counter={form.referenceCounter}
          error={form.getFieldError('reference')}
          onChange={form.setReference}
        />
        <OrderFieldRow form={form} />
      </Stack>
      {form.isRateUnavailable && (
        <Notice
          tone="warning"
          action={
            form.currency !== form.sourceCurrency && (
              <Button onClick={form.sendInSourceCurrency}>
                {t('payments.transfer.sendInCurrency', { currency: form.sourceCurrency })}
              </Button>
            )
          }
        >
          {t('errors.RATE_UNAVAILABLE')}
        </Notice>
      )}
    </OrderForm>
  );

  return (
    <QueryState query={form.query}>{(payees) => (payees.length === 0 ? <NoPayeesState /> : orderForm)}</QueryState>
  );
}

export function TransferPage() {
  const { t } = useTranslation();
  return (
    <OrderFormPage title={t('payments.newPayment')} cancelPath="/payments">
      {(template, searchParams) => (
        <TransferForm template={template} payeeId={searchParams.get('payeeId') ?? undefined} />
      )}
    </OrderFormPage>
  );
}
