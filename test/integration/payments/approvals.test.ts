import { createMoney } from '@bank/domain';
import { deactivateUser, updateUser } from '@bank/server/features/auth/users';
import { describe, expect, test } from 'vitest';
import { createEuros, createSignedInFirm } from '../../factories/firm';
import { buildDiscountTerms, issueInvoice, issueInvoices } from '../../factories/invoices';
import {
  approveOrder,
  buildInvoiceOrder,
  buildTransferOrder,
  createPayee,
  executeOrder,
  signApproval,
  signOrder,
  signPayments,
  submitOrder,
} from '../../factories/payments';
import { signInOnPhone } from '../../factories/phone';
import { countOutcomes } from '../../support/outcomes';
import { startMoneyTestServer } from '../../support/moneyTestServer';

const server = await startMoneyTestServer();

async function createFirmWithApprover(options?) {
  const firm = await createSignedInFirm(server, options);
  const payee = await createPayee(firm.phone, { bic: 'COBADEFF', town: 'Köln' });
  const approverPhone = await signInOnPhone(server, firm.approver);
  function submitTransfer(minorUnits, overrides?) {
    return submitOrder(firm.phone, buildTransferOrder(firm, payee, minorUnits, overrides));
  }
  return { firm, payee, approverPhone, approvals: approverPhone.api.approvals, submitTransfer };
}

test('approval is required above the limit in EUR, and always without the approver role', async () => {
  const { firm, submitTransfer } = await createFirmWithApprover();
  expect((await submitTransfer(500_000)).status).toBe('submitted');
  expect((await submitTransfer(500_001)).status).toBe('pending_approval');
  expect((await submitTransfer(0, { amount: createMoney(529_250, 'USD') })).status).toBe('submitted');
  expect((await submitTransfer(0, { amount: createMoney(416_501, 'GBP') })).status).toBe('pending_approval');
  const payerPhone = await signInOnPhone(server, firm.payer);
  expect((await submitOrder(payerPhone, buildTransferOrder(firm, await createPayee(payerPhone), 1))).status).toBe(
    'pending_approval',
  );
  expect(await firm.phone.api.approvals.countApprovals()).toEqual({
    pendingCount: 3,
    decidableCount: 1,
    totals: [createEuros(500_002), createMoney(416_501, 'GBP')],
  });
});

test('a pending payment notifies the approver, and is held and sent only after approval', async () => {
  const { firm, approverPhone, approvals, submitTransfer } = await createFirmWithApprover();
  const { orderId } = await submitTransfer(600_000);
  await server.runJobs();
  expect(server.smsSender.listTexts(firm.approver.phone).at(-1)).toContain(`approvals/${orderId}`);
  expect((await approvals.listApprovals({})).items).toMatchObject([
    { orderId, canDecide: true, total: createEuros(600_000) },
  ]);
  expect((await firm.getBalances()).available).toBe(10_000_000);

  await approveOrder(approverPhone, orderId);
  await server.runJobs();
  expect(server.listSubmissions(orderId)).toHaveLength(1);
  expect((await firm.getBalances()).available).toBe(9_400_000);
  expect((await firm.phone.api.payments.getPayment({ paymentId: orderId })).approvedBy.id).toBe(firm.approver.id);
});

test('a rejection records who and why, and nothing reaches the processor', async () => {
  const { firm, approvals, submitTransfer } = await createFirmWithApprover();
  const { orderId } = await submitTransfer(600_000);
  await approvals.rejectOrder({ orderId, reason: 'Not ordered' });
  await server.runJobs();
  const { status, history } = await firm.phone.api.payments.getPayment({ paymentId: orderId });
  expect([status, history.at(-1)]).toMatchObject(['rejected', { actorName: 'Clara Roth', note: 'Not ordered' }]);
  expect(server.listSubmissions(orderId)).toEqual([]);
  await expect(approvals.getApproval({ orderId })).rejects.toMatchObject({ code: 'PAYMENT_NOT_PENDING' });
});

test('the creator, a payer and a signature over another amount cannot approve', async () => {
  const { firm, approverPhone, approvals, submitTransfer } = await createFirmWithApprover();
  const { orderId } = await submitTransfer(600_000);
  await expect(approveOrder(firm.phone, orderId)).rejects.toMatchObject({ code: 'OWN_PAYMENT' });
  await expect(approveOrder(await signInOnPhone(server, firm.payer), orderId)).rejects.toMatchObject({
    code: 'ROLE_REQUIRED',
  });
  const [terms] = (await approvals.getApproval({ orderId })).quote.payments;
  const signature = signPayments(approverPhone, 'approve', [{ ...terms, amount: createEuros(600) }]);
  await expect(approvals.approveOrder({ orderId, ...signature })).rejects.toMatchObject({ code: 'TERMS_CHANGED' });
});

