import type { PaymentInstruction } from '@bank/domain';
import { router } from 'expo-router';

/** Closes the form and its Review, so that going back cannot reach an order that is already submitted. */
export function openOrderResult(orderId: string): void {
  closePaymentFlow();
  router.push(`/orders/${orderId}`);
}

export function openDrafts(): void {
  closePaymentFlow();
  router.navigate({ pathname: '/payments', params: { filter: 'drafts' } });
}

/** Opens the form of a draft, or a new form filled from a payment that did not go through. */
export function openOrderForm(kind: PaymentInstruction['kind'], paymentId: string): void {
  router.push({ pathname: `/pay/${kind}`, params: { paymentId } });
}

function closePaymentFlow(): void {
  if (router.canDismiss()) router.dismissAll();
}
