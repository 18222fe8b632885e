import type { PaymentFilter } from '@bank/contract';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../api';
import { useResultToasts } from '../forms';
import { useTranslation } from '../i18n';
import { getPagedQueryOptions, usePagedQuery } from '../pagination';
import { useWriteBlock } from '../session';
import { useClearOrderForm } from './useOrderFields';

/** `data` is the list of all loaded payments. */
export function usePaymentList(filter: PaymentFilter) {
  return usePagedQuery(getPagedQueryOptions(useApi().payments.listPayments, { filter }));
}

export function usePayment(paymentId: string | undefined) {
  return useQuery(useApi().payments.getPayment.queryOptions({ input: paymentId ? { paymentId } : skipToken }));
}

export function useOrderPayments(orderId: string) {
  return useQuery(useApi().payments.listOrderPayments.queryOptions({ input: { orderId } }));
}

/** Returns the reason why this user cannot create a payment here and now, or null. */
export function usePaymentBlock(): string | null {
  return useWriteBlock({ role: 'payer', blocksRootedDevice: true });
}

export function useCancelPayment() {
  const { t } = useTranslation();
  return useMutation(useApi().payments.cancelPayment.mutationOptions(useResultToasts(t('payments.cancel.done'))));
}

/** With `isSilent`, only a failure shows a toast. */
export function useSaveDraft({ isSilent = false } = {}) {
  const { t } = useTranslation();
  const toasts = useResultToasts(t('payments.drafts.saved'));
  const clearOrderForm = useClearOrderForm();
  return useMutation(
    useApi().payments.saveDraft.mutationOptions({
      ...toasts,
      onSuccess: () => {
        clearOrderForm();
        if (!isSilent) toasts.onSuccess();
      },
    }),
  );
}

export function useDiscardDraft() {
  const { t } = useTranslation();
  return useMutation(useApi().payments.discardDraft.mutationOptions(useResultToasts(t('payments.drafts.discarded'))));
}
