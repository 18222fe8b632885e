import { randomUUID } from 'node:crypto';
import { listAuditEvents } from '@bank/server/features/audit/auditEvents';
import { describe, expect, test } from 'vitest';
import { createEuros, createSignedInFirm } from '../../factories/firm';
import { buildDiscountTerms, issueInvoice } from '../../factories/invoices';
import { buildInvoiceOrder, dispatchOrder, executeOrder, submitOrder } from '../../factories/payments';
import { countOutcomes } from '../../support/outcomes';
import { startMoneyTestServer } from '../../support/moneyTestServer';

const server = await startMoneyTestServer();

/** A firm with one invoice of 1,000.00 at 2%. */
async function createScenario() {
  const firm = await createSignedInFirm(server);
  const { invoices } = firm.phone.api;
  return {
    firm,
    invoices,
    invoice: await issueInvoice(server, firm, buildDiscountTerms(firm)),
    getDetail: ({ id }) => invoices.getInvoice({ invoiceId: id }),
    getCredit: async () => (await invoices.getOverview()).unusedCredit[0]?.minorUnits ?? 0,
    issueCreditNote: (gross, overrides = {}) =>
      issueInvoice(server, firm, { documentType: 'credit_note', gross, ...overrides }),
    applyEvent: async (event) => (await firm.supplierApi.applyEvents({ records: [event] })).results[0].status,
  };
}

function buildExternalPayment(invoice, amount) {
  return {
    type: 'external_payment',
    eventId: randomUUID(),
    invoiceNumber: invoice.number,
    amount,
    currency: 'EUR',
    date: '2027-01-04',
  };
}

describe('credit notes', () => {
  test('a credit note reduces its invoice and the discount base', async () => {
    const { firm, invoice, getDetail, getCredit, issueCreditNote } = await createScenario();
    const { number } = await issueCreditNote('100.00', { referencedNumber: invoice.number });
    expect(await getDetail(invoice)).toMatchObject({
      outstanding: createEuros(90_000),
      credits: [{ kind: 'credit_note', number }],
    });
    expect((await firm.phone.api.payments.reviewOrder(buildInvoiceOrder(firm, [invoice]))).quote.total).toEqual(
      createEuros(88_200),
    );
    expect(await getCredit()).toBe(0);
  });

  test('the remainder of a negative invoice is credit that settles another invoice with its discount', async () => {
    const { firm, invoices, invoice, getDetail, getCredit } = await createScenario();
    const small = await issueInvoice(server, firm, { gross: '200.00' });
    await issueInvoice(server, firm, { gross: '-1200.00', referencedNumber: small.number });
    expect((await getDetail(small)).status).toBe('paid');
    expect(await invoices.applyCredit({ invoiceId: invoice.id })).toEqual({ applied: createEuros(98_000) });
    expect(await getDetail(invoice)).toMatchObject({
      status: 'paid',
      paidParts: { credit: createEuros(98_000), discount: createEuros(2000) },
    });
    expect(await getCredit()).toBe(2000);
  });

  test('credit cannot be spent twice', async () => {
    const { firm, invoices, invoice, issueCreditNote } = await createScenario();
    const other = await issueInvoice(server, firm);
    await issueCreditNote('50.00');
    expect(
      await countOutcomes([invoice, other, invoice].map(({ id }) => invoices.applyCredit({ invoiceId: id }))),
    ).toEqual({ OK: 1, NO_CREDIT_AVAILABLE: 2 });
  });

  test('a credit note that arrives before its invoice is attached later', async () => {
    const { firm, getDetail, getCredit, issueCreditNote } = await createScenario();
    await issueCreditNote('100.00', { referencedNumber: 'LATE' });
    expect(await getCredit()).toBe(10_000);
    expect((await getDetail(await issueInvoice(server, firm, { number: 'LATE' }))).outstanding).toEqual(
      createEuros(90_000),
    );
    expect(await getCredit()).toBe(0);
  });

  test('reducing a credit note that was already applied reopens the difference', async () => {
    const { invoices, invoice, getDetail, getCredit, issueCreditNote } = await createScenario();
    const { number } = await issueCreditNote('300.00');
    await invoices.applyCredit({ invoiceId: invoice.id });
    await issueCreditNote('100.00', { number });
    expect((await getDetail(invoice)).outstanding).toEqual(createEuros(90_000));
    expect(await getCredit()).toBe(0);
  });

  test('an invoice loses its discount when the credit that settled it is taken back', async () => {
    const { firm, invoices, invoice, getDetail, issueCreditNote } = await createScenario();
    await issueCreditNote('980.00', { referencedNumber: 'LATE' });
    await invoices.applyCredit({ invoiceId: invoice.id });
    await issueInvoice(server, firm, { number: 'LATE' });
    expect(await getDetail(invoice)).toMatchObject({ status: 'open', outstanding: createEuros(100_000) });
  });

  test('credit on a voided invoice is taken back in one step', async () => {
    const { firm, invoices, invoice, getDetail, issueCreditNote, applyEvent } = await createScenario();
    const small = await issueInvoice(server, firm, { gross: '100.00' });
    const { number } = await issueCreditNote('110.00');
    for (const { id } of [small, invoice]) await invoices.applyCredit({ invoiceId: id });
    await applyEvent({ type: 'void', invoiceNumber: invoice.number });
    await issueCreditNote('99.99', { number });
    expect((await getDetail(small)).outstanding).toEqual(createEuros(1));
    expect(await listAuditEvents(server.database, firm.business.id, invoice.id)).toHaveLength(2);
  });

  test('voiding keeps the credit for a refunded prepayment', async () => {
    const { firm, getCredit, issueCreditNote, applyEvent } = await createScenario();
    const { number } = await issueInvoice(server, firm, { prepaid: '800.00' });
    await issueCreditNote('1000.00', { referencedNumber: number });
    await applyEvent({ type: 'void', invoiceNumber: number });
    expect(await getCredit()).toBe(80_000);
  });

  test('after dispatch the payment goes through and the excess becomes credit', async () => {
    const { firm, invoice, getDetail, getCredit, issueCreditNote } = await createScenario();
    const paymentId = await dispatchOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
    await issueCreditNote('100.00', { referencedNumber: invoice.number });
    await server.paymentProcessor.completePayment(paymentId);
    expect((await getDetail(invoice)).status).toBe('paid');
    expect(await getCredit()).toBe(10_000);
  });
});

