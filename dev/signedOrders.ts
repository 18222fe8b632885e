import { randomUUID } from 'node:crypto';
import { buildPaymentSigningPayload } from '@bank/domain';
import type { ApiClient } from './apiClient';
import type { HeadlessPhone } from './headlessPhone';

type OrderInput = Parameters<ApiClient['payments']['reviewOrder']>[0];

export function signPayments(phone: HeadlessPhone, ...content: Parameters<typeof buildPaymentSigningPayload>) {
  const signedPayload = buildPaymentSigningPayload(...content);
  return { signedPayload, signature: phone.signPayload(signedPayload) };
}

/** Reviews and signs `order`, and returns the input of submitOrder. */
export async function signOrder(phone: HeadlessPhone, order: OrderInput) {
  const { quote } = await phone.api.payments.reviewOrder(order);
  return { ...order, attemptId: randomUUID(), ...signPayments(phone, 'submit', quote.payments) };
}

export async function submitOrder(phone: HeadlessPhone, order: OrderInput) {
  return phone.api.payments.submitOrder(await signOrder(phone, order));
}

export async function signApproval(phone: HeadlessPhone, orderId: string) {
  const { quote } = await phone.api.approvals.getApproval({ orderId });
  return { orderId, ...signPayments(phone, 'approve', quote.payments) };
}

export async function approveOrder(phone: HeadlessPhone, orderId: string) {
  return phone.api.approvals.approveOrder(await signApproval(phone, orderId));
}
