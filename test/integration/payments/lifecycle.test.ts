import { randomUUID } from 'node:crypto';
import { createMoney } from '@bank/domain';
import {
  listContradictingResults,
  listStuckPayments,
  resolvePayment,
} from '@bank/server/features/payments/operatorTools';
import { expect, test } from 'vitest';
import { createBankApi, createEuros, createSignedInFirm, SUPPLIER } from '../../factories/firm';
import { buildDiscountTerms, issueInvoice } from '../../factories/invoices';
import {
  buildInvoiceOrder,
  buildTransferOrder,
  createPayee,
  dispatchOrder,
  executeOrder,
  submitOrder,
} from '../../factories/payments';
import { startMoneyTestServer } from '../../support/moneyTestServer';

const server = await startMoneyTestServer();
const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const FAILED = { status: 'failed', processorRef: null, failureCode: 'refused', failureDetail: null };

async function createFirmWithInvoice() {
  const firm = await createSignedInFirm(server);
  return {
    firm,
    phone: firm.phone,
    api: firm.phone.api,
    invoice: await issueInvoice(server, firm, buildDiscountTerms(firm)),
  };
}

test('a discounted invoice is held, sent, booked and closed', async () => {
  const { firm, phone, api, invoice } = await createFirmWithInvoice();
  const paymentId = await dispatchOrder(server, phone, buildInvoiceOrder(firm, [invoice]));
  expect(await firm.getBalances()).toEqual({ available: 9_902_000, booked: 10_000_000 });
  expect(server.listSubmissions(paymentId)).toMatchObject([
    { amount: createEuros(98_000), destination: SUPPLIER, reference: invoice.number },
  ]);
  expect(await api.invoices.getInvoice({ invoiceId: invoice.id })).toMatchObject({
    status: 'open',
    reservedByPaymentId: paymentId,
  });

  await server.paymentProcessor.completePayment(paymentId);
  expect(await firm.getBalances()).toEqual({ available: 9_902_000, booked: 9_902_000 });
  expect(await api.invoices.getInvoice({ invoiceId: invoice.id })).toMatchObject({
    status: 'paid',
    reservedByPaymentId: null,
    paidAmount: createEuros(100_000),
    paidParts: { cash: createEuros(98_000), discount: createEuros(2000) },
  });
  expect((await api.discounts.listDiscounts(YEAR)).items).toMatchObject([
    { type: 'early_payment', amount: createEuros(2000), invoiceId: invoice.id },
  ]);
  const payment = await api.payments.getPayment({ paymentId });
  expect(payment.history.map(({ type }) => type)).toEqual(['submitted', 'dispatched', 'executed']);
  expect(payment.processorRef).toMatch(/^DEMO-/);
});

test('a part payment earns no discount, and the settling payment earns all of it', async () => {
  const { firm, phone, api, invoice } = await createFirmWithInvoice();
  await executeOrder(server, phone, buildInvoiceOrder(firm, [{ ...invoice, amount: createEuros(40_000) }]));
  expect(await api.invoices.getInvoice({ invoiceId: invoice.id })).toMatchObject({
    status: 'part_paid',
    outstanding: createEuros(60_000),
  });
  expect((await api.discounts.listDiscounts(YEAR)).items).toEqual([]);
  await expect(
    submitOrder(phone, buildInvoiceOrder(firm, [{ ...invoice, amount: createEuros(58_001) }])),
  ).rejects.toMatchObject({ code: 'AMOUNT_ABOVE_DUE' });

  await executeOrder(server, phone, buildInvoiceOrder(firm, [invoice]));
  expect((await firm.getBalances()).booked).toBe(9_902_000);
  expect((await api.invoices.getInvoice({ invoiceId: invoice.id })).status).toBe('paid');
});

test('duplicate and late callbacks give one posting and one discount', async () => {
  const { firm, phone, api, invoice } = await createFirmWithInvoice();
  const paymentId = await dispatchOrder(server, phone, buildInvoiceOrder(firm, [invoice]));
  await Promise.all([
    server.paymentProcessor.completePayment(paymentId),
    server.paymentProcessor.completePayment(paymentId),
  ]);
  await server.paymentProcessor.completePayment(paymentId, FAILED);

  expect((await api.payments.getPayment({ paymentId })).status).toBe('executed');
  const { items } = await api.accounts.listTransactions({ accountId: firm.accounts.EUR.id });
  expect(items.map(({ amount }) => amount.minorUnits)).toEqual([-98_000, 10_000_000]);
  expect((await api.discounts.listDiscounts(YEAR)).items).toHaveLength(1);
  expect(await listContradictingResults(server.database)).toContainEqual(
    expect.objectContaining({ paymentId, reportedStatus: 'failed' }),
  );
});

