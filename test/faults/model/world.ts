import { randomUUID } from 'node:crypto';
import { savePayee } from '@bank/server/features/payees/payees';
import { createFirm, SUPPLIER } from '../../factories/firm';
import { createDeviceKey } from '../../factories/phone';
import { startTestServer } from '../../support/testServer';

/** A processor that never answers with a result, and in turn loses the request or the response. */
function createUnreliableProcessor() {
  const receivedPayments = new Map();
  let callCount = 0;
  return {
    receivedPayments,
    async submit(payment) {
      callCount += 1;
      if (callCount % 7 === 0) throw new Error('request was lost');
      receivedPayments.set(payment.id, [...(receivedPayments.get(payment.id) ?? []), payment]);
      if (callCount % 5 === 0) throw new Error('response was lost');
      return { status: 'processing', processorRef: payment.id };
    },
    getPaymentStatus: async (paymentId) =>
      receivedPayments.has(paymentId) ? { status: 'processing', processorRef: paymentId } : null,
  };
}

/** Creates the system under test, one firm on its own database, and the empty model of it. */
export async function createWorld() {
  const paymentProcessor = createUnreliableProcessor();
  const server = await startTestServer({ paymentProcessor });
  const balances = { EUR: 3_000_000, USD: 500_000 };
  const firm = await createFirm(server, { balances });
  const deviceKey = createDeviceKey();
  const device = { id: randomUUID(), publicKey: deviceKey.publicKey, isRooted: false };
  function createSession(user) {
    return { ...firm.getScope(), sessionId: device.id, user, device };
  }
  const payee = await savePayee(server.database, createSession(firm.owner), {
    ...SUPPLIER,
    currency: 'EUR',
    payeeId: randomUUID(),
  });
  const model = {
    /** Booked minor units by currency. */
    booked: { ...balances },
    /** By number: `{ record, payable, paidElsewhere, isVoided, supersededBy }`. */
    invoices: new Map(),
    /** By number: `{ amount, currency, referencedNumber }`. */
    creditNotes: new Map(),
    /** By id: `{ id, state, terms, user, input, firstResult, bookedDebit }`; `terms` are the last ones signed. */
    payments: new Map(),
  };
  return {
    server,
    dependencies: server.dependencies,
    database: server.database,
    paymentProcessor,
    firm,
    payee,
    deviceKey,
    createSession,
    model,
  };
}

/** Returns the model invoice that currently stands for `number`. */
export function findCurrentInvoice(model, number) {
  const invoice = model.invoices.get(number);
  return invoice?.supersededBy ? findCurrentInvoice(model, invoice.supersededBy) : invoice;
}

export function selectItem(items, choice) {
  return items[choice % items.length];
}

/** Selects among the items that satisfy `isPreferred` four times in five, so that most operations are valid. */
export function selectPreferredItem(items, choice, isPreferred) {
  return selectItem(choice % 5 === 0 ? items : items.filter(isPreferred), Math.floor(choice / 5));
}
