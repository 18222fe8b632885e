import type { Booking, PayeeVerification } from '@bank/contract';
import type {
  Destination,
  PayeeDetails,
  PaymentFailureCode,
  PaymentInstruction,
  PaymentStatus,
  PaymentType,
} from '@bank/domain';
import type { Generated, JSONColumnType } from 'kysely';
import type { ProcessorResult } from '../../ports/paymentProcessor';

// Amount columns hold minor units.
export interface PaymentTables {
  exchangeRates: { currency: string; date: string; rate: string };
  payees: PayeeDetails & { id: string; businessId: string; userId: string; createdAt: Date; deletedAt: Date | null };
  payeeVerifications: PayeeVerification & {
    businessId: string;
    orderId: string;
    name: string;
    iban: string;
    verifiedAt: Date;
  };
  payments: {
    id: string;
    businessId: string;
    sequence: Generated<number>;
    orderId: string;
    createdBy: string;
    createdAt: Date;
    type: PaymentType;
    status: PaymentStatus;
    /** A draft holds the instruction of the whole order; a submitted payment holds its own part. */
    instruction: JSONColumnType<PaymentInstruction>;
    sourceAccountId: string;
    sourceCurrency: string;
    payeeId: string | null;
    destination: JSONColumnType<Destination>;
    destinationKey: string;
    amount: number;
    currency: string;
    discount: number;
    invoiceCount: number;
    /** In the source currency. */
    fee: number;
    /** Converted amount plus fee, in the source currency. */
    debit: number | null;
    /** True once the bank has stated the debit. */
    isDebitFinal: Generated<boolean>;
    fxRate: string | null;
    executionDate: string;
    reference: string;
    /** Hash of the accepted submission; null until one is accepted. */
    contentHash: string | null;
    isApprovalRequired: Generated<boolean>;
    abandonedAttemptIds: Generated<string[]>;
    approvedBy: string | null;
    /** True while the payment is submitted and waits for its date without a hold. */
    isScheduled: Generated<boolean>;
    /** Committed before the first call to the processor; from then on the payment cannot be cancelled. */
    dispatchedAt: Date | null;
    /** When the sweep next enqueues a dispatch or a status poll. Set while the payment is submitted. */
    nextAttemptAt: Date | null;
    processorRef: string | null;
    failureCode: PaymentFailureCode | null;
    failureDetail: string | null;
    isReturned: Generated<boolean>;
  };
  contradictingResults: {
    paymentId: string;
    businessId: string;
    paymentStatus: PaymentStatus;
    reportedStatus: string;
    result: JSONColumnType<ProcessorResult | Booking>;
    receivedAt: Date;
  };
  bankBookings: {
    bookingId: string;
    businessId: string;
    type: Booking['type'];
    paymentId: string | null;
    contentHash: string;
  };
}
