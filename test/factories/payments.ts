import { randomUUID } from 'node:crypto';
import { submitOrder } from '../../dev/signedOrders';
import { createEuros } from './money';

export * from '../../dev/signedOrders';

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
