import { usePrepareOrder, type Order } from '@bank/client/payments';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function useOpenReview() {
  const prepareOrder = usePrepareOrder();
  return function openReview(order: Order, haveTermsChanged = false): void {
    Keyboard.dismiss();
    prepareOrder(order);
    router.navigate({
      pathname: '/pay/review',
      params: { orderId: order.orderId, ...(haveTermsChanged && { notice: 'changed' }) },
    });
  };
}
