import { useTranslation } from '@bank/client/i18n';
import { useOrderPayments, usePayment } from '@bank/client/payments';
import { useProfile } from '@bank/client/session';
import { router, useLocalSearchParams } from 'expo-router';
import { Button, ButtonRow, navigateBack, QueryView, Screen } from '../../ui';
import { OrderResult } from './OrderResult';
import { usePrimaryPaymentAction } from './PaymentActions';

export function OrderResultScreen() {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useOrderPayments(orderId);
  const isSinglePayment = query.data?.length === 1;
  const nextAction = usePrimaryPaymentAction(usePayment(isSinglePayment ? orderId : undefined).data);
  const isCreator = useProfile().user.id === query.data?.[0]?.createdBy.id;
  const footer = (
    <>
      {isSinglePayment && (
        <ButtonRow>
          <Button
            label={t('payments.actions.viewDetails')}
            variant="secondary"
            onPress={() => router.replace(`/payments/${orderId}`)}
          />
          {isCreator && nextAction && <Button {...nextAction} variant="secondary" />}
        </ButtonRow>
      )}
      <Button label={t('common.done')} onPress={navigateBack} />
    </>
  );
  return (
    <Screen
      title={t('payments.result.title')}
      footer={footer}
      onRefresh={query.refetch}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query}>{(payments) => <OrderResult orderId={orderId} payments={payments} />}</QueryView>
    </Screen>
  );
}
