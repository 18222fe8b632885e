import { useCancelPayment, usePayment } from '../payments';
import { compactItems, usePresentation } from '../presentation';
import { useWriteBlock } from '../session';

/** Describes the unsent payment that blocks a query, and cancels it on request. */
export function useReservationConflict(paymentId: string | null, onCancelled: () => void) {
  const { t, format } = usePresentation();
  const payment = usePayment(paymentId ?? undefined).data;
  const cancellation = useCancelPayment();
  const sentences = compactItems([
    t('queries.conflict.message'),
    payment && t('queries.conflict.scope', { count: payment.invoiceCount, amount: format.formatMoney(payment.amount) }),
  ]);
  return {
    title: t('queries.conflict.title'),
    message: sentences.join(' '),
    actionLabel: t('queries.conflict.confirm'),
    blockReason: useWriteBlock({ requiresPhone: true }),
    isCancelling: cancellation.isPending,
    error: cancellation.error,
    cancelPaymentAndSend: () => {
      // Without a paymentId, someone else has released the invoice in the meantime.
      if (paymentId === null) onCancelled();
      else cancellation.mutate({ paymentId }, { onSuccess: () => onCancelled() });
    },
  };
}
