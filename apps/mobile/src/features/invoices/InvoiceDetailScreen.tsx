import { useInvoicePdf } from '@bank/client/exports';
import { describeInvoice, useInvoice } from '@bank/client/invoices';
import { usePresentation } from '@bank/client/presentation';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { IconButton, PagedList, PendingScreen, Screen, Section } from '../../ui';
import { QueryHistory } from '../invoiceQueries/QueryHistory';
import { CreditOffer } from './CreditOffer';
import { InvoiceActions } from './InvoiceActions';
import { InvoiceHeadline } from './InvoiceHeadline';
import { InvoiceLineRow } from './InvoiceLineRow';
import { InvoiceSections } from './InvoiceSections';

export function InvoiceDetailScreen() {
  const { invoiceId } = useLocalSearchParams<{ invoiceId: string }>();
  const presentation = usePresentation();
  const { t } = presentation;
  const query = useInvoice(invoiceId);
  const { downloadPdf, isDownloading } = useInvoicePdf(invoiceId);

  const invoice = query.data;
  if (!invoice) return <PendingScreen title={t('invoices.invoice')} query={query} />;

  const view = describeInvoice(presentation, invoice);
  const header = (
    <>
      <InvoiceHeadline view={view} />
      <CreditOffer invoice={invoice} />
      <QueryHistory invoice={invoice} />
      <InvoiceSections invoice={invoice} view={view} />
      {invoice.lines.length > 0 && <Section title={t('invoices.lines.title', { count: invoice.lines.length })} />}
    </>
  );

  return (
    <Screen
      title={invoice.number}
      actions={
        <IconButton
          icon={Share}
          label={t('invoices.actions.sharePdf')}
          isFilled
          isLoading={isDownloading}
          onPress={downloadPdf}
        />
      }
      footer={view.canQuery && <InvoiceActions invoiceId={invoiceId} view={view} />}
      isScrollable={false}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <PagedList
        query={query}
        items={invoice.lines}
        getKey={(_line, index) => String(index)}
        renderItem={(line, index) => (
          <InvoiceLineRow invoiceId={invoiceId} line={line} index={index} canQuery={view.canQuery} />
        )}
        header={header}
      />
    </Screen>
  );
}
