import { useTranslation } from '@bank/client/i18n';
import { useOrderPayments } from '@bank/client/payments';
import { router, useLocalSearchParams } from 'expo-router';
import { Button, navigateBack, QueryView, Screen } from '../../ui';
import { OrderResult } from './OrderResult';

export function OrderResultScreen() {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useOrderPayments(orderId);
  const footer = (
    <>
      {query.data?.length === 1 && (
        <Button
          label={t('payments.actions.viewDetails')}
          variant="secondary"
          onPress={() => router.replace(`/payments/${orderId}`)}
        />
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
