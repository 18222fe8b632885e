import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createSignedInFirm } from '../../factories/firm';
import { issueInvoice } from '../../factories/invoices';
import { buildInvoiceOrder, dispatchOrder, submitOrder } from '../../factories/payments';
import { startMoneyTestServer } from '../../support/moneyTestServer';

const server = await startMoneyTestServer();

async function createScenario() {
  const firm = await createSignedInFirm(server);
  const invoice = await issueInvoice(server, firm);
  return {
    firm,
    invoice,
    queries: firm.phone.api.invoiceQueries,
    input: {
      invoiceId: invoice.id,
      queryId: randomUUID(),
      reason: 'price',
      lineIndex: 0,
      message: 'We agreed on 950.00.',
    },
    getStatus: async () => (await firm.phone.api.invoices.getInvoice({ invoiceId: invoice.id })).status,
  };
}

test('only an open query blocks payment, through answer, reply and close', async () => {
  const { firm, invoice, queries, input, getStatus } = await createScenario();
  const { queryId } = input;
  expect(await queries.createQuery(input)).toEqual(await queries.createQuery(input));
  await issueInvoice(server, firm, { number: invoice.number, gross: '990.00' });
  await expect(submitOrder(firm.phone, buildInvoiceOrder(firm, [invoice]))).rejects.toMatchObject({
    code: 'INVOICE_QUERIED',
  });
  expect((await firm.supplierApi.listQueries({ status: 'open' })).items).toMatchObject([
    { invoiceNumber: invoice.number, line: { description: 'Portland cement 25 kg' } },
  ]);

  await firm.supplierApi.answerQuery({ queryId, author: 'Sales', text: 'That offer has ended.' });
  await server.runJobs();
  expect(await getStatus()).toBe('open');
  expect(server.smsSender.listTexts(firm.owner.phone).at(-1)).toContain(invoice.number);

  const reply = { queryId, replyId: randomUUID(), text: 'It runs until March.' };
  await Promise.all([queries.replyToQuery(reply), queries.replyToQuery(reply)]);
  expect(await getStatus()).toBe('queried');

  await firm.supplierApi.closeQuery({ queryId });
  expect(await getStatus()).toBe('open');
  expect(await queries.listQueries(input)).toMatchObject([
    { status: 'closed', replies: [{ side: 'supplier' }, { side: 'user' }] },
  ]);
  await expect(queries.replyToQuery({ queryId, text: 'Hello?' })).rejects.toMatchObject({ code: 'QUERY_CLOSED' });
});

test('an invoice stays queried while any query is open', async () => {
  const { queries, input, getStatus } = await createScenario();
  await queries.createQuery(input);
  await queries.createQuery({ ...input, queryId: randomUUID() });
  await queries.closeQuery(input);
  expect(await getStatus()).toBe('queried');
});

test('an unsent payment must be cancelled first, and a sent one does not prevent a query', async () => {
  const { firm, invoice, queries, input } = await createScenario();
  const { orderId } = await submitOrder(firm.phone, buildInvoiceOrder(firm, [invoice]));
  await expect(queries.createQuery(input)).rejects.toMatchObject({ code: 'INVOICE_RESERVED' });
  await firm.phone.api.payments.cancelPayment({ paymentId: orderId });
  await dispatchOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
  expect((await queries.createQuery(input)).status).toBe('open');
});

test('the message has 10 to 1,000 characters and the line must exist', async () => {
  const { queries, input } = await createScenario();
  for (const change of [{ message: ' 123456789 ' }, { message: 'x'.repeat(1001) }, { lineIndex: 1 }]) {
    await expect(queries.createQuery({ ...input, ...change })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  }
  expect((await queries.createQuery({ ...input, message: '🧱'.repeat(1000) })).status).toBe('open');
});
