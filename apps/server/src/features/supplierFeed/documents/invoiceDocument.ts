// Decimals are strings in the lexical form of the document, and null means that an element is absent.
// "BT-n" is a business term of EN 16931.

export interface DocumentLine {
  sku: string | null;
  name: string | null;
  description: string | null;
  quantity: string | null;
  unit: string | null;
  /** BT-146, the net price of `baseQuantity` units. */
  unitPrice: string | null;
  baseQuantity: string | null;
  /** BT-136. A price discount (BT-147) is already part of `unitPrice`. */
  allowances: string[];
  total: string | null;
}

export interface DiscountTerm {
  days: number | null;
  percent: string | null;
  baseAmount: string | null;
  /** The date from which `days` count. The default is the issue date. */
  basisDate: string | null;
  /** The deadline of a term that has no `days`. */
  untilDate: string | null;
  discountAmount: string | null;
}

export interface DocumentAttachment {
  id: string | null;
  description: string | null;
  fileName: string | null;
  base64Content: string;
}

/** The values that an e-invoice states, independent of its syntax. */
export interface InvoiceDocument {
  hasCreditNoteRoot: boolean;
  typeCode: string | null;
  number: string;
  issueDate: string;
  dueDate: string | null;
  currency: string;
  net: string;
  /** BT-110, the tax total in `currency`. */
  vat: string | null;
  gross: string;
  prepaid: string | null;
  rounding: string | null;
  /** BT-115. */
  payable: string;
  /** Top-level UBL lines, or all CII lines including group and information lines. */
  lineCount: number;
  /** The lines that add up to the line total. */
  lines: DocumentLine[];
  referencedNumbers: string[];
  paymentTermsTexts: string[];
  discountTerms: DiscountTerm[];
  /** BT-81, codes of UNTDID 4461. */
  paymentMeansCodes: string[];
  hasMandate: boolean;
  hasCardNumber: boolean;
  payeeAccounts: string[];
  attachments: DocumentAttachment[];
}
