import type { InvoiceSummary } from '@bank/contract';
import { calculateAmountDue, findInvoiceBlock, getMinimumMoney } from '@bank/domain';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../api';
import { usePresentation } from '../presentation';
import { useToast, useWriteBlock } from '../session';
import { useInvoiceOverview } from './useInvoiceOverview';

/** Returns the offer to apply unused credit to `invoice`, or null when there is none to apply. */
export function useCreditOffer(invoice: InvoiceSummary) {
  const { t, format, today } = usePresentation();
  const { showSuccess, showError } = useToast();
  const blockReason = useWriteBlock({ role: 'payer', blocksRootedDevice: true, requiresPhone: true });
  const credit = useInvoiceOverview().data?.unusedCredit.find(({ currency }) => currency === invoice.gross.currency);
  const mutation = useMutation(
    useApi().invoices.applyCredit.mutationOptions({
      onSuccess: ({ applied }) => showSuccess(t('invoices.credit.applied', { amount: format.formatMoney(applied) })),
      onError: (error) => showError(error),
    }),
  );
  if (!credit || findInvoiceBlock(invoice)) return null;
  const amount = format.formatMoney(getMinimumMoney(credit, calculateAmountDue(invoice, today).amountDue));
  return {
    message: t('invoices.credit.available', { amount: format.formatMoney(credit) }),
    confirmLabel: t('invoices.credit.apply', { amount }),
    actionLabel: t('invoices.credit.applyTo', { amount, number: invoice.number }),
    confirmation: t('invoices.credit.confirmation', { amount, number: invoice.number }),
    blockReason,
    isApplying: mutation.isPending,
    applyCredit: () => mutation.mutate({ invoiceId: invoice.id }),
  };
}
