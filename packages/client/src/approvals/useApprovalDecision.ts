import type { ApprovalDetail, ApprovalSummary } from '@bank/contract';
import { buildPaymentSigningPayload } from '@bank/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getErrorCode, useApi } from '../api';
import { useTranslation } from '../i18n';
import { usePresentation } from '../presentation';
import { useProfile, useSignPayload, useToast, useWriteBlock } from '../session';
import { isCoveredBySummary } from './isCoveredBySummary';

/** Returns the reasons why this user cannot approve or reject `approval` here and now. */
export function useDecisionBlocks(approval: ApprovalSummary | ApprovalDetail) {
  const { t } = useTranslation();
  const isApprover = useProfile().user.roles.includes('approver');
  const approveBlock = useWriteBlock({ blocksRootedDevice: true });
  const rejectBlock = useWriteBlock();
  const roleBlock = approval.canDecide ? null : t(isApprover ? 'errors.OWN_PAYMENT' : 'approvals.approverOnly');
  const fundsBlock = 'quote' in approval && !approval.hasSufficientFunds ? t('errors.INSUFFICIENT_FUNDS') : null;
  return { approveBlock: roleBlock ?? approveBlock ?? fundsBlock, rejectBlock: roleBlock ?? rejectBlock };
}

type ApprovalOutcome = 'decided' | 'detail_required' | 'not_decided';

export function useApproveOrder() {
  const { approvals } = useApi();
  const { t, format } = usePresentation();
  const queryClient = useQueryClient();
  const signPayload = useSignPayload();
  const { showError } = useToast();
  const mutationKey = approvals.approveOrder.mutationKey();

  async function signAndApprove(shown: ApprovalSummary | ApprovalDetail): Promise<ApprovalOutcome> {
    const { orderId } = shown;
    const approval = 'quote' in shown ? shown : await approvals.getApproval.call({ orderId });
    if (approval !== shown && !isCoveredBySummary(approval, shown)) return 'detail_required';
    const signedPayload = buildPaymentSigningPayload('approve', approval.quote.payments);
    const promptText = t('approvals.signPrompt', {
      amount: format.formatMoney(approval.quote.total),
      name: approval.destination.name,
    });
    const signature = await signPayload(signedPayload, promptText);
    await approvals.approveOrder.call({ orderId, signedPayload, signature });
    return 'decided';
  }

  const mutation = useMutation({ mutationKey, mutationFn: signAndApprove });

  /** Signs the figures of `shown`. A summary is approved only when its detail holds nothing more to read. */
  async function approveOrder(shown: ApprovalSummary | ApprovalDetail): Promise<ApprovalOutcome> {
    if (queryClient.isMutating({ mutationKey }) > 0) return 'not_decided';
    try {
      return await mutation.mutateAsync(shown);
    } catch (error) {
      showError(error);
      // The figures may have changed, or the approval may have arrived although its response did not.
      void queryClient.invalidateQueries({ queryKey: approvals.key() });
      return getErrorCode(error) === 'PAYMENT_NOT_PENDING' ? 'decided' : 'not_decided';
    }
  }

  return { approveOrder, pendingOrderId: mutation.isPending ? mutation.variables.orderId : null };
}
