import { randomUUID } from 'node:crypto';
import { createBankPaymentProcessor } from '@bank/server/adapters/bank/bankPaymentProcessor';
import { systemClock } from '@bank/server/ports/clock';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createProcessorPayment } from '../../factories/processorPayments';
import { buildPain002, signCallback, startMockBank } from '../../support/mockBank';
import { startMockHttpServer } from '../../support/mockHttpServer';

let bank;
let processor;

function createProcessor(overrides = {}) {
  return createBankPaymentProcessor({ ...bank, bic: 'COBADEFF', timeoutMs: 20_000, ...overrides }, systemClock);
}

function submitWithResponse(response, { isRetry = false, payment = createProcessorPayment() } = {}) {
  bank.queuedResponses.push(response);
  return processor.submit(payment, { isRetry });
}

function buildRejection(paymentId, reasonCode) {
  return buildPain002(paymentId, { transaction: { status: 'RJCT', reasonCode, reasonText: 'Konto aufgelöst' } });
}

beforeAll(async () => {
  bank = await startMockBank();
  processor = createProcessor();
});
afterAll(() => bank.close());

describe('submit', () => {
  test('a retry after a lost response repeats the same key and bytes', async () => {
    const payment = createProcessorPayment();
    function dropResponse(response, processRequest) {
      processRequest();
      response.destroy();
    }
    await expect(submitWithResponse(dropResponse, { payment })).rejects.toThrow('fetch failed');
    expect(await processor.submit(payment, { isRetry: true })).toEqual({
      status: 'processing',
      processorRef: `BANK-${payment.id.slice(0, 8)}`,
    });
    expect(bank.findPayment(payment.id).submissionCount).toBe(2);
    expect(bank.requests.at(-1)).toEqual(bank.requests.at(-2));
  });

  test.each([
    ['before the headers', () => undefined],
    ['inside the body', (response) => response.writeHead(200).write('<Document>')],
  ])('a timeout %s leaves the outcome unknown', async (_title, stallResponse) => {
    const stalledBank = await startMockHttpServer(() => stallResponse);
    const submission = createProcessor({ url: stalledBank.url, timeoutMs: 100 }).submit(createProcessorPayment(), {
      isRetry: false,
    });
    await expect(submission.finally(stalledBank.close)).rejects.toThrow(/timeout/);
  });

  test.each([401, 403, 404, 408, 409, 429, 500, 502, 503, 504])(
    'HTTP %i leaves the outcome unknown',
    async (status) => {
      await expect(submitWithResponse({ status })).rejects.toThrow(`HTTP ${status}`);
    },
  );

  test.each([400, 422])('HTTP %i is a refusal only on the first attempt', async (status) => {
    const payment = createProcessorPayment();
    expect(await submitWithResponse({ status, body: '{}' })).toMatchObject({
      status: 'failed',
      failureCode: 'refused',
    });
    const response = { status, body: buildRejection(payment.id, 'AC04') };
    expect(await submitWithResponse(response, { payment })).toMatchObject({
      status: 'failed',
      failureCode: 'closed_account',
      failureDetail: 'Konto aufgelöst',
    });
    await expect(submitWithResponse(response, { payment, isRetry: true })).rejects.toThrow(`HTTP ${status}`);
  });

  test('a refusal that reports a duplicate, another payment or an unreadable reason is not a failure', async () => {
    const payment = createProcessorPayment();
    const submitWithBody = (body) => submitWithResponse({ status: 422, body }, { payment });
    expect(await submitWithBody(buildRejection(payment.id, 'AM05'))).toMatchObject({ status: 'processing' });
    await expect(submitWithBody(buildRejection(randomUUID(), 'AC04'))).rejects.toThrow('does not report paymentId');
    await expect(submitWithBody(buildRejection(payment.id, 'AM05').slice(0, -40))).rejects.toThrow('not well-formed');
  });

  test('a refusal counts only when the bank confirms that it does not hold the payment', async () => {
    const payment = createProcessorPayment();
    await processor.submit(payment, { isRetry: false });
    bank.findPayment(payment.id).transaction = { status: 'ACSC' };
    expect(await submitWithResponse({ status: 422 }, { payment })).toMatchObject({ status: 'executed' });

    bank.queuedResponses.push({ status: 422 }, { status: 503 });
    await expect(processor.submit(payment, { isRetry: false })).rejects.toThrow('HTTP 503');
  });

  test('an acceptance without a report is processing', async () => {
    expect(await submitWithResponse({ status: 202 })).toEqual({ status: 'processing', processorRef: null });
  });

  test('a redirect is not followed', async () => {
    const requestCount = bank.requests.length;
    const redirect = { status: 307, headers: { location: `${bank.url}/payments` } };
    await expect(submitWithResponse(redirect)).rejects.toThrow('HTTP 307');
    expect(bank.requests).toHaveLength(requestCount + 1);
  });

  test('an oversized or unrelated response is an error', async () => {
    await expect(submitWithResponse({ status: 200, body: ' '.repeat(2 ** 20 + 1) })).rejects.toThrow('exceeds');
    await expect(submitWithResponse({ status: 200, body: '<html/>' })).rejects.toThrow('not a pain.002 message');
  });
});

test('getPaymentStatus distinguishes an unknown payment, a result and an outage', async () => {
  const payment = createProcessorPayment();
  expect(await processor.getPaymentStatus(payment.id)).toBeNull();
  await processor.submit(payment, { isRetry: false });
  bank.findPayment(payment.id).transaction = { status: 'ACSC' };
  expect(await processor.getPaymentStatus(payment.id)).toMatchObject({ status: 'executed' });
  for (const status of [400, 429, 503]) {
    bank.queuedResponses.push({ status });
    await expect(processor.getPaymentStatus(payment.id)).rejects.toThrow(`HTTP ${status}`);
  }
});

test('a callback needs a recent signature over its timestamp and exact body', () => {
  const paymentId = randomUUID();
  const body = buildPain002(paymentId, { transaction: { status: 'ACSC' } });
  const signAtOffset = (seconds) => signCallback(body, bank.callbackSecret, new Date(Date.now() + seconds * 1000));
  const readCallback = (headers, text = body) => processor.readCallback({ headers, body: Buffer.from(text) });

  expect(readCallback(signAtOffset(-200))).toMatchObject([{ paymentId, result: { status: 'executed' } }]);
  expect(readCallback(signAtOffset(0), body.replace('ACSC', 'RJCT'))).toBeNull();
  for (const headers of [
    {},
    signAtOffset(-400),
    signAtOffset(400),
    signCallback(body, 'another secret'),
    { ...signAtOffset(-400), 'x-timestamp': signAtOffset(0)['x-timestamp'] },
    { ...signAtOffset(0), 'x-signature': 'ab' },
  ])
    expect(readCallback(headers)).toBeNull();
});