describe('events', () => {
  test('voiding a paid invoice credits the cash and not the discount', async () => {
    const { firm, invoice, getDetail, getCredit, applyEvent } = await createScenario();
    await executeOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
    const event = { type: 'void', invoiceNumber: invoice.number };
    expect([
      await applyEvent(event),
      await applyEvent(event),
      await applyEvent({ ...event, invoiceNumber: 'NONE' }),
    ]).toEqual(['updated', 'unchanged', 'rejected']);
    expect(await getCredit()).toBe(98_000);
    expect(await getDetail(invoice)).toMatchObject({ withdrawal: 'voided', paidParts: { discount: createEuros(0) } });
  });

  test('a discounted payment made elsewhere settles the invoice once and cancels an unsent payment', async () => {
    const { firm, invoice, getDetail, getCredit, applyEvent } = await createScenario();
    await submitOrder(firm.phone, buildInvoiceOrder(firm, [invoice]));
    const event = buildExternalPayment(invoice, '980.00');
    expect([await applyEvent(event), await applyEvent(event), await applyEvent({ ...event, amount: '1' })]).toEqual([
      'created',
      'unchanged',
      'rejected',
    ]);
    expect(await getDetail(invoice)).toMatchObject({
      status: 'paid',
      paidParts: { elsewhere: createEuros(98_000), discount: createEuros(2000) },
    });
    expect((await firm.phone.api.payments.listPayments({})).items).toMatchObject([{ status: 'cancelled' }]);
    expect(await getCredit()).toBe(0);
  });

  test('a payment made elsewhere during dispatch earns the discount once', async () => {
    const { firm, invoice, getDetail, getCredit, applyEvent } = await createScenario();
    const paymentId = await dispatchOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
    await applyEvent(buildExternalPayment(invoice, '980.00'));
    await server.paymentProcessor.completePayment(paymentId);
    expect((await getDetail(invoice)).paidParts.discount).toEqual(createEuros(2000));
    expect(await getCredit()).toBe(98_000);
  });
});

