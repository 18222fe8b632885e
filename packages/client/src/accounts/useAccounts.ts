import type { Account } from '@bank/contract';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../api';
import { usePreferences } from '../preferences';
import { findDefaultAccount } from './findDefaultAccount';

export function useAccounts() {
  return useQuery(useApi().accounts.listAccounts.queryOptions());
}

export function useDefaultAccount(currency?: string): Account | undefined {
  return findDefaultAccount(useAccounts().data ?? [], usePreferences().defaultAccountId, currency);
}
