import { getLaterDate } from '../calendar/dates';
import { convertMoney, findConversion } from '../exchangeRates/rates';
import { calculateAmountDue, type DiscountableInvoice } from '../invoices/discounts';
import {
  findSelectionError,
  MAX_INVOICES_PER_PAYMENT,
  MAX_INVOICES_PER_RUN,
  type PayableInvoice,
  type SelectionErrorCode,
} from '../invoices/selection';
import { addMoney, createMoney, subtractMoney, sumMoney, type Money } from '../money/money';
import { createFailure, createSuccess, type ParseResult } from '../parseResult';
import { getTransferType, isDestinationComplete, toDestination, type Destination } from '../payees/destination';
import { MAX_REFERENCE_LENGTH, parseSepaText, type SepaTextErrorCode } from '../payees/sepaText';
import { findExecutionDateError, type ExecutionDateErrorCode } from './executionDate';
import { calculateCharges, type PricingContext } from './fees';
import { buildRemittanceText } from './remittance';
import type { Allocation, InvoiceInstruction, PaymentQuote, PaymentTerms, TransferInstruction } from './types';

/** The SEPA maximum of 999,999,999.99, applied to the minor units of every currency. */
const MAX_PAYMENT_MINOR_UNITS = 99_999_999_999;

export type QuoteErrorCode =
  | SelectionErrorCode
  | SepaTextErrorCode
  | ExecutionDateErrorCode
  | 'NO_INVOICES_SELECTED'
  | 'INVOICE_NOT_FOUND'
  | 'INVOICE_SELECTED_TWICE'
  | 'AMOUNT_NOT_POSITIVE'
  | 'AMOUNT_TOO_SMALL'
  | 'AMOUNT_TOO_LARGE'
  | 'AMOUNT_ABOVE_DUE'
  | 'AMOUNT_CURRENCY_MISMATCH'
  | 'PAYEE_DETAILS_MISSING'
  | 'SUPPLIER_ACCOUNT_MISSING'
  | 'RATE_UNAVAILABLE';

export type QuoteResult = ParseResult<PaymentQuote, QuoteErrorCode>;

export interface QuoteContext extends PricingContext {
  orderId: string;
  today: string;
}

type TotalsContext = Pick<QuoteContext, 'sourceCurrency' | 'rates' | 'today'>;

/** Adds up the payments of an order. */
function summarizePayments(payments: PaymentTerms[], { sourceCurrency, rates, today }: TotalsContext): PaymentQuote {
  const currency = payments[0]?.amount.currency ?? sourceCurrency;
  return {
    payments,
    total: sumMoney(
      payments.map(({ amount }) => amount),
      currency,
    ),
    discount: sumMoney(
      payments.flatMap(({ allocations }) => allocations.map(({ discount }) => discount)),
      currency,
    ),
    fee: sumMoney(
      payments.map(({ fee }) => fee),
      sourceCurrency,
    ),
    totalDebit: sumMoney(
      payments.map(({ debit }) => debit),
      sourceCurrency,
    ),
    conversion: findConversion(sourceCurrency, currency, rates, today),
  };
}

function pricePayments(unpricedPayments: Omit<PaymentTerms, 'fee' | 'debit'>[], context: QuoteContext): QuoteResult {
  const payments: PaymentTerms[] = [];
  let totalMinorUnits = 0;
  for (const payment of unpricedPayments) {
    const dateError = findExecutionDateError(payment.executionDate, context.today);
    if (dateError) return createFailure(dateError);
    if (payment.amount.minorUnits <= 0) return createFailure('AMOUNT_NOT_POSITIVE');
    totalMinorUnits += payment.amount.minorUnits;
    if (totalMinorUnits > MAX_PAYMENT_MINOR_UNITS) return createFailure('AMOUNT_TOO_LARGE');
    const charges = calculateCharges(payment.type, payment.amount, context);
    if (!charges) return createFailure('RATE_UNAVAILABLE');
    if (charges.debit.minorUnits === charges.fee.minorUnits) return createFailure('AMOUNT_TOO_SMALL');
    payments.push({ ...payment, ...charges });
  }
  return createSuccess(summarizePayments(payments, context));
}

export function quoteTransfer(
  instruction: TransferInstruction,
  payee: Destination,
  context: QuoteContext,
): QuoteResult {
  const { amount, sourceAccountId, executionDate } = instruction;
  if (!isDestinationComplete(payee, amount.currency)) return createFailure('PAYEE_DETAILS_MISSING');
  const reference = parseSepaText(instruction.reference, MAX_REFERENCE_LENGTH);
  if (!reference.ok) return reference;
  const payment = {
    paymentId: context.orderId,
    type: getTransferType(payee, amount.currency),
    sourceAccountId,
    destination: toDestination(payee),
    amount,
    executionDate,
    reference: reference.value,
    allocations: [],
  };
  return pricePayments([payment], context);
}