describe('corrections', () => {
  function issueCorrection(firm, invoice, gross) {
    return issueInvoice(server, firm, { documentType: 'correction', referencedNumber: invoice.number, gross });
  }

  test('a correction inherits executed payments and the payment in transit', async () => {
    const { firm, invoice, getDetail } = await createScenario();
    await executeOrder(server, firm.phone, buildInvoiceOrder(firm, [{ ...invoice, amount: createEuros(30_000) }]));
    const paymentId = await dispatchOrder(
      server,
      firm.phone,
      buildInvoiceOrder(firm, [{ ...invoice, amount: createEuros(20_000) }]),
    );
    const correction = await issueCorrection(firm, invoice, '1200.00');
    expect(await getDetail(correction)).toMatchObject({
      reservedByPaymentId: paymentId,
      supersedes: { id: invoice.id },
    });
    await server.paymentProcessor.completePayment(paymentId);
    expect((await getDetail(correction)).outstanding).toEqual(createEuros(70_000));
    expect(await getDetail(invoice)).toMatchObject({
      outstanding: createEuros(0),
      paidAmount: createEuros(0),
      supersededBy: { id: correction.id },
    });
  });

  test('the correction of an invoice paid by card cannot be paid again', async () => {
    const { firm } = await createScenario();
    const correction = await issueCorrection(
      firm,
      await issueInvoice(server, firm, { collectionMethod: 'card' }),
      '900.00',
    );
    await expect(submitOrder(firm.phone, buildInvoiceOrder(firm, [correction]))).rejects.toMatchObject({
      code: 'INVOICE_COLLECTED',
    });
  });

  test.each([
    ['1000.00', 'before', 90_000],
    ['1000.00', 'after', 90_000],
    ['100.00', 'before', 80_000],
    ['100.00', 'after', 80_000],
  ])('a credit note of %s %s a correction to 900.00 leaves %i cents', async (amount, position, expected) => {
    const { firm, invoice, getDetail, getCredit, issueCreditNote } = await createScenario();
    if (position === 'before') await issueCreditNote(amount, { referencedNumber: invoice.number });
    const correction = await issueCorrection(firm, invoice, '900.00');
    if (position === 'after') await issueCreditNote(amount, { referencedNumber: invoice.number });
    expect([(await getDetail(correction)).outstanding.minorUnits, await getCredit()]).toEqual([expected, 0]);
  });

  test.each(['invoice', 'correction'])(
    'a reissued %s that states our payment as prepaid counts it once',
    async (documentType) => {
      const { firm, invoice, getDetail, getCredit } = await createScenario();
      await executeOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
      const number = documentType === 'invoice' ? invoice.number : 'CORRECTION';
      const reissued = await issueInvoice(server, firm, {
        documentType,
        number,
        referencedNumber: invoice.number,
        gross: '1200.00',
        prepaid: '1000.00',
      });
      expect([(await getDetail(reissued)).outstanding.minorUnits, await getCredit()]).toEqual([20_000, 0]);
    },
  );

  test('voiding a correction revives no older version, and the next correction replaces it', async () => {
    const { firm, invoices, invoice, applyEvent } = await createScenario();
    await issueCorrection(firm, invoice, '900.00');
    await applyEvent({ type: 'void', invoiceNumber: (await issueCorrection(firm, invoice, '800.00')).number });
    await issueInvoice(server, firm, { number: invoice.number, gross: '990.00' });
    expect((await invoices.listInvoices({})).items).toEqual([]);
    await issueInvoice(server, firm, { documentType: 'correction', referencedNumber: invoice.number, number: 'A' });
    expect((await invoices.listInvoices({})).items).toMatchObject([{ number: 'A' }]);
  });

  test('the draft that replaces an unsent payment pays the correction', async () => {
    const { firm, invoice } = await createScenario();
    const { payments } = firm.phone.api;
    await submitOrder(firm.phone, buildInvoiceOrder(firm, [invoice]));
    const correction = await issueCorrection(firm, invoice, '700.00');
    const [{ id: paymentId }] = (await payments.listPayments({ filter: 'drafts' })).items;
    expect(await payments.getPayment({ paymentId })).toMatchObject({
      amount: createEuros(70_000),
      instruction: { items: [{ invoiceId: correction.id }] },
    });
  });

  test.each(['ABCD', 'DCBA', 'CADB', 'BDAC'])(
    'one version is payable when a chain arrives in the order %s',
    async (order) => {
      const firm = await createSignedInFirm(server);
      const versions = {
        A: { issueDate: '2027-01-01' },
        B: { issueDate: '2027-01-02', documentType: 'correction', referencedNumber: 'A' },
        C: { issueDate: '2027-01-03', documentType: 'correction', referencedNumber: 'B' },
        D: { issueDate: '2027-01-04', documentType: 'correction', referencedNumber: 'A' },
      };
      for (const number of order) await issueInvoice(server, firm, { number, ...versions[number] });
      expect((await firm.phone.api.invoices.listInvoices({})).items).toMatchObject([{ number: 'D' }]);
    },
  );
});
