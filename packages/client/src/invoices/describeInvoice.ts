import type { InvoiceDetail } from '@bank/contract';
import {
  calculateAmountDue,
  calculateTierDiscount,
  countDaysBetween,
  findInvoiceBlock,
  formatIban,
  isInvoiceSettled,
  isOverdue,
  negateMoney,
  type Money,
} from '@bank/domain';
import type { Tone, TonedLabel } from '../design';
import { compactItems, type DetailItem, type Presentation } from '../presentation';
import { describeDiscountDeadline, describeInvoiceStatus } from './describeInvoiceRow';
import { listInvoiceNotices } from './listInvoiceNotices';

const paymentTones = { reserved: 'neutral', dispatched: 'neutral', settled: 'positive', reversed: 'danger' } as const;

function isUnpaid(invoice: InvoiceDetail): boolean {
  return invoice.withdrawal === null && !isInvoiceSettled(invoice) && invoice.collectionMethod === null;
}

function describeHeadline({ t, today }: Presentation, invoice: InvoiceDetail): { label: string; amount: Money } {
  if (!isUnpaid(invoice)) return { label: t('invoices.detail.total'), amount: invoice.gross };
  if (invoice.reservedByPaymentId) return { label: t('invoices.detail.outstanding'), amount: invoice.outstanding };
  return { label: t('invoices.detail.dueToday'), amount: calculateAmountDue(invoice, today).amountDue };
}

function listGeneralItems({ t, format, today }: Presentation, invoice: InvoiceDetail): DetailItem[] {
  const { supplier, dueDate } = invoice;
  const isLate = isUnpaid(invoice) && isOverdue(dueDate, today);
  const dueDateNotes = compactItems([
    isLate && t('invoices.detail.daysOverdue', { count: countDaysBetween(dueDate, today) }),
    invoice.isDueDateAssumed && t('invoices.detail.dueDateAssumed'),
  ]);
  return compactItems<DetailItem>([
    supplier && {
      label: t('invoices.detail.supplier'),
      value: supplier.name,
      note: supplier.iban ? formatIban(supplier.iban) : (supplier.accountNumber ?? undefined),
    },
    { label: t('invoices.detail.issueDate'), value: format.formatLongDate(invoice.issueDate) },
    {
      label: t('invoices.detail.dueDate'),
      value: format.formatLongDate(dueDate),
      note: dueDateNotes.join(' · '),
      tone: isLate ? 'danger' : 'neutral',
    },
  ]);
}

/** The rows add up from the net amount to the outstanding one. */
function listAmountItems({ t, format }: Presentation, invoice: InvoiceDetail): DetailItem[] {
  const { gross, payableAmount, paidParts } = invoice;
  const createItem = (label: string, amount: Money, isTotal = false) => ({
    label,
    value: format.formatMoney(amount),
    isTotal,
  });
  const createDeduction = (label: string, amount: Money, tone?: Tone) =>
    amount.minorUnits !== 0 && { ...createItem(label, negateMoney(amount)), tone };
  return compactItems<DetailItem>([
    createItem(t('invoices.detail.net'), invoice.net),
    createItem(t('invoices.detail.vat'), invoice.vat),
    createItem(t('invoices.detail.gross'), gross, true),
    createDeduction(t('invoices.detail.prepaid'), invoice.prepaid),
    invoice.rounding.minorUnits !== 0 && createItem(t('invoices.detail.rounding'), invoice.rounding),
    payableAmount.minorUnits !== gross.minorUnits && createItem(t('invoices.detail.payable'), payableAmount, true),
    createDeduction(t('invoices.detail.paidParts.cash'), paidParts.cash),
    createDeduction(t('invoices.detail.paidParts.discount'), paidParts.discount, 'positive'),
    createDeduction(t('invoices.detail.paidParts.credit'), paidParts.credit),
    createDeduction(t('invoices.detail.paidParts.elsewhere'), paidParts.elsewhere),
    invoice.outstanding.minorUnits !== payableAmount.minorUnits &&
      createItem(t('invoices.detail.outstanding'), invoice.outstanding, true),
  ]);
}

function listTierItems({ t, format, today }: Presentation, invoice: InvoiceDetail): DetailItem[] {
  const activeTier = isUnpaid(invoice) ? calculateAmountDue(invoice, today).tier : null;
  return invoice.discountTiers.map((tier) => ({
    label: t('invoices.detail.tier', {
      percent: format.formatPercent(tier.percent),
      date: format.formatDate(tier.until),
    }),
    value: format.formatMoney(calculateTierDiscount(tier)),
    tone: tier === activeTier ? 'positive' : 'neutral',
    note: compactItems([
      tier.base.minorUnits !== invoice.payableAmount.minorUnits &&
        t('invoices.detail.tierBase', { amount: format.formatMoney(tier.base) }),
      isUnpaid(invoice) && tier.until < today && t('invoices.detail.tierLapsed'),
    ]).join(' · '),
  }));
}

function describePriceIncreases({ t }: Presentation, { lines }: InvoiceDetail): TonedLabel | null {
  const count = lines.filter(({ priceIncrease }) => priceIncrease).length;
  return count > 0 ? { label: t('invoices.lines.priceIncreaseCount', { count }), tone: 'warning' } : null;
}

export function describeInvoice(presentation: Presentation, invoice: InvoiceDetail) {
  const { t, format } = presentation;
  return {
    status: describeInvoiceStatus(presentation, invoice),
    headline: describeHeadline(presentation, invoice),
    discount: describeDiscountDeadline(presentation, invoice),
    priceIncreases: describePriceIncreases(presentation, invoice),
    notices: listInvoiceNotices(presentation, invoice),
    generalItems: listGeneralItems(presentation, invoice),
    amountItems: listAmountItems(presentation, invoice),
    tierItems: listTierItems(presentation, invoice),
    payments: invoice.payments.map(({ paymentId, amount, date, status }) => ({
      paymentId,
      amount,
      date: format.formatDate(date),
      status: { label: t(`invoices.paymentStatuses.${status}`), tone: paymentTones[status] },
    })),
    /** False hides Pay; `blockCode` only disables it. */
    isUnpaid: isUnpaid(invoice),
    blockCode: findInvoiceBlock(invoice),
    canQuery: invoice.withdrawal === null,
  };
}

export type InvoiceView = ReturnType<typeof describeInvoice>;
