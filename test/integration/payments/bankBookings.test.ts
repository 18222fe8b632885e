import { randomUUID } from 'node:crypto';
import { listContradictingResults } from '@bank/server/features/payments/operatorTools';
import { expect, test } from 'vitest';
import { createBankApi, createEuros, createSignedInFirm } from '../../factories/firm';
import { buildDiscountTerms, issueInvoice } from '../../factories/invoices';
import { buildInvoiceOrder, dispatchOrder, executeOrder, submitOrder } from '../../factories/payments';
import { startMoneyTestServer } from '../../support/moneyTestServer';

const server = await startMoneyTestServer();
const bankApi = await createBankApi(server);

function buildBooking(type, amount, fields) {
  return { type, amount, bookingId: randomUUID(), currency: 'EUR', ...fields };
}

async function postBookings(...records) {
  return (await bankApi.postBookings({ records })).results.map(({ status, error }) => error ?? status);
}

test('transfers and charges are booked once, and a bad record is rejected alone', async () => {
  const firm = await createSignedInFirm(server, { balances: { EUR: 0 } });
  const { iban } = firm.accounts.EUR;
  const receipt = buildBooking('transfer', '250.10', { iban: iban.toLowerCase(), counterparty: 'Stadt Hamburg' });
  expect((await Promise.all([postBookings(receipt), postBookings(receipt)])).flat().sort()).toEqual([
    'created',
    'unchanged',
  ]);
  expect(
    await postBookings(
      { ...receipt, amount: '1' },
      buildBooking('charge', '1.005', { iban }),
      buildBooking('charge', '1', { iban, currency: 'USD' }),
      buildBooking('charge', 9.9, { iban }),
    ),
  ).toEqual([
    `bookingId: "${receipt.bookingId}" was already used for other content`,
    'amount: "1.005" has more decimals than the currency allows (EUR)',
    'currency: "USD" is not the account currency EUR',
    'created',
  ]);
  expect(await firm.getBalances()).toEqual({ available: 24_020, booked: 24_020 });
});

test('transactions are paged newest first', async () => {
  const firm = await createSignedInFirm(server, { balances: { EUR: 0 } });
  const { id: accountId, iban } = firm.accounts.EUR;
  const amounts = Array.from({ length: 60 }, (_, index) => index + 1);
  await postBookings(...amounts.map((amount) => buildBooking('transfer', amount, { iban })));
  const firstPage = await firm.phone.api.accounts.listTransactions({ accountId });
  const secondPage = await firm.phone.api.accounts.listTransactions({ accountId, cursor: firstPage.nextCursor });
  expect([firstPage.items.length, secondPage.nextCursor]).toEqual([50, null]);
  expect([...firstPage.items, ...secondPage.items].map(({ amount }) => amount.minorUnits / 100)).toEqual(
    amounts.toReversed(),
  );
});

test.each(['before', 'after'])(
  'a booked debit %s the status report leaves exactly the final amount booked',
  async (position) => {
    const firm = await createSignedInFirm(server);
    const invoice = await issueInvoice(server, firm, { currency: 'USD', gross: '100.00' });
    const paymentId = await dispatchOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
    const debit = buildBooking('payment_debit', '95.24', { paymentId: paymentId.replaceAll('-', ''), fxRate: '1.05' });
    if (position === 'after') await server.paymentProcessor.completePayment(paymentId);
    expect(await postBookings(debit, debit, { ...debit, bookingId: randomUUID(), amount: '99' })).toEqual([
      'created',
      'unchanged',
      expect.stringContaining('contradicts'),
    ]);
    await server.paymentProcessor.completePayment(paymentId);
    expect(await firm.phone.api.payments.getPayment({ paymentId })).toMatchObject({
      status: 'executed',
      fxRate: '1.05',
      debit: createEuros(9562),
    });
    expect(await firm.getBalances()).toEqual({ available: 9_990_438, booked: 9_990_438 });
  },
);

test.each([executeOrder, dispatchOrder])(
  'a return restores the money, reopens the invoice and reverses the discount (%o)',
  async (sendOrder) => {
    const firm = await createSignedInFirm(server);
    const { api } = firm.phone;
    const invoice = await issueInvoice(server, firm, buildDiscountTerms(firm));
    const paymentId = await sendOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
    const booking = buildBooking('payment_return', '980.00', { paymentId, reasonCode: 'AC04' });
    expect(await postBookings(booking, booking, { ...booking, bookingId: randomUUID() })).toEqual([
      'created',
      'unchanged',
      expect.stringContaining('contradicts'),
    ]);
    await server.paymentProcessor.completePayment(paymentId);

    expect(await firm.getBalances()).toEqual({ available: 10_000_000, booked: 10_000_000 });
    expect(await api.payments.getPayment({ paymentId })).toMatchObject({
      status: 'failed',
      failure: { code: 'closed_account', isReturned: true },
    });
    expect(await api.invoices.getInvoice({ invoiceId: invoice.id })).toMatchObject({
      status: 'open',
      outstanding: createEuros(100_000),
    });
    expect(await api.discounts.listReports({ from: '2027-01-01', to: '2027-12-31' })).toMatchObject([
      { totals: { captured: createEuros(0) } },
    ]);
    expect((await firm.supplierApi.listRemittances({})).items).toMatchObject([{ paymentId, status: 'returned' }]);
  },
);

test('a second debit or return of one payment is recorded for the operator', async () => {
  const firm = await createSignedInFirm(server);
  const paymentId = await dispatchOrder(
    server,
    firm.phone,
    buildInvoiceOrder(firm, [await issueInvoice(server, firm)]),
  );
  const types = ['payment_debit', 'payment_debit', 'payment_return', 'payment_return'];
  const rejection = expect.stringContaining('contradicts');
  expect(await postBookings(...types.map((type) => buildBooking(type, '1000', { paymentId })))).toEqual([
    'created',
    rejection,
    'created',
    rejection,
  ]);
  const contradictions = (await listContradictingResults(server.database)).filter((row) => row.paymentId === paymentId);
  expect(contradictions.map(({ reportedStatus }) => reportedStatus)).toEqual(['payment_debit', 'payment_return']);
});

test('a debit for a payment that was never sent is not booked', async () => {
  const firm = await createSignedInFirm(server);
  const { orderId } = await submitOrder(
    firm.phone,
    buildInvoiceOrder(firm, [await issueInvoice(server, firm, { gross: '6000.00' })]),
  );
  expect(await postBookings(buildBooking('payment_debit', '6000', { paymentId: orderId }))).toEqual([
    expect.stringContaining('contradicts'),
  ]);
  expect((await firm.getBalances()).booked).toBe(10_000_000);
});

test('the database refuses an unbalanced posting and any change to the ledger or the audit log', async () => {
  await createSignedInFirm(server);
  await expect(
    server.pool.query(`
      insert into ledger_entries (business_id, posting_id, bank_account, kind, amount, currency, booking_date)
      select business_id, id, 'fees', 'fee', 1, 'EUR', current_date from ledger_postings limit 1`),
  ).rejects.toThrow('do not add up to zero');
  for (const statement of [
    'update ledger_entries set amount = 1',
    'delete from ledger_postings',
    'delete from audit_events',
  ]) {
    await expect(server.pool.query(statement)).rejects.toThrow('append-only');
  }
});