test('a user without a role cannot cancel', async () => {
  const { firm, approverPhone, submitTransfer } = await createFirmWithApprover();
  const { orderId } = await submitTransfer(100);
  await updateUser(server.database, firm.getScope(), firm.approver.id, { roles: [] });
  await expect(approverPhone.api.payments.cancelPayment({ paymentId: orderId })).rejects.toMatchObject({
    code: 'ROLE_REQUIRED',
  });
});

test('without another approver, Review says so and submission is refused', async () => {
  const { firm, payee, submitTransfer } = await createFirmWithApprover();
  await deactivateUser(server.database, firm.getScope(), firm.approver.id);
  expect(await firm.phone.api.payments.reviewOrder(buildTransferOrder(firm, payee, 600_000))).toMatchObject({
    isApprovalRequired: true,
    approverNames: [],
  });
  await expect(submitTransfer(600_000)).rejects.toMatchObject({ code: 'NO_APPROVER' });
});

test('funds are checked again at approval', async () => {
  const { approverPhone, submitTransfer } = await createFirmWithApprover({ balances: { EUR: 600_000 } });
  const { orderId } = await submitTransfer(600_000);
  await submitTransfer(1);
  await expect(approveOrder(approverPhone, orderId)).rejects.toMatchObject({ code: 'INSUFFICIENT_FUNDS' });
});

test('concurrent approval, rejection and cancellation give one outcome that matches the balance', async () => {
  const { firm, approverPhone, approvals, submitTransfer } = await createFirmWithApprover();
  for (let index = 0; index < 10; index += 1) {
    const { available } = await firm.getBalances();
    const { orderId } = await submitTransfer(600_000);
    const approval = await signApproval(approverPhone, orderId);
    const outcomes = await countOutcomes([
      approvals.approveOrder(approval),
      approvals.rejectOrder({ orderId }),
      firm.phone.api.payments.cancelPayment({ paymentId: orderId }),
    ]);
    expect(outcomes.INTERNAL_SERVER_ERROR).toBeUndefined();
    const { history } = await firm.phone.api.payments.getPayment({ paymentId: orderId });
    // An approved payment can still be cancelled, because nothing has dispatched it.
    expect([['rejected'], ['cancelled'], ['approved', 'cancelled']]).toContainEqual(
      history.slice(1).map(({ type }) => type),
    );
    expect((await firm.getBalances()).available).toBe(available);
  }
});

test('late approval moves the date and needs a signature over the total without the lapsed discount', async () => {
  const { firm, approverPhone, approvals } = await createFirmWithApprover();
  const invoice = await issueInvoice(server, firm, { gross: '10000.00', ...buildDiscountTerms(firm) });
  const { orderId } = await submitOrder(firm.phone, buildInvoiceOrder(firm, [invoice]));
  expect((await approvals.getApproval({ orderId })).discountAtRisk).toEqual({
    until: '2027-01-05',
    amount: createEuros(20_000),
  });
  const staleApproval = await signApproval(approverPhone, orderId);

  await server.advanceDays(2, approverPhone);
  expect(await approvals.getApproval({ orderId })).toMatchObject({
    submittedTotal: createEuros(980_000),
    total: createEuros(1_000_000),
    discountAtRisk: null,
  });
  await expect(approvals.approveOrder(staleApproval)).rejects.toMatchObject({ code: 'TERMS_CHANGED' });
  await approveOrder(approverPhone, orderId);
  await server.runJobs();
  expect(server.listSubmissions(orderId)).toMatchObject([
    { amount: createEuros(1_000_000), executionDate: '2027-01-06' },
  ]);
  await server.paymentProcessor.completePayment(orderId);
  expect(await approverPhone.api.invoices.getInvoice({ invoiceId: invoice.id })).toMatchObject({
    status: 'paid',
    paidParts: { discount: createEuros(0) },
  });
});

test('the approver sees a new or changed payee account', async () => {
  const { firm, payee, approvals, submitTransfer } = await createFirmWithApprover();
  async function submitAndGetFlag() {
    return (await approvals.getApproval(await submitTransfer(600_000))).payeeAccountFlag;
  }
  expect(await submitAndGetFlag()).toBe('new');
  await executeOrder(server, firm.phone, buildTransferOrder(firm, payee, 100));
  expect(await submitAndGetFlag()).toBeNull();
  await createPayee(firm.phone, { payeeId: payee.id, iban: 'DE02120300000000202051' });
  expect(await submitAndGetFlag()).toBe('changed');
});

