import { describePaymentStatus, describePurpose } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import type { PaymentSummary } from '@bank/contract';
import { router } from 'expo-router';
import { ListRow, SplitLine, StatusChip, Text } from '../../ui';

export function PaymentRow({ payment }: { payment: PaymentSummary }) {
  const presentation = usePresentation();
  return (
    <ListRow
      title={payment.destination.name}
      amount={payment.amount}
      onPress={() => router.push(`/payments/${payment.id}`)}
    >
      <SplitLine end={<StatusChip {...describePaymentStatus(presentation, payment)} />}>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {`${presentation.format.formatDayMonth(payment.executionDate)} · ${describePurpose(presentation, payment)}`}
        </Text>
      </SplitLine>
    </ListRow>
  );
}
