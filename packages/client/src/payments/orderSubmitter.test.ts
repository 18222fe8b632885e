import { buildPaymentSigningPayload } from '@bank/domain';
import { ORPCError } from '@orpc/client';
import { describe, expect, test, vi } from 'vitest';
import { ClientError } from '../api';
import { createOrderSubmitter } from './orderSubmitter';

const order = { orderId: 'order-1', instruction: { kind: 'invoices' } };

function createQuote(minorUnits) {
  const amount = { minorUnits, currency: 'EUR' };
  const fee = { minorUnits: 0, currency: 'EUR' };
  return { payments: [{ paymentId: order.orderId, destination: { name: 'Supplier' }, amount, fee, allocations: [] }] };
}

const quote = createQuote(98_000);
const review = { quote, hasSufficientFunds: true, isApprovalRequired: false, approverNames: [] };
const request = { order, quote, isPreview: false };
const otherRequest = { ...request, order: { ...order, orderId: 'order-2' } };

function setUpSubmitter() {
  let storedAttempt = null;
  let idCount = 0;
  const dependencies = {
    api: {
      reviewOrder: vi.fn(async () => review),
      submitOrder: vi.fn(async () => ({ orderId: order.orderId, status: 'submitted' })),
      resolveSubmission: vi.fn(async () => ({ isAccepted: true })),
      saveDraft: vi.fn(async () => ({})),
    },
    journal: {
      readAttempt: () => storedAttempt,
      writeAttempt: vi.fn(async (attempt) => {
        await new Promise(setImmediate);
        storedAttempt = attempt;
      }),
      clearAttempt: vi.fn(async () => {
        storedAttempt = null;
      }),
    },
    createId: () => `attempt-${++idCount}`,
    signPayload: vi.fn(async () => 'signature'),
  };
  const restartSubmitter = () => createOrderSubmitter(dependencies);
  return { ...dependencies, submitter: restartSubmitter(), restartSubmitter };
}

describe('submitOrder', () => {
  test('signs the figures on screen and stores the attempt before sending it', async () => {
    const { submitter, api, journal, signPayload } = setUpSubmitter();
    let attemptAtSend;
    api.submitOrder.mockImplementation(async () => (attemptAtSend = journal.readAttempt()));

    expect(await submitter.submitOrder(request, 'Pay')).toEqual({ kind: 'accepted' });

    const signedPayload = buildPaymentSigningPayload('submit', quote.payments);
    expect(signPayload).toHaveBeenCalledExactlyOnceWith(signedPayload, 'Pay');
    expect(attemptAtSend).toEqual({ ...order, attemptId: 'attempt-1' });
    expect(api.submitOrder).toHaveBeenCalledExactlyOnceWith({
      ...attemptAtSend,
      signedPayload,
      signature: 'signature',
    });
    expect(journal.readAttempt()).toBeNull();
  });

  test('submits once after a double tap', async () => {
    const { submitter, api, signPayload } = setUpSubmitter();
    const outcomes = await Promise.all([submitter.submitOrder(request), submitter.submitOrder(request)]);
    expect(outcomes).toEqual([{ kind: 'accepted' }, { kind: 'busy' }]);
    expect(signPayload).toHaveBeenCalledOnce();
    expect(api.submitOrder).toHaveBeenCalledOnce();
  });

  test.each([
    ['another amount', { quote: createQuote(100_000) }, true],
    ['insufficient funds', { hasSufficientFunds: false }, false],
    ['no approver', { isApprovalRequired: true }, false],
  ])('does not sign a preview when the server reports %s', async (_, changes, haveTermsChanged) => {
    const { submitter, api, signPayload } = setUpSubmitter();
    api.reviewOrder.mockResolvedValue({ ...review, ...changes });
    expect(await submitter.submitOrder({ ...request, isPreview: true })).toEqual({
      kind: 'review_required',
      haveTermsChanged,
    });
    expect(signPayload).not.toHaveBeenCalled();
  });

  test.each([
    ['the user cancels the PIN prompt', ({ signPayload }) => signPayload],
    ['the attempt cannot be stored', ({ journal }) => journal.writeAttempt],
  ])('sends nothing when %s', async (_, selectFailingStep) => {
    const context = setUpSubmitter();
    selectFailingStep(context).mockRejectedValueOnce(new Error('step failed'));
    expect(await context.submitter.submitOrder(request)).toMatchObject({ kind: 'not_sent' });
    expect(context.api.submitOrder).not.toHaveBeenCalled();
    expect(await context.submitter.submitOrder(request)).toEqual({ kind: 'accepted' });
  });

  test('queues nothing offline', async () => {
    const { submitter, api, journal } = setUpSubmitter();
    api.submitOrder.mockRejectedValue(new ClientError('OFFLINE'));
    expect(await submitter.submitOrder(request)).toMatchObject({ kind: 'not_sent' });
    expect(journal.readAttempt()).toBeNull();
    expect(await submitter.resolveAttempt()).toBeNull();
  });

  test('saves a draft after a refusal', async () => {
    const { submitter, api, journal } = setUpSubmitter();
    const error = new ORPCError('INSUFFICIENT_FUNDS', { status: 422 });
    api.submitOrder.mockRejectedValue(error);
    expect(await submitter.submitOrder(request)).toEqual({ kind: 'refused', error, isDraftSaved: true });
    expect(api.saveDraft).toHaveBeenCalledExactlyOnceWith(order);
    expect(journal.readAttempt()).toBeNull();

    api.saveDraft.mockRejectedValue(new ClientError('NO_RESPONSE'));
    expect(await submitter.submitOrder(request)).toEqual({ kind: 'refused', error, isDraftSaved: false });
  });

  test('asks for a new review after TERMS_CHANGED', async () => {
    const { submitter, api } = setUpSubmitter();
    api.submitOrder.mockRejectedValue(new ORPCError('TERMS_CHANGED', { status: 409 }));
    expect(await submitter.submitOrder(request)).toEqual({ kind: 'review_required', haveTermsChanged: true });
  });

  test('reports a conflict, not a refusal, for an order that was accepted elsewhere', async () => {
    const { submitter, api } = setUpSubmitter();
    api.submitOrder.mockRejectedValue(new ORPCError('INVOICE_RESERVED', { status: 409 }));
    api.saveDraft.mockRejectedValue(new ORPCError('PAYMENT_ID_CONFLICT', { status: 409 }));
    expect(await submitter.submitOrder(request)).toEqual({ kind: 'conflict' });
  });

  test('reports acceptance even when the attempt cannot be cleared', async () => {
    const { submitter, journal } = setUpSubmitter();
    journal.clearAttempt.mockRejectedValue(new Error('disk full'));
    expect(await submitter.submitOrder(request)).toEqual({ kind: 'accepted' });
  });
});