test('a callback without the secret of the processor is refused', async () => {
  const response = await fetch(`${server.url}/bank/payment-status`, { method: 'POST', body: '[]' });
  expect(response.status).toBe(401);
});

test('a refusal releases the funds and the invoice, and tells the creator', async () => {
  const { firm, phone, api, invoice } = await createFirmWithInvoice();
  const paymentId = await executeOrder(
    server,
    phone,
    buildInvoiceOrder(firm, [{ ...invoice, amount: createEuros(1313) }]),
  );
  await server.runJobs();
  expect(await api.payments.getPayment({ paymentId })).toMatchObject({
    status: 'failed',
    failure: { code: 'closed_account' },
  });
  expect(await firm.getBalances()).toEqual({ available: 10_000_000, booked: 10_000_000 });
  expect((await api.invoices.getInvoice({ invoiceId: invoice.id })).reservedByPaymentId).toBeNull();
  expect(server.smsSender.listTexts(firm.owner.phone).at(-1)).toContain(paymentId);
});

test('a timeout keeps the hold and the reservation until polling finds the result', async () => {
  const { firm, phone, api, invoice } = await createFirmWithInvoice();
  const paymentId = await dispatchOrder(
    server,
    phone,
    buildInvoiceOrder(firm, [{ ...invoice, amount: createEuros(1414) }]),
  );
  expect(await api.payments.getPayment({ paymentId })).toMatchObject({ status: 'submitted', isScheduled: false });
  expect((await firm.getBalances()).available).toBe(9_998_586);
  await expect(submitOrder(phone, buildInvoiceOrder(firm, [invoice]))).rejects.toMatchObject({
    code: 'INVOICE_RESERVED',
  });
  await expect(api.payments.cancelPayment({ paymentId })).rejects.toMatchObject({ code: 'PAYMENT_NOT_CANCELLABLE' });

  server.clock.advanceSeconds(60);
  await server.runPeriodicTasks();
  expect((await api.payments.getPayment({ paymentId })).status).toBe('executed');
  expect(server.listSubmissions(paymentId)).toHaveLength(1);
});

test('the sweep dispatches a payment whose job was lost', async () => {
  const { firm, phone, invoice } = await createFirmWithInvoice();
  const { orderId } = await submitOrder(phone, buildInvoiceOrder(firm, [invoice]));
  await server.pool.query('select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))');
  server.clock.advanceSeconds(60);
  await server.runPeriodicTasks();
  expect(server.listSubmissions(orderId)).toHaveLength(1);
});

test('a job that a dead process had locked runs again', async () => {
  const { owner } = await createSignedInFirm(server);
  await server.pool.query(
    "update graphile_worker._private_jobs set locked_by = 'dead', locked_at = now() - interval '6 minutes'",
  );
  await server.runJobs();
  const previousCount = server.smsSender.listTexts(owner.phone).length;
  await server.runPeriodicTasks();
  expect(server.smsSender.listTexts(owner.phone)).toHaveLength(previousCount + 1);
});

test('a scheduled payment shows the lost discount, holds nothing and is sent on its date', async () => {
  const { firm, phone, api, invoice } = await createFirmWithInvoice();
  const order = buildInvoiceOrder(firm, [invoice], { executionDate: '2027-01-09' });
  expect(await api.payments.reviewOrder(order)).toMatchObject({
    lostDiscount: createEuros(2000),
    quote: { total: createEuros(100_000) },
  });
  const paymentId = await dispatchOrder(server, phone, order);
  expect(await api.payments.getPayment({ paymentId })).toMatchObject({
    status: 'submitted',
    isScheduled: true,
    isCancellable: true,
  });

  server.clock.setTime('2027-01-08T22:58:00Z');
  await server.runPeriodicTasks();
  expect(server.listSubmissions(paymentId)).toEqual([]);
  expect((await firm.getBalances()).available).toBe(10_000_000);

  server.clock.setTime('2027-01-08T23:00:00Z');
  await server.runPeriodicTasks();
  expect(server.listSubmissions(paymentId)).toHaveLength(1);
  expect((await firm.getBalances()).available).toBe(9_900_000);
});

