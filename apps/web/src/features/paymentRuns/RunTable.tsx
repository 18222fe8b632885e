import { describeRunReason, type PaymentRunForm, type RunRow } from '@bank/client/paymentRuns';
import { usePresentation, type Presentation } from '@bank/client/presentation';
import { useMemo } from 'react';
import { AmountText } from '../../ui/AmountText';
import type { Column } from '../../ui/table/columns';
import { DataTable } from '../../ui/table/DataTable';
import { CellNote, Text } from '../../ui/Text';

function createRunColumns(presentation: Presentation): Column<RunRow>[] {
  const { t } = presentation;
  return [
    {
      header: t('invoices.invoice'),
      width: 7,
      renderCell: ({ invoice }) => <Text variant="strong">{invoice.number}</Text>,
    },
    {
      header: t('desktop.columns.reason'),
      width: 10,
      renderCell: (row) => <CellNote {...describeRunReason(presentation, row)} />,
    },
    {
      header: t('desktop.columns.discount'),
      width: 6.5,
      align: 'end',
      hideOrder: 1,
      renderCell: ({ discount, isSelectable }) =>
        isSelectable && discount.minorUnits > 0 && <AmountText amount={discount} tone="positive" />,
    },
    {
      header: t('payments.fields.amount'),
      width: 7.5,
      align: 'end',
      renderCell: ({ amountDue }) => <AmountText amount={amountDue} variant="strong" />,
    },
  ];
}

export function RunTable({ form }: { form: PaymentRunForm }) {
  const presentation = usePresentation();
  const { t } = presentation;
  const columns = useMemo(() => createRunColumns(presentation), [presentation]);
  return (
    <DataTable
      label={t('common.sections.invoices')}
      height="content"
      rows={form.rows}
      columns={columns}
      getRowId={({ invoice }) => invoice.id}
      selection={{
        isSelected: form.isSelected,
        isSelectable: ({ isSelectable }) => isSelectable,
        getLabel: ({ invoice }) => t('invoices.selection.select', { number: invoice.number }),
        setSelected: form.setSelected,
      }}
    />
  );
}
