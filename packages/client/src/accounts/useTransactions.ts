import { useApi } from '../api';
import { getPagedQueryOptions, usePagedQuery } from '../pagination';

export function useTransactions(accountId: string) {
  return usePagedQuery(getPagedQueryOptions(useApi().accounts.listTransactions, { accountId }));
}
