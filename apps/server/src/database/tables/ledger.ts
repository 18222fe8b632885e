import type { AccountTransaction } from '@bank/contract';
import type { Generated } from 'kysely';

// Amount columns hold minor units.
export interface LedgerTables {
  accounts: {
    id: Generated<string>;
    businessId: string;
    sequence: Generated<number>;
    name: string;
    iban: string;
    currency: string;
    booked: Generated<number>;
    held: Generated<number>;
    updatedAt: Date;
  };
  ledgerPostings: {
    id: Generated<number>;
    businessId: string;
    idempotencyKey: string;
    paymentId: string | null;
    counterparty: string;
    counterpartyIban: string | null;
    reference: string;
    bookedAt: Date;
  };
  ledgerEntries: {
    id: Generated<number>;
    businessId: string;
    postingId: number;
    accountId: string | null;
    bankAccount: 'settlement' | 'fees' | null;
    kind: AccountTransaction['kind'];
    amount: number;
    currency: string;
    bookingDate: string;
  };
  holds: {
    paymentId: string;
    businessId: string;
    accountId: string;
    amount: number;
    status: Generated<'active' | 'posted' | 'voided'>;
  };
}
