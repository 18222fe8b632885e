import { useAccounts } from '@bank/client/accounts';
import { describePayment, getPaymentActions, usePayment } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import { useProfile } from '@bank/client/session';
import { useLocalSearchParams } from 'expo-router';
import { Button, QueryView, Screen } from '../../ui';
import { CancelPaymentButton } from './CancelPaymentButton';
import { OrderSummary } from './OrderSummary';
import { SecondaryPaymentActions, usePrimaryPaymentAction } from './PaymentActions';
import { PaymentHistory } from './PaymentHistory';

export function PaymentDetailScreen() {
  const presentation = usePresentation();
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const query = usePayment(paymentId);
  const payment = query.data;
  const sourceAccount = useAccounts().data?.find(({ id }) => id === payment?.sourceAccountId);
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
      title={presentation.t('payments.detail.title')}
      footer={footer}
      onRefresh={query.refetch}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query}>
        {(data) => {
          const description = describePayment(presentation, data, sourceAccount);
          return (
            <>
              <OrderSummary description={description} />
              <PaymentHistory history={description.history} />
              <SecondaryPaymentActions payment={data} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
