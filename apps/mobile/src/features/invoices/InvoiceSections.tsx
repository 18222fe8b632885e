import type { InvoiceView } from '@bank/client/invoices';
import type { InvoiceDetail } from '@bank/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DetailList, ListRow, Panel, Section, Text } from '../../ui';

export function InvoiceSections({ invoice, view }: { invoice: InvoiceDetail; view: InvoiceView }) {
  const { t } = useTranslation();
  const hasTiers = view.tierItems.length > 0;
  const hasTermsText = Boolean(invoice.paymentTermsText);
  return (
    <>
      <DetailList items={view.generalItems} />
      <DetailList items={view.amountItems} />
      {(hasTiers || hasTermsText) && (
        <Section title={t('invoices.detail.terms')}>
          {hasTiers && <DetailList items={view.tierItems} />}
          {hasTermsText && (
            <Text variant="secondary" color="textMuted">
              {invoice.paymentTermsText}
            </Text>
          )}
        </Section>
      )}
      {view.payments.length > 0 && (
        <Section title={t('invoices.detail.payments')}>
          <Panel>
            {view.payments.map(({ paymentId, date, amount, status }) => (
              <ListRow
                key={paymentId}
                title={t('invoices.detail.payment')}
                subtitle={date}
                amount={amount}
                status={status}
                onPress={() => router.push(`/payments/${paymentId}`)}
              />
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
}
