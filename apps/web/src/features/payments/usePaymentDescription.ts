import { useAccounts } from '@bank/client/accounts';
import { describePayment } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import type { PaymentDetail } from '@bank/contract';

export function usePaymentDescription(payment: PaymentDetail) {
  const presentation = usePresentation();
  const sourceAccount = useAccounts().data?.find(({ id }) => id === payment.sourceAccountId);
  return describePayment(presentation, payment, sourceAccount);
}
