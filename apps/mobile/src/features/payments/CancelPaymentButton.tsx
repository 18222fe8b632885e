import { useCancelPayment } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import { useWriteBlock } from '@bank/client/session';
import type { Money } from '@bank/domain';
import { ConfirmedButton } from './ConfirmedButton';

interface CancelPaymentButtonProps {
  paymentId: string;
  scope: 'payment' | 'order';
  total: Money;
  recipientName: string;
}

export function CancelPaymentButton({ paymentId, scope, total, recipientName }: CancelPaymentButtonProps) {
  const { t, format } = usePresentation();
  const cancelMutation = useCancelPayment();
  return (
    <ConfirmedButton
      label={t(scope === 'order' ? 'payments.actions.cancelOrder' : 'payments.actions.cancelPayment')}
      question={t(scope === 'order' ? 'payments.cancel.orderQuestion' : 'payments.cancel.question')}
      message={t('payments.cancel.message', { amount: format.formatMoney(total), name: recipientName })}
      disabledReason={useWriteBlock()}
      isLoading={cancelMutation.isPending}
      onConfirm={() => cancelMutation.mutate({ paymentId, scope })}
    />
  );
}
