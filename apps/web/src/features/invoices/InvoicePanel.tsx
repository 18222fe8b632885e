import { useTranslation } from '@bank/client/i18n';
import { describeInvoice, useCreditOffer, useInvoice, useInvoiceQueries } from '@bank/client/invoices';
import { usePresentation } from '@bank/client/presentation';
import type { InvoiceDetail } from '@bank/contract';
import { Smartphone } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'wouter';
import { AmountText } from '../../ui/AmountText';
import { Notice, NoticeList } from '../../ui/Feedback';
import { Section } from '../../ui/Layout';
import { SidePanel } from '../../ui/Page';
import { QueryState } from '../../ui/QueryState';
import { DetailCard, ListCard, ListRow } from '../../ui/Rows';
import { Chip, Text } from '../../ui/Text';
import { QueryDialog } from '../invoiceQueries/QueryDialog';
import { QueryHistory } from '../invoiceQueries/QueryHistory';
import { InvoiceHeader } from './InvoiceHeader';
import { InvoiceLines } from './InvoiceLines';

function InvoiceContent({ invoice, history }: { invoice: InvoiceDetail; history: ReactNode }) {
  const presentation = usePresentation();
  const { t } = presentation;
  const creditOffer = useCreditOffer(invoice);
  const [newQuery, setNewQuery] = useState<{ lineIndex: number | null } | null>(null);
  const view = describeInvoice(presentation, invoice);
  return (
    <>
      <InvoiceHeader invoice={invoice} view={view} onQuery={() => setNewQuery({ lineIndex: null })} />
      <NoticeList notices={view.notices} />
      {history}
      <DetailCard items={view.generalItems} />
      {invoice.lines.length > 0 && (
        <InvoiceLines
          lines={invoice.lines}
          onQueryLine={view.canQuery ? (lineIndex) => setNewQuery({ lineIndex }) : undefined}
        />
      )}
      <Section headingLevel={3} title={t('invoices.detail.amounts')}>
        <DetailCard items={view.amountItems} />
        {creditOffer && (
          <Notice icon={Smartphone}>
            {creditOffer.message} {t('desktop.phoneOnly.credit')}
          </Notice>
        )}
      </Section>
      {(view.tierItems.length > 0 || invoice.paymentTermsText) && (
        <Section headingLevel={3} title={t('invoices.detail.terms')}>
          <DetailCard items={view.tierItems} />
          {invoice.paymentTermsText && (
            <Text as="p" tone="neutral" isMultiline>
              {invoice.paymentTermsText}
            </Text>
          )}
        </Section>
      )}
      {view.payments.length > 0 && (
        <Section headingLevel={3} title={t('invoices.detail.payments')}>
          <ListCard>
            {view.payments.map(({ paymentId, amount, date, status }) => (
              <ListRow
                key={paymentId}
                title={<Link href={`/payments/${paymentId}`}>{t('invoices.detail.payment')}</Link>}
                subtitle={date}
              >
                <AmountText amount={amount} />
                <Chip {...status} />
              </ListRow>
            ))}
          </ListCard>
        </Section>
      )}
      {newQuery && <QueryDialog invoice={invoice} lineIndex={newQuery.lineIndex} onClose={() => setNewQuery(null)} />}
    </>
  );
}

export function InvoicePanel({ invoiceId, onClose }: { invoiceId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const invoiceQuery = useInvoice(invoiceId);
  const historyQuery = useInvoiceQueries(invoiceId);
  return (
    <SidePanel title={invoiceQuery.data?.number ?? t('invoices.invoice')} onClose={onClose}>
      <QueryState query={invoiceQuery}>
        {(invoice) => (
          <InvoiceContent invoice={invoice} history={<QueryHistory invoice={invoice} query={historyQuery} />} />
        )}
      </QueryState>
    </SidePanel>
  );
}
