import { useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../api';
import { useResultToasts } from '../forms';
import { useTranslation } from '../i18n';
import { useWriteBlock } from '../session';

export function usePayees() {
  return useQuery(useApi().payees.listPayees.queryOptions());
}

/** Returns the reason why this user cannot change payees here and now, or null. */
export function usePayeeBlock(): string | null {
  return useWriteBlock({ role: 'payer', blocksRootedDevice: true, requiresPhone: true });
}

export function useSavePayee() {
  const { t } = useTranslation();
  return useMutation(useApi().payees.savePayee.mutationOptions(useResultToasts(t('payees.saved'))));
}

export function useDeletePayee() {
  const { t } = useTranslation();
  return useMutation(useApi().payees.deletePayee.mutationOptions(useResultToasts(t('payees.deleted'))));
}
