import { useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from '../api';
import { cursorOptions, selectPageItems } from '../pagination';

export function useTransactions(accountId: string) {
  return useInfiniteQuery(
    useApi().accounts.listTransactions.infiniteOptions({
      input: (cursor: string | undefined) => ({ accountId, cursor }),
      ...cursorOptions,
      select: selectPageItems,
    }),
  );
}
