import { useTranslation } from '@bank/client/i18n';
import { getPaymentActions, usePayment, usePaymentDescription } from '@bank/client/payments';
import { useProfile } from '@bank/client/session';
import type { PaymentDetail } from '@bank/contract';
import { useLocalSearchParams } from 'expo-router';
import { Button, QueryView, Screen } from '../../ui';
import { CancelPaymentButton } from './CancelPaymentButton';
import { OrderSummary } from './OrderSummary';
import { SecondaryPaymentActions, usePrimaryPaymentAction } from './PaymentActions';
import { PaymentHistory } from './PaymentHistory';

export function PaymentDetailScreen() {
  const { t } = useTranslation();
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const query = usePayment(paymentId);
  const payment = query.data;
  const primaryAction = usePrimaryPaymentAction(payment);
  const { user } = useProfile();
  const canCancel = payment && getPaymentActions(payment, user).canCancel;
  const footer = (primaryAction ?? canCancel) && (
    <>
      {canCancel && (
        <CancelPaymentButton
          paymentId={paymentId}
          scope="payment"
          total={payment.amount}
          recipientName={payment.destination.name}
        />
      )}
      {primaryAction && <Button {...primaryAction} />}
    </>
  );
  return (
    <Screen
      title={t('payments.detail.title')}
      footer={footer}
      onRefresh={query.refetch}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query}>{(data) => <PaymentContent payment={data} />}</QueryView>
    </Screen>
  );
}

function PaymentContent({ payment }: { payment: PaymentDetail }) {
  const description = usePaymentDescription(payment);
  return (
    <>
      <OrderSummary description={description} />
      <PaymentHistory history={description.history} />
      <SecondaryPaymentActions payment={payment} />
    </>
  );
}