describe.each([
  ['a lost response', new ClientError('NO_RESPONSE')],
  ['status 401', new ORPCError('SESSION_EXPIRED', { status: 401 })],
  ['status 429', new ORPCError('TOO_MANY_REQUESTS')],
  ['status 500', new ORPCError('INTERNAL_SERVER_ERROR')],
  ['status 503', new ORPCError('SERVICE_UNAVAILABLE')],
])('after %s', (_, error) => {
  async function setUpUnresolvedAttempt() {
    const context = setUpSubmitter();
    context.api.submitOrder.mockRejectedValueOnce(error);
    expect(await context.submitter.submitOrder(request)).toEqual({ kind: 'unresolved' });
    return context;
  }

  test('no order is sent until the attempt is resolved, also after a restart', async () => {
    const { submitter, restartSubmitter, api } = await setUpUnresolvedAttempt();
    api.resolveSubmission.mockRejectedValue(new ClientError('NO_RESPONSE'));
    for (const instance of [submitter, restartSubmitter()]) {
      expect(await instance.resolveAttempt()).toBeNull();
      expect(await instance.submitOrder(otherRequest)).toEqual({ kind: 'busy' });
    }
    expect(api.submitOrder).toHaveBeenCalledOnce();
    expect(api.saveDraft).not.toHaveBeenCalled();
  });

  test.each([true, false])('isAccepted %s is reported once and allows the next order', async (isAccepted) => {
    const { restartSubmitter, api, journal } = await setUpUnresolvedAttempt();
    api.resolveSubmission.mockResolvedValue({ isAccepted });
    const submitter = restartSubmitter();

    const resolutions = await Promise.all([submitter.resolveAttempt(), submitter.resolveAttempt()]);

    expect(resolutions).toEqual([{ orderId: order.orderId, isAccepted }, null]);
    expect(api.resolveSubmission).toHaveBeenCalledExactlyOnceWith({ ...order, attemptId: 'attempt-1' });
    expect(journal.readAttempt()).toBeNull();
    expect(await submitter.submitOrder(otherRequest)).toEqual({ kind: 'accepted' });
  });
});
