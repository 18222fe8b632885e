import { randomUUID } from 'node:crypto';
import type { Money } from '@bank/domain';
import type { ProcessorResult } from '@bank/server/ports/paymentProcessor';
import { signInOnPhone, type HeadlessPhone } from '../headlessPhone';
import { submitOrder } from '../signedOrders';
import { BUILDING_FIRM, DEMO_PASSWORD, DEMO_USERS, type DemoUser } from './demoBusinesses';
import { onboardBusiness } from './onboardBusiness';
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
  function linkPhone(user: DemoUser): Promise<HeadlessPhone> {
    return signInOnPhone(server, { ...user, password: DEMO_PASSWORD }, { deviceName: 'Previous phone' });
  }
  const [both, payer, approver] = await Promise.all([
    linkPhone(DEMO_USERS.both),
    linkPhone(DEMO_USERS.payer),
    linkPhone(DEMO_USERS.approver),
  ]);
  return { server, supplier, accounts: await both.api.accounts.listAccounts(), phones: { both, payer, approver } };
}

export function findInvoices({ server }: SeedFirm, invoiceNumbers: string[]) {
  return server.database
    .selectFrom('invoices')
    .select(['id', 'currency'])
    .where('number', 'in', invoiceNumbers)
    .orderBy('number')
    .execute();
}

/** Submits an order on a signed-in `phone`, from the account in the invoices' currency. Returns the order id. */
export async function submitInvoiceOrder(
  firm: SeedFirm,
  phone: HeadlessPhone,
  order: { invoiceNumbers: string[]; executionDate: string; partAmount?: Money },
): Promise<string> {
  const invoices = await findInvoices(firm, order.invoiceNumbers);
  const orderId = randomUUID();
  await submitOrder(phone, {
    orderId,
    instruction: {
      kind: 'invoices',
      sourceAccountId: firm.accounts.find(({ currency }) => currency === invoices[0]?.currency)?.id ?? '',
      executionDate: order.executionDate,
      items: invoices.map(({ id }) => ({ invoiceId: id, amount: order.partAmount ?? null })),
    },
  });
  return orderId;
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
