import { skipToken, useQuery } from '@tanstack/react-query';
import { useApi } from '../api';
import { useOrderPayments } from '../payments';
import { useToday } from '../session';

/**
 * Follows an order that is decided on another device. `getApproval` fails for a decided order, so it is not a live
 * query: it is repeated only when the pending payments or the date change its figures.
 */
export function useDisplayedApproval(orderId: string) {
  const { approvals } = useApi();
  const paymentsQuery = useOrderPayments(orderId);
  const pendingCount = paymentsQuery.data?.filter(({ status }) => status === 'pending_approval').length;
  const approvalQuery = useQuery({
    queryKey: ['displayedApproval', orderId, pendingCount, useToday()],
    queryFn: pendingCount ? () => approvals.getApproval.call({ orderId }) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isLive: false },
  });
  return { paymentsQuery, approvalQuery, isDecided: pendingCount === 0 };
}
