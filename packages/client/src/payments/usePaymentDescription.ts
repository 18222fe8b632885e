import type { PaymentDetail } from '@bank/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccounts } from '../accounts';
import { useApi } from '../api';
import { usePresentation } from '../presentation';
import { describeDraft } from './describeDraft';
import { describePayment, type PaymentDescription } from './describePayment';

export function usePaymentDescription(payment: PaymentDetail): PaymentDescription {
  const presentation = usePresentation();
  const { status, instruction, sourceAccountId } = payment;
  const sourceAccount = useAccounts().data?.find(({ id }) => id === sourceAccountId);
  const draftInstruction = status === 'draft' && instruction?.kind !== 'transfer' ? instruction : null;
  const invoices = useQuery(
    useApi().invoices.findInvoices.queryOptions({
      input: draftInstruction ? { invoiceIds: draftInstruction.items.map(({ invoiceId }) => invoiceId) } : skipToken,
      gcTime: 0,
    }),
  ).data;
  const description = describePayment(presentation, payment, sourceAccount);
  return draftInstruction && invoices
    ? describeDraft(presentation, description, draftInstruction, invoices)
    : description;
}
