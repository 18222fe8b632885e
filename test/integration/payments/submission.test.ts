import { randomUUID } from 'node:crypto';
import { acceptSubmissions } from '@bank/server/features/payments/acceptSubmissions';
import { afterAll, describe, expect, test } from 'vitest';
import { createEuros, createSignedInFirm } from '../../factories/firm';
import { buildDiscountTerms, issueInvoice } from '../../factories/invoices';
import {
  buildInvoiceOrder,
  buildTransferOrder,
  createPayee,
  signOrder,
  signPayments,
  submitOrder,
} from '../../factories/payments';
import { createDeviceKey, signInOnPhone } from '../../factories/phone';
import { createTestApiClient } from '../../support/apiClient';
import { countOutcomes } from '../../support/outcomes';
import { startMoneyTestServer } from '../../support/moneyTestServer';
import { startTestServer } from '../../support/testServer';

const server = await startMoneyTestServer();
const secondServer = await startTestServer({ peer: server });
afterAll(() => secondServer.close());

function submitToBothServers(phone, submissions) {
  const clients = [phone.api, createTestApiClient(secondServer.url, phone.getHeaders)];
  return countOutcomes(submissions.map((submission, index) => clients[index % 2].payments.submitOrder(submission)));
}

async function createSignedTransfer(minorUnits = 10_000, options?) {
  const firm = await createSignedInFirm(server, options);
  const payee = await createPayee(firm.phone);
  const order = buildTransferOrder(firm, payee, minorUnits);
  return { firm, payee, order, payments: firm.phone.api.payments, submission: await signOrder(firm.phone, order) };
}

describe('concurrency', () => {
  test('of 100 payments with funds for 10, exactly 10 are accepted', async () => {
    const { firm, payee } = await createSignedTransfer(1, { balances: { EUR: 100_000 } });
    const submissions = await Promise.all(
      Array.from({ length: 100 }, () => signOrder(firm.phone, buildTransferOrder(firm, payee, 10_000))),
    );
    expect(await submitToBothServers(firm.phone, submissions)).toEqual({ OK: 10, INSUFFICIENT_FUNDS: 90 });
    expect(await firm.getBalances()).toEqual({ available: 0, booked: 100_000 });
  });

  test('of 10 payments of one invoice from different accounts, one is accepted', async () => {
    const firm = await createSignedInFirm(server, { balances: { EUR: 10_000_000, USD: 10_000_000, GBP: 10_000_000 } });
    const invoice = await issueInvoice(server, firm);
    const accounts = Object.values(firm.accounts);
    const orders = Array.from({ length: 10 }, (_, index) =>
      buildInvoiceOrder(firm, [invoice], { sourceAccountId: accounts[index % 3].id }),
    );
    const submissions = await Promise.all(orders.map((order) => signOrder(firm.phone, order)));
    expect(await submitToBothServers(firm.phone, submissions)).toEqual({ OK: 1, INVOICE_RESERVED: 9 });
  });

  test('concurrent repeats of a payment of the whole balance all return the first result', async () => {
    const { firm, submission } = await createSignedTransfer(10_000, { balances: { EUR: 10_000 } });
    expect(await submitToBothServers(firm.phone, Array(30).fill(submission))).toEqual({ OK: 30 });
    await server.runJobs();
    expect(server.listSubmissions(submission.orderId)).toHaveLength(1);
  });
});

describe('idempotency', () => {
  test('a duplicate in the same batch returns the first result, although that used up the funds', async () => {
    const { firm, submission: input } = await createSignedTransfer(10_000, { balances: { EUR: 10_000 } });
    const submission = { session: { ...firm.getScope(), user: firm.owner }, input, contentHash: 'hash' };
    const results = await acceptSubmissions(server.dependencies, [submission, submission]);
    expect(results).toEqual(Array(2).fill({ orderId: input.orderId, status: 'submitted' }));
  });

  test('a repeat returns the first result, even on a later day after execution', async () => {
    const { firm, payments, submission } = await createSignedTransfer();
    const firstResult = await payments.submitOrder(submission);
    await server.runJobs();
    await server.paymentProcessor.completePayment(submission.orderId);
    await server.advanceDays(1, firm.phone);
    expect(await payments.submitOrder(submission)).toEqual(firstResult);
    expect((await firm.getBalances()).available).toBe(9_990_000);
  });

  test('the same id with other content, or from another business, is a conflict', async () => {
    const { firm, payee, payments, submission } = await createSignedTransfer();
    const { orderId } = await payments.submitOrder(submission);
    await expect(
      submitOrder(firm.phone, { ...buildTransferOrder(firm, payee, 10_001), orderId }),
    ).rejects.toMatchObject({ code: 'PAYMENT_ID_CONFLICT' });
    await expect(payments.saveDraft(submission)).rejects.toMatchObject({ code: 'PAYMENT_ID_CONFLICT' });
    const other = await createSignedTransfer();
    await expect(submitOrder(other.firm.phone, { ...other.order, orderId })).rejects.toMatchObject({
      code: 'PAYMENT_ID_CONFLICT',
    });
  });

  test('resolving a submission that has not arrived leaves a draft and refuses the delayed request', async () => {
    const { firm, order, payments, submission } = await createSignedTransfer();
    expect(await payments.resolveSubmission(submission)).toEqual({ isAccepted: false });
    await expect(payments.submitOrder(submission)).rejects.toMatchObject({ code: 'SUBMISSION_ABANDONED' });
    expect(await payments.getPayment({ paymentId: order.orderId })).toMatchObject({
      status: 'draft',
      instruction: order.instruction,
    });

    await submitOrder(firm.phone, order);
    expect(await payments.resolveSubmission(submission)).toEqual({ isAccepted: true });
  });

  test('a resolution that races its submission agrees with the outcome', async () => {
    const { firm, payee, payments } = await createSignedTransfer();
    for (let index = 0; index < 20; index += 1) {
      const submission = await signOrder(firm.phone, buildTransferOrder(firm, payee, 100));
      const [submitted, resolved] = await Promise.allSettled([
        payments.submitOrder(submission),
        payments.resolveSubmission(submission),
      ]);
      expect(submitted.reason?.code ?? 'accepted').toBe(
        resolved.value.isAccepted ? 'accepted' : 'SUBMISSION_ABANDONED',
      );
    }
  });
});

