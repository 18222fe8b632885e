import type { InvoiceSummary } from '@bank/contract';
import {
  calculateAmountDue,
  countDaysBetween,
  findDiscountDeadline,
  findInvoiceBlock,
  isOverdue,
  type InvoiceStatus,
} from '@bank/domain';
import type { Tone, TonedLabel } from '../design';
import { describeDeadline, type Presentation } from '../presentation';

const URGENT_DISCOUNT_DAY_COUNT = 3;

const statusTones: Record<InvoiceStatus, Tone> = {
  open: 'neutral',
  overdue: 'danger',
  queried: 'warning',
  paid: 'positive',
  part_paid: 'neutral',
};

export function describeInvoiceStatus({ t, today }: Presentation, invoice: InvoiceSummary): TonedLabel {
  const { status, collectionMethod, withdrawal } = invoice;
  if (withdrawal) return { label: t(`invoices.statuses.${withdrawal}`), tone: 'neutral' };
  const block = findInvoiceBlock(invoice);
  if (block === 'INVOICE_RESERVED') return { label: t('invoices.statuses.reserved'), tone: 'neutral' };
  if (block === 'INVOICE_COLLECTED' && collectionMethod) {
    return { label: t(`invoices.statuses.${collectionMethod}`), tone: 'neutral' };
  }
  const isLate = status === 'part_paid' && isOverdue(invoice.dueDate, today);
  return { label: t(`invoices.statuses.${status}`), tone: isLate ? 'danger' : statusTones[status] };
}

export function describeDiscountDeadline(presentation: Presentation, invoice: InvoiceSummary): TonedLabel | null {
  const { t, format, today } = presentation;
  const deadline = findDiscountDeadline(invoice, today);
  const block = findInvoiceBlock(invoice);
  // A query does not extend the deadline, so a queried invoice still shows it.
  if (!deadline || (block !== null && block !== 'INVOICE_QUERIED')) return null;
  const { discount } = calculateAmountDue(invoice, today);
  const hasLowerTier = deadline.amount.minorUnits < discount.minorUnits;
  return {
    label: t(hasLowerTier ? 'invoices.tierDeadline' : 'invoices.discountDeadline', {
      total: format.formatMoney(discount),
      amount: format.formatMoney(deadline.amount),
      deadline: describeDeadline(presentation, deadline.until),
    }),
    tone: countDaysBetween(today, deadline.until) <= URGENT_DISCOUNT_DAY_COUNT ? 'warning' : 'positive',
  };
}

export function describeInvoiceRow(presentation: Presentation, invoice: InvoiceSummary) {
  const { t, format } = presentation;
  const isPaid = invoice.status === 'paid';
  return {
    amount: isPaid ? invoice.gross : invoice.outstanding,
    status: describeInvoiceStatus(presentation, invoice),
    dateLabel: isPaid
      ? t('invoices.issuedOn', { date: format.formatDate(invoice.issueDate) })
      : t('invoices.dueOn', { date: format.formatDate(invoice.dueDate) }),
    discount: describeDiscountDeadline(presentation, invoice),
    blockCode: findInvoiceBlock(invoice),
  };
}
