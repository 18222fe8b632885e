import { usePresentation } from '@bank/client/presentation';
import { MAX_INVOICES_PER_PAYMENT, type Allocation } from '@bank/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, ListRow, Panel, Section } from '../../ui';
import { DiscountText } from './DiscountText';

const INITIAL_ROW_COUNT = 5;

export function AllocationList({ allocations }: { allocations: readonly Allocation[] }) {
  const { t, format } = usePresentation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (allocations.length === 0) return null;
  return (
    <Section title={t('invoices.count', { count: allocations.length })}>
      <Panel>
        {allocations.slice(0, rowCount).map(({ invoiceId, invoiceNumber, amount, discount }) => (
          <ListRow
            key={invoiceId}
            title={invoiceNumber}
            amount={amount}
            onPress={() => router.push(`/invoices/${invoiceId}`)}
          >
            <DiscountText discount={discount} />
          </ListRow>
        ))}
      </Panel>
      {allocations.length > rowCount && (
        <Button
          variant="plain"
          label={t('payments.showMore', { remaining: format.formatCount(allocations.length - rowCount) })}
          onPress={() => setRowCount(rowCount + MAX_INVOICES_PER_PAYMENT)}
        />
      )}
    </Section>
  );
}
