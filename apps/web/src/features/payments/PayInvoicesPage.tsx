import { useTranslation } from '@bank/client/i18n';
import { usePayInvoicesForm, type OrderTemplate } from '@bank/client/payments';
import { Redirect } from 'wouter';
import { NoticeList } from '../../ui/Feedback';
import { Section } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { DetailCard, DetailList, ListCard } from '../../ui/Rows';
import { useSelectionContext } from '../invoices/SelectionContext';
import { InvoicePaymentRow } from './InvoicePaymentRow';
import { OrderFieldRow } from './OrderFieldRow';
import { OrderForm } from './OrderForm';
import { OrderFormPage } from './OrderFormPage';

function PayInvoicesForm(options: { invoiceIds: string[] | undefined; template: OrderTemplate | null }) {
  const { t } = useTranslation();
  const form = usePayInvoicesForm(options);
  const { setSelected } = useSelectionContext();
  const invoices = form.lines.map(({ invoice }) => invoice);
  if (form.query.data && form.query.fetchStatus === 'idle' && invoices.length === 0)
    return <Redirect to="/invoices" replace />;
  return (
    <QueryState query={form.query}>
      {() => (
        <OrderForm
          form={form}
          onSaved={() => setSelected(invoices, false)}
          total={form.headline?.total}
          caption={form.headline && t('payments.toRecipient', { name: form.headline.recipientName })}
          summary={
            <>
              <DetailList items={form.chargeItems} />
              <NoticeList notices={form.notices} />
            </>
          }
        >
          <OrderFieldRow form={form} />
          <Section title={t('invoices.count', { count: form.lines.length })}>
            <ListCard>
              {form.lines.map((line) => (
                <InvoicePaymentRow key={line.invoice.id} line={line} form={form} />
              ))}
            </ListCard>
          </Section>
          <DetailCard items={form.termItems} />
        </OrderForm>
      )}
    </QueryState>
  );
}

export function PayInvoicesPage() {
  const { t } = useTranslation();
  return (
    <OrderFormPage title={t('payments.payInvoices.title')} cancelPath="/invoices">
      {(template, searchParams) => (
        <PayInvoicesForm template={template} invoiceIds={searchParams.get('ids')?.split(',')} />
      )}
    </OrderFormPage>
  );
}
