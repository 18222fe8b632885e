import type { Conversion } from '../exchangeRates/rates';
import type { Money } from '../money/money';
import type { Destination } from '../payees/destination';

export const PAYMENT_TYPES = ['invoice', 'eu', 'international'] as const;
export type PaymentType = (typeof PAYMENT_TYPES)[number];

export const PAYMENT_STATUSES = [
  'draft',
  'pending_approval',
  'submitted',
  'executed',
  'rejected',
  'failed',
  'cancelled',
] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const PAYMENT_FAILURE_CODES = [
  'insufficient_funds',
  'invalid_account',
  'closed_account',
  'blocked_account',
  'invalid_bank',
  'name_mismatch',
  'invalid_details',
  'amount_not_allowed',
  'currency_not_allowed',
  'invalid_date',
  'regulatory',
  'refused',
] as const;
export type PaymentFailureCode = (typeof PAYMENT_FAILURE_CODES)[number];

export interface InvoiceItem {
  invoiceId: string;
  /** Null pays the full amount due. */
  amount: Money | null;
}

/** "invoices" is one payment of up to 50 invoices; "run" is split into as many payments as it needs. */
export interface InvoiceInstruction {
  kind: 'invoices' | 'run';
  sourceAccountId: string;
  executionDate: string;
  items: InvoiceItem[];
}

export interface TransferInstruction {
  kind: 'transfer';
  sourceAccountId: string;
  executionDate: string;
  payeeId: string;
  amount: Money;
  reference: string;
}

/** What the user chose. A draft stores it, and a quote is computed from it. */
export type PaymentInstruction = InvoiceInstruction | TransferInstruction;

export interface Allocation {
  invoiceId: string;
  invoiceNumber: string;
  amount: Money;
  discount: Money;
}

export interface PaymentTerms {
  paymentId: string;
  type: PaymentType;
  sourceAccountId: string;
  destination: Destination;
  amount: Money;
  /** In the source currency. */
  fee: Money;
  /** Converted amount plus fee, in the source currency. An estimate after a conversion, so it is not signed. */
  debit: Money;
  executionDate: string;
  reference: string;
  allocations: Allocation[];
}

/**
 * The figures of an order: the payments that one signature and one approval cover.
 * The order id is the id of its first payment.
 */
export interface PaymentQuote {
  payments: PaymentTerms[];
  total: Money;
  discount: Money;
  fee: Money;
  totalDebit: Money;
  conversion: Conversion | null;
}

/** Statuses in which a payment reserves its invoices and blocks the deletion of its payee. */
export const ACTIVE_PAYMENT_STATUSES: readonly PaymentStatus[] = ['pending_approval', 'submitted'];
