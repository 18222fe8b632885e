import { randomUUID } from 'node:crypto';
import { buildPaymentSigningPayload } from '@bank/domain';
import { createEuros } from './firm';

export function createPayee(phone, overrides = {}) {
  return phone.api.payees.savePayee({
    payeeId: randomUUID(),
    name: 'Holzhandel Brandt',
    iban: 'DE89370400440532013000',
    currency: 'EUR',
    ...overrides,
  });
}

function buildOrder(firm, fields) {
  return {
    orderId: randomUUID(),
    instruction: { sourceAccountId: firm.accounts.EUR.id, executionDate: firm.getScope().today, ...fields },
  };
}

/** An invoice with an `amount` property is paid in part. */
export function buildInvoiceOrder(firm, invoices, overrides = {}) {
  return buildOrder(firm, {
    kind: 'invoices',
    items: invoices.map(({ id, amount = null }) => ({ invoiceId: id, amount })),
    ...overrides,
  });
}

export function buildTransferOrder(firm, payee, minorUnits, overrides = {}) {
  return buildOrder(firm, {
    kind: 'transfer',
    payeeId: payee.id,
    amount: createEuros(minorUnits),
    reference: 'Order 1042',
    ...overrides,
  });
}

export function signPayments(phone, action, payments) {
  const signedPayload = buildPaymentSigningPayload(action, payments);
  return { signedPayload, signature: phone.signPayload(signedPayload) };
}

/** Reviews and signs `order`, and returns the input of submitOrder. */
export async function signOrder(phone, order) {
  const { quote } = await phone.api.payments.reviewOrder(order);
  return { ...order, attemptId: randomUUID(), ...signPayments(phone, 'submit', quote.payments) };
}

export async function submitOrder(phone, order) {
  return phone.api.payments.submitOrder(await signOrder(phone, order));
}

export async function signApproval(phone, orderId) {
  const { quote } = await phone.api.approvals.getApproval({ orderId });
  return { orderId, ...signPayments(phone, 'approve', quote.payments) };
}

export async function approveOrder(phone, orderId) {
  return phone.api.approvals.approveOrder(await signApproval(phone, orderId));
}

/** Submits and dispatches a single payment, and returns its id. */
export async function dispatchOrder(server, phone, order) {
  await submitOrder(phone, order);
  await server.runJobs();
  return order.orderId;
}

/** Submits, dispatches and completes a single payment, and returns its id. */
export async function executeOrder(server, phone, order) {
  await server.paymentProcessor.completePayment(await dispatchOrder(server, phone, order));
  return order.orderId;
}
