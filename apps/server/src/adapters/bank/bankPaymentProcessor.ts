import type { Clock } from '../../ports/clock';
import type { PaymentProcessor, ProcessorResult } from '../../ports/paymentProcessor';
import { toPaymentIdentifier } from '../../xml/iso20022';
import { sendRequest, type HttpResponse } from '../httpClient';
import { buildPain001 } from './buildPain001';
import { isCallbackAuthentic } from './callbackSignature';
import { readPain002 } from './readPain002';

export interface BankConfig {
  url: string;
  apiKey: string;
  callbackSecret: string;
  /** BIC of the bank that holds the source accounts. */
  bic: string;
  timeoutMs: number;
}

/** The statuses with which the bank refuses the content of a message. Any other error leaves the outcome open. */
const REFUSAL_STATUSES = new Set([400, 422]);

function readResponse({ status, body }: HttpResponse, paymentId: string): ProcessorResult {
  if (body.length === 0) return { status: 'processing', processorRef: null };
  const update = readPain002(body).find((candidate) => candidate.paymentId === paymentId);
  if (!update) throw new Error(`pain.002 in the HTTP ${status} response does not report paymentId ${paymentId}`);
  return update.result;
}

function readRefusal(response: HttpResponse, paymentId: string): ProcessorResult {
  // An unreadable report is not a refusal: its reason could be a duplicate.
  if (response.body.includes('CstmrPmtStsRpt')) return readResponse(response, paymentId);
  return { status: 'failed', processorRef: null, failureCode: 'refused', failureDetail: null };
}

export function createBankPaymentProcessor(config: BankConfig, clock: Clock): PaymentProcessor {
  const { url, timeoutMs } = config;
  const headers = { authorization: `Bearer ${config.apiKey}`, accept: 'application/xml' };

  async function getPaymentStatus(paymentId: string): Promise<ProcessorResult | null> {
    const statusUrl = `${url}/payments/${toPaymentIdentifier(paymentId)}/status`;
    const response = await sendRequest({ method: 'GET', url: statusUrl, headers, timeoutMs });
    if (response.ok) return readResponse(response, paymentId);
    if (response.status === 404) return null;
    throw new Error(`bank returned HTTP ${response.status} for the status of paymentId ${paymentId}`);
  }

  return {
    async submit(payment, { isRetry }) {
      const response = await sendRequest({
        method: 'POST',
        url: `${url}/payments`,
        headers: { ...headers, 'content-type': 'application/xml', 'idempotency-key': toPaymentIdentifier(payment.id) },
        body: buildPain001(payment, config.bic),
        timeoutMs,
      });
      if (response.ok) return readResponse(response, payment.id);
      // After a restore from backup, a first attempt can reuse the key of a payment that the bank has executed.
      if (!isRetry && REFUSAL_STATUSES.has(response.status))
        return (await getPaymentStatus(payment.id)) ?? readRefusal(response, payment.id);
      throw new Error(`bank returned HTTP ${response.status} for the submission of paymentId ${payment.id}`);
    },

    getPaymentStatus,
    readCallback: (callback) =>
      isCallbackAuthentic(callback, config.callbackSecret, clock.getNow()) ? readPain002(callback.body) : null,
  };
}
