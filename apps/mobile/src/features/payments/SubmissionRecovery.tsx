import { useSubmissionRecovery } from '@bank/client/payments';
import { router, usePathname } from 'expo-router';
import { openOrderResult } from './navigation';

/** Opens the result of a payment whose response was lost, as soon as the server confirms it. */
export function SubmissionRecovery() {
  const pathname = usePathname();
  useSubmissionRecovery((orderId) => {
    if (pathname.startsWith('/pay/')) openOrderResult(orderId);
    else if (pathname !== `/orders/${orderId}`) router.push(`/orders/${orderId}`);
  });
  return null;
}
