import { randomUUID } from 'node:crypto';
import {
  PROCESSOR_CALLBACK_PATH,
  type PaymentProcessor,
  type ProcessorPayment,
  type ProcessorResult,
  type ProcessorUpdate,
} from '@bank/server/ports/paymentProcessor';

/** A payment with this amount, or with this word in its reference, is refused or times out. */
export const PROCESSOR_TRIGGERS = {
  refusal: { minorUnits: 1313, word: 'REFUSE' },
  timeout: { minorUnits: 1414, word: 'TIMEOUT' },
};

export interface FakePaymentProcessorOptions {
  getServerUrl: () => string;
  /** Time until a payment completes and its callback is sent. With null, only `completePayment` completes it. */
  completionDelayMs: number | null;
}

export interface FakePaymentProcessor extends PaymentProcessor {
  /** Sets the final result, by default the one that the triggers give, and posts the callback. */
  completePayment(paymentId: string, result?: ProcessorResult): Promise<void>;
}

function matchesTrigger(
  { amount, reference }: ProcessorPayment,
  trigger: { minorUnits: number; word: string },
): boolean {
  return amount.minorUnits === trigger.minorUnits || reference.toUpperCase().includes(trigger.word);
}

function createProcessorRef(paymentId: string): string {
  return `DEMO-${paymentId.slice(-12).toUpperCase()}`;
}

function decideResult(payment: ProcessorPayment): ProcessorResult {
  const processorRef = createProcessorRef(payment.id);
  return matchesTrigger(payment, PROCESSOR_TRIGGERS.refusal)
    ? { status: 'failed', processorRef, failureCode: 'closed_account', failureDetail: null }
    : { status: 'executed', processorRef };
}

/** After a timeout no callback is sent, so the payment stays "Processing" until the server polls its status. */
export function createFakePaymentProcessor({
  getServerUrl,
  completionDelayMs,
}: FakePaymentProcessorOptions): FakePaymentProcessor {
  const callbackSecret = randomUUID();
  const records = new Map<string, { payment: ProcessorPayment; result: ProcessorResult }>();

  async function completePayment(paymentId: string, result?: ProcessorResult): Promise<void> {
    const record = records.get(paymentId);
    const update = { paymentId, result: result ?? (record && decideResult(record.payment)) };
    if (!update.result) throw new Error(`paymentId ${paymentId} was not submitted`);
    if (record) record.result = update.result;
    const response = await fetch(getServerUrl() + PROCESSOR_CALLBACK_PATH, {
      method: 'POST',
      headers: { authorization: callbackSecret, 'content-type': 'application/json' },
      body: JSON.stringify([update]),
    });
    const responseText = await response.text();
    if (!response.ok)
      throw new Error(`callback for paymentId ${paymentId} returned ${response.status}: ${responseText}`);
  }

  return {
    completePayment,
    submit(payment) {
      const existingRecord = records.get(payment.id);
      if (existingRecord) return Promise.resolve(existingRecord.result);
      if (matchesTrigger(payment, PROCESSOR_TRIGGERS.timeout)) {
        records.set(payment.id, { payment, result: decideResult(payment) });
        return Promise.reject(new Error(`submit of paymentId ${payment.id} timed out`));
      }
      const result: ProcessorResult = { status: 'processing', processorRef: createProcessorRef(payment.id) };
      records.set(payment.id, { payment, result });
      if (completionDelayMs !== null) {
        // The server polls for the result of a callback that is lost.
        setTimeout(() => void completePayment(payment.id).catch(() => undefined), completionDelayMs).unref();
      }
      return Promise.resolve(result);
    },
    getPaymentStatus: (paymentId) => Promise.resolve(records.get(paymentId)?.result ?? null),
    readCallback: ({ headers, body }) =>
      headers.authorization === callbackSecret ? (JSON.parse(body.toString()) as ProcessorUpdate[]) : null,
  };
}
