import type { Account, InvoiceSummary } from '@bank/contract';
import {
  allocateToInvoice,
  calculateAmountDue,
  calculateLostDiscount,
  findInvoiceBlock,
  parseAmount,
  quoteInvoices,
  subtractMoney,
  sumByCurrency,
  type AmountErrorCode,
  type Destination,
  type InvoiceInstruction,
  type Money,
  type QuoteErrorCode,
} from '@bank/domain';
import type { Pricing } from '../pricing';
import { createPreview, EMPTY_PREVIEW, type OrderPreview } from './order';

export interface InvoicePaymentLine {
  invoice: InvoiceSummary;
  /** The cash that settles the invoice on the execution date, and the discount that it earns. */
  amountDue: Money;
  discount: Money;
  /** Null while the invoice is paid in full. */
  amountText: string | null;
  /** The typed amount, when it is valid. */
  amount: Money | null;
  /** What a part payment leaves open. */
  remainder: Money | null;
  blockCode: QuoteErrorCode | null;
  amountErrorCode: AmountErrorCode | QuoteErrorCode | null;
}

interface InvoicePaymentInput {
  orderId: string;
  invoices: readonly InvoiceSummary[];
  amountTexts: Readonly<Record<string, string | null>>;
  executionDate: string;
  sourceAccount: Account | null;
  /** Undefined until it is loaded. */
  supplier: Destination | null | undefined;
  pricing: Pricing;
  today: string;
  locale: string;
}

interface InvoicePaymentPreview extends OrderPreview {
  lines: InvoicePaymentLine[];
  /** Sums of the payable lines as shown, also while an amount is being typed. */
  total: Money | null;
  discount: Money | null;
  lostDiscount: Money | null;
}

function createLine(invoice: InvoiceSummary, input: InvoicePaymentInput): InvoicePaymentLine {
  const { amountDue, discount } = calculateAmountDue(invoice, input.executionDate);
  const amountText = input.amountTexts[invoice.id] ?? null;
  const blockCode = findInvoiceBlock(invoice);
  const line = {
    invoice,
    amountDue,
    discount,
    amountText,
    blockCode,
    amount: null,
    remainder: null,
    amountErrorCode: null,
  };
  if (amountText === null || blockCode) return line;
  const amount = parseAmount(amountText, amountDue.currency, input.locale);
  if (!amount.ok) return { ...line, amountErrorCode: amount.errorCode };
  const allocation = allocateToInvoice(invoice, amount.value, input.executionDate);
  if (!allocation.ok) return { ...line, amountErrorCode: allocation.errorCode };
  const isPartPayment = amount.value.minorUnits < amountDue.minorUnits;
  return {
    ...line,
    amount: amount.value,
    remainder: isPartPayment ? subtractMoney(invoice.outstanding, amount.value) : null,
  };
}

function sumSingleCurrency(amounts: readonly Money[]): Money | null {
  const [total = null, otherTotal] = sumByCurrency(amounts);
  return otherTotal ? null : total;
}

export function previewInvoicePayment(input: InvoicePaymentInput): InvoicePaymentPreview {
  const { orderId, invoices, executionDate, sourceAccount, supplier, pricing, today } = input;
  const lines = invoices.map((invoice) => createLine(invoice, input));
  const payableLines = lines.filter(({ blockCode }) => !blockCode);
  const total = sumSingleCurrency(payableLines.map((line) => line.amount ?? line.amountDue));
  const discount = sumSingleCurrency(payableLines.filter((line) => !line.remainder).map((line) => line.discount));
  // A typed amount that would settle the invoice today loses the discount too; a smaller one never had it.
  const lostDiscounts = payableLines
    .filter(
      ({ invoice, amount }) => !amount || amount.minorUnits >= calculateAmountDue(invoice, today).amountDue.minorUnits,
    )
    .map(({ invoice }) => calculateLostDiscount(invoice, today, executionDate));
  const incompletePreview = {
    ...EMPTY_PREVIEW,
    lines,
    total,
    discount,
    lostDiscount: sumSingleCurrency(lostDiscounts),
  };
  if (lines.length === 0) return { ...incompletePreview, errorCode: 'NO_INVOICES_SELECTED' };
  const errorCode = lines.find((line) => line.amountErrorCode)?.amountErrorCode ?? null;
  if (errorCode || !sourceAccount || supplier === undefined) return { ...incompletePreview, errorCode };

  const instruction: InvoiceInstruction = {
    kind: 'invoices',
    sourceAccountId: sourceAccount.id,
    executionDate,
    items: lines.map(({ invoice, amount }) => ({ invoiceId: invoice.id, amount })),
  };
  const context = { ...pricing, orderId, today, sourceCurrency: sourceAccount.currency };
  const preview = createPreview(
    { orderId, instruction },
    quoteInvoices(instruction, invoices, supplier, context),
    sourceAccount,
  );
  return { ...incompletePreview, ...preview };
}
