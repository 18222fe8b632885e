import type { InvoiceQuery } from '@bank/contract';
import type {
  CollectionMethod,
  Destination,
  DiscountType,
  QueryReason,
  QueryStatus,
  StatedDiscountTier,
} from '@bank/domain';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

export interface StoredInvoiceLine {
  sku: string | null;
  description: string;
  qty: string;
  unit: string | null;
  unitPrice: string | null;
  baseQuantity: string;
  lineDiscount: number;
  total: number;
}

export type AllocationStatus = 'reserved' | 'dispatched' | 'settled' | 'released' | 'reversed';

// Amount columns hold minor units. `InvoiceBalance` in the domain describes the balance columns.
export interface InvoiceTables {
  supplierAccounts: {
    businessId: string;
    currency: string | null;
    destination: JSONColumnType<Destination>;
    paymentTermDays: number;
  };
  invoices: {
    id: string;
    businessId: string;
    number: string;
    issueDate: string;
    dueDate: string;
    currency: string;
    net: number;
    vat: number;
    gross: number;
    prepaid: number;
    rounding: number;
    payableAmount: number;
    discountTiers: JSONColumnType<StatedDiscountTier[]>;
    collectionMethod: CollectionMethod | null;
    lineDiscount: number;
    contentHash: string;
    paidCash: Generated<number>;
    paidDiscount: Generated<number>;
    paidElsewhere: Generated<number>;
    creditNoteTotal: Generated<number>;
    appliedCredit: Generated<number>;
    excess: Generated<number>;
    /** The date on which `paidDiscount` was earned. */
    discountDate: string | null;
    missedDiscount: Generated<number>;
    missedOn: string | null;
    outstanding: number;
    /** The last day of the longest discount tier. */
    lastDiscountDate: string | null;
    isVoided: Generated<boolean>;
    hasOpenQuery: Generated<boolean>;
    isCorrection: boolean;
    /** For a correction under a new number: the number of the invoice that it replaces. */
    supersededNumber: string | null;
    supersededBy: string | null;
  };
  invoiceDetails: {
    businessId: string;
    invoiceId: string;
    isDueDateAssumed: boolean;
    paymentTermsText: string | null;
    statedAccounts: JSONColumnType<string[]>;
    lines: JSONColumnType<StoredInvoiceLine[]>;
  };
  invoicePrices: {
    businessId: string;
    sku: string;
    issueDate: string;
    invoiceNumber: string;
    currency: string;
    unit: string | null;
    unitPrice: string;
    baseQuantity: string;
  };
  originalDocuments: {
    businessId: string;
    documentType: 'invoice' | 'credit_note';
    number: string;
    mediaType: 'application/xml' | 'application/pdf';
    fileName: string;
    content: Buffer;
    /** Hash of the record that the document produced. It differs from the invoice's once the invoice is updated. */
    contentHash: string;
  };
  invoiceAllocations: {
    businessId: string;
    paymentId: string;
    position: number;
    /** Moves to the correction when the invoice is superseded. */
    invoiceId: string;
    /** The number as signed and remitted. */
    invoiceNumber: string;
    amount: number;
    discount: number;
    currency: string;
    executionDate: string;
    status: AllocationStatus;
  };
  creditNotes: {
    businessId: string;
    number: string;
    issueDate: string;
    amount: number;
    currency: string;
    isNegativeInvoice: boolean;
    referencedNumber: string | null;
    invoiceId: string | null;
    contentHash: string;
    receivedAt: Date;
  };
  creditApplications: {
    id: Generated<number>;
    businessId: string;
    invoiceId: string;
    amount: number;
    currency: string;
    appliedAt: Date;
  };
  discountReminders: { businessId: string; date: string };
  feedEvents: { businessId: string; eventId: string; contentHash: string };
  invoiceQueries: {
    id: string;
    businessId: string;
    sequence: Generated<number>;
    invoiceId: string;
    userId: string;
    author: string;
    reason: QueryReason;
    line: ColumnType<InvoiceQuery['line'], string | null, never>;
    message: string;
    status: QueryStatus;
    replies: JSONColumnType<InvoiceQuery['replies']>;
    createdAt: Date;
  };
  discounts: {
    id: Generated<number>;
    businessId: string;
    invoiceId: string | null;
    type: DiscountType;
    amount: number;
    currency: string;
    earnedAt: string;
    description: string;
  };
  discountDailyTotals: {
    businessId: string;
    date: string;
    currency: string;
    type: DiscountType | 'missed';
    amount: number;
  };
}
