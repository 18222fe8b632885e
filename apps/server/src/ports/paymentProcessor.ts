import type { IncomingHttpHeaders } from 'node:http';
import type { Destination, Money, PaymentFailureCode, PaymentType } from '@bank/domain';

export interface ProcessorPayment {
  id: string;
  type: PaymentType;
  debtor: { name: string; street: string; postalCode: string; town: string; country: string };
  sourceAccount: { iban: string; currency: string };
  destination: Destination;
  amount: Money;
  executionDate: string;
  reference: string;
  /** The same on every attempt, so that a retry can send an identical message. */
  dispatchedAt: Date;
}

export type ProcessorResult =
  | { status: 'processing'; processorRef: string | null }
  | {
      status: 'executed';
      processorRef: string | null;
      /** The final converted amount in the source currency, without the fee, when the processor reports it. */
      convertedAmount?: Money;
      fxRate?: string;
    }
  | { status: 'failed'; processorRef: string | null; failureCode: PaymentFailureCode; failureDetail: string | null };

export interface ProcessorUpdate {
  paymentId: string;
  result: ProcessorResult;
}

export interface ProcessorCallback {
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export const PROCESSOR_CALLBACK_PATH = '/bank/payment-status';

export interface PaymentProcessor {
  /**
   * Idempotent by `payment.id`. Rejects when the outcome is unknown; the payment then stays
   * "Processing" and is retried. `isRetry` means that an earlier attempt may have arrived.
   */
  submit(payment: ProcessorPayment, attempt: { isRetry: boolean }): Promise<ProcessorResult>;
  /** Resolves to null when the processor does not know `paymentId`. */
  getPaymentStatus(paymentId: string): Promise<ProcessorResult | null>;
  /** Reads a POST to PROCESSOR_CALLBACK_PATH. Returns null when it is not authentic; throws when it is malformed. */
  readCallback(callback: ProcessorCallback): ProcessorUpdate[] | null;
}
