import { toneColors } from '@bank/client/design';
import { describeInvoiceRow, useIsInvoiceSelected, type InvoiceSelection } from '@bank/client/invoices';
import { usePresentation } from '@bank/client/presentation';
import type { InvoiceSummary } from '@bank/contract';
import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { Checkbox, ListRow, Text } from '../../ui';

interface InvoiceRowProps {
  invoice: InvoiceSummary;
  selection: InvoiceSelection;
}

export const InvoiceRow = memo(function InvoiceRow({ invoice, selection }: InvoiceRowProps) {
  const presentation = usePresentation();
  const isSelected = useIsInvoiceSelected(selection, invoice.id);
  const row = useMemo(() => describeInvoiceRow(presentation, invoice), [presentation, invoice]);
  const checkbox = (
    <Checkbox
      label={presentation.t('invoices.selection.select', { number: invoice.number })}
      isChecked={isSelected}
      isDisabled={row.blockCode !== null}
      onChange={(isChecked) => selection.setSelected([invoice], isChecked)}
    />
  );
  return (
    <ListRow
      title={invoice.number}
      subtitle={row.dateLabel}
      amount={row.amount}
      status={row.status}
      isSelected={isSelected}
      leadingControl={checkbox}
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    >
      {row.discount && (
        <Text variant="caption" weight="medium" color={toneColors[row.discount.tone].foreground}>
          {row.discount.label}
        </Text>
      )}
    </ListRow>
  );
});
