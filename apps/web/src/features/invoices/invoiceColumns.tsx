import { describeInvoiceRow } from '@bank/client/invoices';
import { compactItems, type Presentation } from '@bank/client/presentation';
import type { InvoiceListInput, InvoiceSummary } from '@bank/contract';
import { AmountText } from '../../ui/AmountText';
import type { Column } from '../../ui/table/columns';
import { CellNote, Chip, Text } from '../../ui/Text';
import styles from './invoiceColumns.module.css';

export type InvoiceSortKey = NonNullable<InvoiceListInput['sortBy']>;

function renderStatusCell(presentation: Presentation, invoice: InvoiceSummary) {
  const { status, discount } = describeInvoiceRow(presentation, invoice);
  // A discount on offer implies "Open", so it replaces that chip.
  const showsStatus = !discount || invoice.status !== 'open';
  return (
    <div className={styles.status}>
      {showsStatus && <Chip {...status} />}
      {discount && <CellNote {...discount} />}
    </div>
  );
}

export function createInvoiceColumns(presentation: Presentation, isPaidTab: boolean) {
  const { t, format } = presentation;
  return compactItems<Column<InvoiceSummary, InvoiceSortKey>>([
    {
      header: t('invoices.invoice'),
      width: 7.25,
      sortKey: 'number',
      renderCell: ({ number }) => <Text variant="strong">{number}</Text>,
    },
    {
      header: t(isPaidTab ? 'invoices.status' : 'desktop.columns.statusAndDiscount'),
      width: isPaidTab ? 9.75 : 12,
      hideOrder: 5,
      renderCell: (invoice) => renderStatusCell(presentation, invoice),
    },
    {
      header: t('invoices.detail.issueDate'),
      width: 9,
      sortKey: 'issueDate',
      hideOrder: isPaidTab ? 4 : 1,
      renderCell: ({ issueDate }) => <Text tone="neutral">{format.formatDate(issueDate)}</Text>,
    },
    {
      header: t('invoices.detail.dueDate'),
      width: 8,
      sortKey: 'dueDate',
      hideOrder: isPaidTab ? 1 : 4,
      renderCell: ({ dueDate }) => format.formatDate(dueDate),
    },
    {
      header: t('invoices.detail.gross'),
      width: 8,
      align: 'end',
      sortKey: 'gross',
      hideOrder: isPaidTab ? undefined : 2,
      renderCell: ({ gross }) =>
        isPaidTab ? <AmountText amount={gross} variant="strong" /> : <AmountText amount={gross} tone="neutral" />,
    },
    !isPaidTab && {
      header: t('invoices.detail.outstanding'),
      width: 8,
      align: 'end',
      renderCell: ({ outstanding }) => <AmountText amount={outstanding} variant="strong" />,
    },
  ]);
}
