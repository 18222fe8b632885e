import { useQuery } from '@tanstack/react-query';
import { getErrorCode, useApi } from '../api';
import { getPagedQueryOptions, usePagedQuery } from '../pagination';

export function useApprovalCounts() {
  return useQuery(useApi().approvals.countApprovals.queryOptions());
}

/** `data` is the list of all loaded pending orders. */
export function useApprovalList() {
  return usePagedQuery(getPagedQueryOptions(useApi().approvals.listApprovals, {}));
}

/** `isDecided` means that the order was approved, rejected or cancelled; `query.data` is then outdated. */
export function useApproval(orderId: string) {
  const query = useQuery(useApi().approvals.getApproval.queryOptions({ input: { orderId } }));
  return { query, isDecided: query.isError && getErrorCode(query.error) === 'PAYMENT_NOT_PENDING' };
}
