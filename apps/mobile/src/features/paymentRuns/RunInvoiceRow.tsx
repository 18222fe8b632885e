import { describeRunReason, type RunRow } from '@bank/client/paymentRuns';
import { usePresentation } from '@bank/client/presentation';
import { router } from 'expo-router';
import { memo, startTransition, useOptimistic } from 'react';
import { Checkbox, ListRow, Text } from '../../ui';

interface RunInvoiceRowProps {
  row: RunRow;
  isSelected: boolean;
  onChange: (rows: readonly RunRow[], isSelected: boolean) => void;
}

export const RunInvoiceRow = memo(function RunInvoiceRow({ row, isSelected, onChange }: RunInvoiceRowProps) {
  const presentation = usePresentation();
  const { id, number } = row.invoice;
  const { label, tone } = describeRunReason(presentation, row);
  const [isChecked, setIsChecked] = useOptimistic(isSelected);

  // The checkbox is painted before the totals of the run render.
  function handleChange(value: boolean): void {
    startTransition(() => {
      setIsChecked(value);
      onChange([row], value);
    });
  }

  return (
    <ListRow
      title={number}
      amount={row.amountDue}
      onPress={() => router.push(`/invoices/${id}`)}
      leadingControl={
        <Checkbox
          label={presentation.t('invoices.selection.select', { number })}
          isChecked={isChecked}
          isDisabled={!row.isSelectable}
          onChange={handleChange}
        />
      }
    >
      <Text variant="secondary" color={tone === 'neutral' ? 'textMuted' : tone}>
        {label}
      </Text>
    </ListRow>
  );
});
