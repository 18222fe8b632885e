import { describeInvoiceRow } from '@bank/client/invoices';
import { compactItems, type Presentation } from '@bank/client/presentation';
import type { InvoiceListInput, InvoiceSummary } from '@bank/contract';
import { AmountText } from '../../ui/AmountText';
import type { Column } from '../../ui/table/columns';
import { CellNote, Chip, Text } from '../../ui/Text';

export type InvoiceSortKey = NonNullable<InvoiceListInput['sortBy']>;

export function createInvoiceColumns(presentation: Presentation, isPaidTab: boolean) {
  const { t, format } = presentation;
  return compactItems<Column<InvoiceSummary, InvoiceSortKey>>([
    {
      header: t('invoices.invoice'),
      width: 8,
      sortKey: 'number',
      renderCell: ({ number }) => <Text variant="strong">{number}</Text>,
    },
    {
      header: t('invoices.status'),
      width: 9.75,
      hideOrder: 5,
      renderCell: (invoice) => <Chip {...describeInvoiceRow(presentation, invoice).status} />,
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
      width: 7.5,
      sortKey: 'dueDate',
      hideOrder: isPaidTab ? 1 : 4,
      renderCell: ({ dueDate }) => format.formatDate(dueDate),
    },
    !isPaidTab && {
      header: t('payments.fields.discount'),
      width: 12,
      hideOrder: 3,
      renderCell: (invoice) => {
        const { discount } = describeInvoiceRow(presentation, invoice);
        return discount && <CellNote {...discount} />;
      },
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