test('a scheduled payment without funds on its date fails', async () => {
  const firm = await createSignedInFirm(server, { balances: { EUR: 100_000 } });
  const payee = await createPayee(firm.phone);
  const paymentId = await dispatchOrder(
    server,
    firm.phone,
    buildTransferOrder(firm, payee, 80_000, { executionDate: '2027-01-05' }),
  );
  await executeOrder(server, firm.phone, buildTransferOrder(firm, payee, 20_001));
  await server.advanceDays(1, firm.phone);
  await server.runPeriodicTasks();
  expect(await firm.phone.api.payments.getPayment({ paymentId })).toMatchObject({
    status: 'failed',
    failure: { code: 'insufficient_funds' },
  });
  expect(server.listSubmissions(paymentId)).toEqual([]);
  expect(server.smsSender.listTexts(firm.owner.phone).at(-1)).toContain(paymentId);
});

test('funds are checked again at dispatch', async () => {
  const firm = await createSignedInFirm(server, { balances: { EUR: 100_000 } });
  const { orderId } = await submitOrder(firm.phone, buildTransferOrder(firm, await createPayee(firm.phone), 100_000));
  const bankApi = await createBankApi(server);
  await bankApi.postBookings({
    records: [
      { type: 'charge', bookingId: randomUUID(), iban: firm.accounts.EUR.iban, amount: '0.01', currency: 'EUR' },
    ],
  });
  await server.runJobs();
  expect(server.listSubmissions(orderId)).toEqual([]);
  expect(await firm.getBalances()).toEqual({ available: 99_999, booked: 99_999 });
});

test('a cancelled payment releases everything and never reaches the processor', async () => {
  const { firm, phone, api, invoice } = await createFirmWithInvoice();
  const { orderId: paymentId } = await submitOrder(phone, buildInvoiceOrder(firm, [invoice]));
  await api.payments.cancelPayment({ paymentId });
  await api.payments.cancelPayment({ paymentId });
  await server.runJobs();
  expect(server.listSubmissions(paymentId)).toEqual([]);
  expect((await firm.getBalances()).available).toBe(10_000_000);
  expect((await api.payments.listPayments({ filter: 'not_paid' })).items).toMatchObject([
    { id: paymentId, status: 'cancelled' },
  ]);
  await expect(submitOrder(phone, buildInvoiceOrder(firm, [invoice]))).resolves.toMatchObject({ status: 'submitted' });
});

test('the final debit of a conversion is booked even above the hold', async () => {
  const firm = await createSignedInFirm(server, { balances: { EUR: 9985 } });
  const payee = await createPayee(firm.phone, {
    iban: null,
    accountNumber: '123456789',
    bic: 'CHASUS33',
    clearingCode: '021000021',
    town: 'New York',
    country: 'US',
    currency: 'USD',
  });
  const paymentId = await dispatchOrder(
    server,
    firm.phone,
    buildTransferOrder(firm, payee, 0, { amount: createMoney(10_000, 'USD') }),
  );
  // 100 USD at 1.0585 is 94.47 EUR; the fee is 5.00 plus 0.40%.
  expect(await firm.phone.api.payments.getPayment({ paymentId })).toMatchObject({
    type: 'international',
    fee: createEuros(538),
    debit: createEuros(9985),
    isDebitEstimated: true,
  });

  await server.paymentProcessor.completePayment(paymentId, {
    status: 'executed',
    processorRef: null,
    convertedAmount: createEuros(9524),
    fxRate: '1.05',
  });
  expect(await firm.phone.api.payments.getPayment({ paymentId })).toMatchObject({
    debit: createEuros(10_062),
    fxRate: '1.05',
    isDebitEstimated: false,
  });
  expect(await firm.getBalances()).toEqual({ available: -77, booked: -77 });
});

test('the operator can list and resolve a payment that has no result', async () => {
  const { firm, phone, api, invoice } = await createFirmWithInvoice();
  const paymentId = await dispatchOrder(server, phone, buildInvoiceOrder(firm, [invoice]));
  expect(await listStuckPayments(server.database, server.clock.getNow())).toContainEqual(
    expect.objectContaining({ paymentId }),
  );
  const resolution = { paymentId, result: FAILED, operator: 'operator', reason: 'The bank never received it' };
  await resolvePayment(server.dependencies, resolution);
  expect((await api.payments.getPayment({ paymentId })).status).toBe('failed');
  await expect(resolvePayment(server.dependencies, resolution)).rejects.toMatchObject({ code: 'CONFLICT' });
});
