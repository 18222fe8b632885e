import type { InvoiceRecordInput } from '@bank/contract';
import { addDays, isBusinessDay } from '@bank/domain';
import { pickOrderLines, priceOrderLines, type OrderLine } from './catalogue';
import { pickInteger } from './pickValue';

export const HISTORY_DAYS = 365;
const DISCOUNT_DAYS = 10;
const PAYMENT_TERM_DAYS = 30;
const EXAMPLE_SEQUENCE_NUMBER = 25_000;

/** The open invoice of 1,000.00 with 2% discount until tomorrow. */
export const EXAMPLE_INVOICE_NUMBER = formatInvoiceNumber(EXAMPLE_SEQUENCE_NUMBER);

interface InvoicePlan {
  ageDays: number;
  currency?: string;
  hasDiscount?: boolean;
  isDirectDebit?: boolean;
  lines?: OrderLine[];
}

/** Invoices that the regular payment runs leave to `listScenarioEvents`, or unpaid. */
const scenarioPlans = {
  example: {
    ageDays: DISCOUNT_DAYS - 1,
    lines: [
      { sku: 'MAS-1025', quantity: 40 },
      { sku: 'MAS-1100', quantity: 300 },
      { sku: 'MAS-1415', quantity: 13 },
    ],
  },
  priceRise: {
    ageDays: 6,
    lines: [
      { sku: 'DRY-3012', quantity: 36 },
      { sku: 'DRY-3200', quantity: 30, unitPriceMinorUnits: 4355 },
    ],
  },
  pendingApproval: {
    ageDays: 7,
    lines: [
      { sku: 'ROF-4060', quantity: 2400, discountPercent: '5' },
      { sku: 'ROF-4150', quantity: 6 },
      { sku: 'TIM-2235', quantity: 160 },
    ],
  },
  openQuery: {
    ageDays: 12,
    hasDiscount: false,
    lines: [
      { sku: 'TIM-2118', quantity: 48 },
      { sku: 'TIM-2390', quantity: 2 },
    ],
  },
  credited: {
    ageDays: 26,
    hasDiscount: false,
    lines: [
      { sku: 'DRY-3012', quantity: 72 },
      { sku: 'DRY-3125', quantity: 24 },
    ],
  },
  answeredQuery: { ageDays: 19, hasDiscount: false },
  partPaid: { ageDays: 24, hasDiscount: false, lines: [{ sku: 'MAS-1560', quantity: 28 }] },
  longOverdue: { ageDays: 47 },
  overdue: { ageDays: 36 },
  justOverdue: { ageDays: 32, hasDiscount: false },
  failedPayment: { ageDays: 27, hasDiscount: false },
  scheduledPayment: { ageDays: 22, hasDiscount: false },
  paidToday: { ageDays: DISCOUNT_DAYS },
  lapsedYesterday: { ageDays: DISCOUNT_DAYS + 1 },
  directDebit: { ageDays: 16, hasDiscount: false, isDirectDebit: true },
  dollars: { ageDays: 5, currency: 'USD' },
  olderDollars: { ageDays: 21, currency: 'USD', hasDiscount: false },
  sterling: { ageDays: 3, currency: 'GBP' },
  olderSterling: { ageDays: 18, currency: 'GBP', hasDiscount: false },
} satisfies Record<string, InvoicePlan>;

export type ScenarioName = keyof typeof scenarioPlans;

export interface PlannedInvoice {
  scenarioName: string | null;
  record: InvoiceRecordInput;
}

function formatInvoiceNumber(sequenceNumber: number): string {
  return `CBM-${sequenceNumber}`;
}

export function buildInvoiceRecord(
  number: string,
  plan: InvoicePlan,
  today: string,
  vatPercent?: number,
): InvoiceRecordInput {
  const { ageDays, currency = 'EUR', hasDiscount = true, isDirectDebit = false, lines = pickOrderLines(number) } = plan;
  const issueDate = addDays(today, -ageDays);
  return {
    number,
    issueDate,
    dueDate: addDays(issueDate, PAYMENT_TERM_DAYS),
    ...priceOrderLines(lines, currency, vatPercent),
    ...(hasDiscount && { earlyPayDiscountPct: '2', earlyPayUntil: addDays(issueDate, DISCOUNT_DAYS) }),
    collectionMethod: isDirectDebit ? 'direct_debit' : null,
  };
}

function listRegularPlans(today: string): InvoicePlan[] {
  const plans: InvoicePlan[] = [];
  for (let ageDays = 0; ageDays < HISTORY_DAYS; ageDays++) {
    const invoiceCount = isBusinessDay(addDays(today, -ageDays)) ? pickInteger(`invoices ${ageDays}`, 1, 2) : 0;
    for (let index = 0; index < invoiceCount; index++) plans.push({ ageDays });
    if (ageDays % 84 === 50) plans.push({ ageDays, currency: 'USD' }, { ageDays: ageDays + 20, currency: 'GBP' });
  }
  return plans;
}

/** Returns a year of invoices, numbered in order of issue. */
export function planInvoices(today: string): PlannedInvoice[] {
  const entries = [
    ...listRegularPlans(today).map((plan) => [null, plan] as const),
    ...Object.entries<InvoicePlan>(scenarioPlans),
  ].sort(([, left], [, right]) => right.ageDays - left.ageDays);
  const firstSequenceNumber = EXAMPLE_SEQUENCE_NUMBER - entries.findIndex(([name]) => name === 'example');
  return entries.map(([scenarioName, plan], index) => ({
    scenarioName,
    record: buildInvoiceRecord(formatInvoiceNumber(firstSequenceNumber + index), plan, today),
  }));
}