/** Allocates `amount` (null for the amount due) to `invoice`. Only settlement in full earns the discount. */
export function allocateToInvoice(
  invoice: PayableInvoice,
  amount: Money | null,
  executionDate: string,
): ParseResult<Allocation, QuoteErrorCode> {
  const { amountDue, discount } = calculateAmountDue(invoice, executionDate);
  const cash = amount ?? amountDue;
  if (cash.currency !== amountDue.currency) return createFailure('AMOUNT_CURRENCY_MISMATCH');
  if (cash.minorUnits <= 0) return createFailure('AMOUNT_NOT_POSITIVE');
  if (cash.minorUnits > amountDue.minorUnits) return createFailure('AMOUNT_ABOVE_DUE');
  return createSuccess({
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    amount: cash,
    discount: cash.minorUnits === amountDue.minorUnits ? discount : createMoney(0, cash.currency),
  });
}

/** Returns the id of the payment at `index` in an order: `orderId` with `index` added to its last 48 bits. */
function derivePaymentId(orderId: string, index: number): string {
  const node = (parseInt(orderId.slice(-12), 16) + index) % 2 ** 48;
  return orderId.slice(0, -12) + node.toString(16).padStart(12, '0');
}

/** `supplier` is the account that the operator recorded for the currency of the invoices. */
export function quoteInvoices(
  instruction: InvoiceInstruction,
  invoices: readonly PayableInvoice[],
  supplier: Destination | null,
  context: QuoteContext,
): QuoteResult {
  const { items, sourceAccountId, executionDate } = instruction;
  const invoicesById = new Map(invoices.map((invoice) => [invoice.id, invoice]));
  const selectedInvoices = items.flatMap(({ invoiceId }) => invoicesById.get(invoiceId) ?? []);
  if (selectedInvoices.length < items.length) return createFailure('INVOICE_NOT_FOUND');
  if (new Set(selectedInvoices).size < items.length) return createFailure('INVOICE_SELECTED_TWICE');
  const currency = selectedInvoices[0]?.outstanding.currency;
  if (currency === undefined) return createFailure('NO_INVOICES_SELECTED');
  const maxInvoiceCount = instruction.kind === 'run' ? MAX_INVOICES_PER_RUN : MAX_INVOICES_PER_PAYMENT;
  const selectionError = findSelectionError(selectedInvoices, maxInvoiceCount);
  if (selectionError) return createFailure(selectionError);
  if (!supplier || !isDestinationComplete(supplier, currency)) return createFailure('SUPPLIER_ACCOUNT_MISSING');

  const allocations: Allocation[] = [];
  for (const [index, invoice] of selectedInvoices.entries()) {
    const allocation = allocateToInvoice(invoice, items[index]?.amount ?? null, executionDate);
    if (!allocation.ok) return allocation;
    allocations.push(allocation.value);
  }

  const paymentCount = Math.ceil(allocations.length / MAX_INVOICES_PER_PAYMENT);
  const payments = Array.from({ length: paymentCount }, (_, index) => {
    const paymentId = derivePaymentId(context.orderId, index);
    const chunk = allocations.slice(index * MAX_INVOICES_PER_PAYMENT, (index + 1) * MAX_INVOICES_PER_PAYMENT);
    return {
      paymentId,
      type: 'invoice' as const,
      sourceAccountId,
      destination: toDestination(supplier),
      amount: sumMoney(
        chunk.map(({ amount }) => amount),
        currency,
      ),
      executionDate,
      reference: buildRemittanceText(
        paymentId,
        chunk.map(({ invoiceNumber }) => invoiceNumber),
      ),
      allocations: chunk,
    };
  });
  return pricePayments(payments, context);
}

/** Returns the debit of a signed payment at `rates`. The fee stays as signed. */
export function estimateDebit(
  payment: Pick<PaymentTerms, 'amount' | 'fee'>,
  rates: PricingContext['rates'],
): Money | null {
  const convertedAmount = convertMoney(payment.amount, payment.fee.currency, rates);
  return convertedAmount && addMoney(convertedAmount, payment.fee);
}

/**
 * Returns the figures that an approver signs today. A past execution date moves to today, and cash
 * replaces any discount that has lapsed by then.
 */
export function requotePayments(
  payments: readonly PaymentTerms[],
  invoicesById: ReadonlyMap<string, DiscountableInvoice>,
  context: TotalsContext,
): PaymentQuote {
  const currentPayments = payments.map((payment) => {
    const executionDate = getLaterDate(payment.executionDate, context.today);
    let { amount } = payment;
    const allocations = payment.allocations.map((allocation) => {
      const invoice = invoicesById.get(allocation.invoiceId);
      if (!invoice || allocation.discount.minorUnits === 0) return allocation;
      const { amountDue, discount } = calculateAmountDue(invoice, executionDate);
      amount = addMoney(amount, subtractMoney(amountDue, allocation.amount));
      return { ...allocation, amount: amountDue, discount };
    });
    const debit = estimateDebit({ amount, fee: payment.fee }, context.rates) ?? payment.debit;
    return { ...payment, executionDate, allocations, amount, debit };
  });
  return summarizePayments(currentPayments, context);
}
