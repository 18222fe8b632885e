import { randomUUID } from 'node:crypto';
import { buildPaymentSigningPayload, type InvoiceInstruction, type Money } from '@bank/domain';
import { createApiKey } from '@bank/server/features/auth/apiKeys';
import type { ProcessorResult } from '@bank/server/ports/paymentProcessor';
import { createApiClient } from '../apiClient';
import { BUILDING_FIRM, DEMO_USERS } from './demoBusinesses';
import { onboardBusiness } from './onboardBusiness';
import { linkSeedPhone, type SeedPhone } from './seedPhone';
import type { SeedServer } from './seedServer';

export type SeedFirm = Awaited<ReturnType<typeof createSeedFirm>>;

export interface SeedEvent {
  date: string;
  /** Local time, HH:mm. */
  time: string;
  runEvent: () => Promise<unknown>;
}

export async function createSeedFirm(server: SeedServer) {
  const supplier = await onboardBusiness(server, BUILDING_FIRM);
  const { apiKey } = await createApiKey(server.database, { kind: 'bank' }, 'seed', server.getNow());
  const phones = {
    both: await linkSeedPhone(server, DEMO_USERS.both),
    payer: await linkSeedPhone(server, DEMO_USERS.payer),
    approver: await linkSeedPhone(server, DEMO_USERS.approver),
  };
  return { server, supplier, bank: createApiClient(server.url, apiKey).bank, phones };
}

export function findInvoices({ server }: SeedFirm, invoiceNumbers: string[]) {
  return server.database
    .selectFrom('invoices')
    .select(['id', 'currency'])
    .where('number', 'in', invoiceNumbers)
    .orderBy('number')
    .execute();
}

/** Reviews and signs an order from the account in the invoices' currency. Returns the order id. */
export async function submitOrder(
  firm: SeedFirm,
  phone: SeedPhone,
  order: { invoiceNumbers: string[]; executionDate: string; partAmount?: Money },
): Promise<string> {
  const api = await phone.signIn();
  const invoices = await findInvoices(firm, order.invoiceNumbers);
  const accounts = await api.accounts.listAccounts();
  const orderId = randomUUID();
  const instruction: InvoiceInstruction = {
    kind: 'invoices',
    sourceAccountId: accounts.find(({ currency }) => currency === invoices[0]?.currency)?.id ?? '',
    executionDate: order.executionDate,
    items: invoices.map(({ id }) => ({ invoiceId: id, amount: order.partAmount ?? null })),
  };
  const { quote } = await api.payments.reviewOrder({ orderId, instruction });
  const signature = phone.signPayload(buildPaymentSigningPayload('submit', quote.payments));
  await api.payments.submitOrder({ orderId, instruction, attemptId: randomUUID(), ...signature });
  return orderId;
}

export async function approveOrder({ phones: { approver } }: SeedFirm, orderId: string): Promise<void> {
  const { approvals } = await approver.signIn();
  const { quote } = await approvals.getApproval({ orderId });
  await approvals.approveOrder({
    orderId,
    ...approver.signPayload(buildPaymentSigningPayload('approve', quote.payments)),
  });
}

/** Dispatches the payment and reports `result`, by default "executed", as the bank would. */
export async function completePayment(
  { server }: SeedFirm,
  paymentId: string,
  result?: ProcessorResult,
): Promise<void> {
  await server.runJobs();
  await server.paymentProcessor.completePayment(paymentId, result);
}