test.each([
  ['Holzhandel Brandt', { result: 'match', accountHolderName: null }],
  ['Close Brandt', { result: 'close_match', accountHolderName: 'Close Brandt GmbH' }],
  ['Wrong Brandt', { result: 'no_match', accountHolderName: null }],
  ['Unknown Brandt', { result: 'not_possible', accountHolderName: null }],
])('the creator and the approver see the verification of "%s"', async (name, expected) => {
  const { firm, approvals } = await createFirmWithApprover();
  const order = buildTransferOrder(firm, await createPayee(firm.phone, { name }), 600_000);
  expect((await firm.phone.api.payments.reviewOrder(order)).payeeVerification).toEqual(expected);
  expect((await approvals.getApproval(await submitOrder(firm.phone, order))).payeeVerification).toEqual(expected);
});

describe('payment runs', () => {
  test('a run is split into payments of 50 invoices under one approval of its total', async () => {
    const { firm, approverPhone, approvals } = await createFirmWithApprover();
    const invoices = await issueInvoices(server, firm, Array(120).fill({ gross: '50.00' }));
    const { orderId, status } = await submitOrder(firm.phone, buildInvoiceOrder(firm, invoices, { kind: 'run' }));
    expect(status).toBe('pending_approval');
    expect((await approvals.listApprovals({})).items).toMatchObject([
      { paymentCount: 3, invoiceCount: 120, total: createEuros(600_000) },
    ]);

    await approveOrder(approverPhone, orderId);
    await server.runJobs();
    const payments = await firm.phone.api.payments.listOrderPayments({ orderId });
    expect(payments.map(({ invoiceCount }) => invoiceCount)).toEqual([50, 50, 20]);
    for (const { id } of payments) await server.paymentProcessor.completePayment(id);
    const { items } = await firm.supplierApi.listRemittances({
      reference: payments[2].reference.toLowerCase().replace(/.{4}/g, '$& '),
    });
    expect(items.map(({ allocations }) => allocations.map(({ invoiceNumber }) => invoiceNumber))).toEqual([
      invoices.slice(100).map(({ number }) => number),
    ]);
  });

  test('a run is all or nothing, and a plain payment takes at most 50 invoices', async () => {
    const firm = await createSignedInFirm(server);
    const invoices = await issueInvoices(server, firm, Array(51).fill({ gross: '10.00' }));
    await expect(submitOrder(firm.phone, buildInvoiceOrder(firm, invoices))).rejects.toMatchObject({
      code: 'TOO_MANY_INVOICES',
    });
    const run = await signOrder(firm.phone, buildInvoiceOrder(firm, invoices, { kind: 'run' }));
    await submitOrder(firm.phone, buildInvoiceOrder(firm, invoices.slice(50)));
    await expect(firm.phone.api.payments.submitOrder(run)).rejects.toMatchObject({ code: 'INVOICE_RESERVED' });
    expect((await firm.phone.api.payments.listPayments({})).items).toHaveLength(1);
  });

  test('a whole run can be cancelled from any of its payments', async () => {
    const firm = await createSignedInFirm(server);
    const { payments } = firm.phone.api;
    const invoices = await issueInvoices(server, firm, Array(51).fill({ gross: '10.00' }));
    const { orderId } = await submitOrder(firm.phone, buildInvoiceOrder(firm, invoices, { kind: 'run' }));
    await payments.cancelPayment({ paymentId: (await payments.listOrderPayments({ orderId }))[1].id, scope: 'order' });
    expect(await payments.listOrderPayments({ orderId })).toMatchObject([
      { status: 'cancelled' },
      { status: 'cancelled' },
    ]);
  });

  test('the suggestion allows for held, pending and scheduled payments and shows unused credit', async () => {
    const { firm, submitTransfer } = await createFirmWithApprover({ balances: { EUR: 1_100_000 } });
    await submitTransfer(600_000);
    await submitTransfer(100_000, { executionDate: '2027-02-01' });
    await submitTransfer(100_000);
    await issueInvoices(server, firm, [
      { number: 'A', dueDate: '2027-01-01' },
      { number: 'B', ...buildDiscountTerms(firm, '2') },
      { number: 'C', ...buildDiscountTerms(firm, '3') },
      { number: 'D', ...buildDiscountTerms(firm, '5', 7) },
      { number: 'E', currency: 'USD' },
      { documentType: 'credit_note', gross: '70.00' },
    ]);
    const suggestion = await firm.phone.api.payments.suggestRun({
      sourceAccountId: firm.accounts.EUR.id,
      cashToKeep: createEuros(100_000),
      nextRunDate: '2027-01-11',
    });
    expect(suggestion).toMatchObject({
      committed: createEuros(700_000),
      budget: createEuros(200_000),
      unusedCredit: createEuros(7000),
    });
    expect(suggestion.items.map(({ reason }) => reason)).toEqual([
      'due',
      'discount_over_budget',
      'discount',
      'can_wait',
      'other_currency',
    ]);
  });
});