describe('signature', () => {
  test('a signature by another key is refused', async () => {
    const { payments, submission } = await createSignedTransfer();
    const signature = createDeviceKey().signPayload(submission.signedPayload);
    await expect(payments.submitOrder({ ...submission, signature })).rejects.toMatchObject({
      code: 'INVALID_SIGNATURE',
    });
  });

  test('a signature over any other term or action is refused', async () => {
    const { firm, order, payments, submission } = await createSignedTransfer();
    const [terms] = (await payments.reviewOrder(order)).quote.payments;
    const changes = [
      { amount: createEuros(10_001) },
      { destination: { ...terms.destination, iban: 'DE02120300000000202051' } },
      { fee: createEuros(1) },
      { executionDate: '2027-01-05' },
      { reference: 'Other' },
      { sourceAccountId: randomUUID() },
      { paymentId: randomUUID() },
    ];
    const signatures = [
      signPayments(firm.phone, 'approve', [terms]),
      ...changes.map((change) => signPayments(firm.phone, 'submit', [{ ...terms, ...change }])),
    ];
    expect(
      await countOutcomes(signatures.map((signature) => payments.submitOrder({ ...submission, ...signature }))),
    ).toEqual({ TERMS_CHANGED: 8 });
  });

  test('an invoice that changed after Review is not paid at the old figures', async () => {
    const firm = await createSignedInFirm(server);
    const invoice = await issueInvoice(server, firm);
    const submission = await signOrder(firm.phone, buildInvoiceOrder(firm, [invoice]));
    await issueInvoice(server, firm, { number: invoice.number, gross: '1200.00' });
    await expect(firm.phone.api.payments.submitOrder(submission)).rejects.toMatchObject({ code: 'TERMS_CHANGED' });
  });
});

describe('drafts', () => {
  test('a draft reserves nothing, stays editable and belongs to its creator', async () => {
    const firm = await createSignedInFirm(server);
    const { payments, invoices } = firm.phone.api;
    const invoice = await issueInvoice(server, firm, buildDiscountTerms(firm));
    const order = buildInvoiceOrder(firm, [invoice]);
    await payments.saveDraft({
      ...buildInvoiceOrder(firm, [{ ...invoice, amount: createEuros(5) }]),
      orderId: order.orderId,
    });
    await payments.saveDraft(order);
    expect((await payments.listPayments({})).items).toMatchObject([
      { status: 'draft', amount: createEuros(98_000), invoiceCount: 1 },
    ]);
    expect((await invoices.getInvoice({ invoiceId: invoice.id })).reservedByPaymentId).toBeNull();

    const payerPhone = await signInOnPhone(server, firm.payer);
    await expect(payerPhone.api.payments.saveDraft(order)).rejects.toMatchObject({ code: 'NOT_DRAFT_CREATOR' });
    await expect(submitOrder(payerPhone, order)).rejects.toMatchObject({ code: 'PAYMENT_ID_CONFLICT' });

    await submitOrder(firm.phone, order);
    expect((await payments.getPayment({ paymentId: order.orderId })).history.map(({ type }) => type)).toEqual([
      'drafted',
      'submitted',
    ]);
  });

  test('a discarded draft leaves the list and cannot be submitted', async () => {
    const { order, payments, submission } = await createSignedTransfer();
    await payments.saveDraft(order);
    await payments.discardDraft({ orderId: order.orderId });
    expect((await payments.listPayments({})).items).toEqual([]);
    await expect(payments.submitOrder(submission)).rejects.toMatchObject({ code: 'PAYMENT_ID_CONFLICT' });
  });
});

describe('payees', () => {
  test('a payment keeps its snapshot of the payee and blocks deletion until it ends', async () => {
    const { firm, payee, payments, submission } = await createSignedTransfer();
    const { payees } = firm.phone.api;
    await payments.submitOrder(submission);
    await createPayee(firm.phone, { payeeId: payee.id, iban: 'DE02120300000000202051' });
    await expect(payees.deletePayee({ payeeId: payee.id })).rejects.toMatchObject({ code: 'PAYEE_IN_USE' });
    await server.runJobs();
    expect(server.listSubmissions(submission.orderId)).toMatchObject([{ destination: { iban: payee.iban } }]);

    await server.paymentProcessor.completePayment(submission.orderId);
    await payees.deletePayee({ payeeId: payee.id });
    expect(await payees.listPayees()).toEqual([]);
    await expect(submitOrder(firm.phone, buildTransferOrder(firm, payee, 1))).rejects.toMatchObject({
      code: 'PAYEE_NOT_FOUND',
    });
  });

  test('an invalid payee is refused with the error of each field', async () => {
    const { phone } = await createSignedInFirm(server);
    await expect(createPayee(phone, { name: ' ', iban: 'DE88370400440532013000' })).rejects.toMatchObject({
      data: { fieldErrors: { name: 'FIELD_REQUIRED', iban: 'IBAN_INVALID_CHECK_DIGITS' } },
    });
  });
});
