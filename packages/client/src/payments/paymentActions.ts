import type { PaymentDetail, Profile } from '@bank/contract';
import { canCancelPayments, canDecidePayment } from '@bank/domain';

/** Returns what `user` can do with `payment`, apart from the limits of the device and the connection. */
export function getPaymentActions(
  { status, createdBy, instruction, isCancellable }: PaymentDetail,
  user: Profile['user'],
) {
  const canCreate = user.roles.includes('payer') && instruction !== null;
  return {
    canEditDraft: canCreate && status === 'draft' && createdBy.id === user.id,
    canStartAgain: canCreate && status !== 'draft',
    canDecide: status === 'pending_approval' && canDecidePayment(user, createdBy.id),
    canCancel: isCancellable && canCancelPayments(user),
    hasRemittanceAdvice: status === 'submitted' || status === 'executed',
  };
}
