import type { InvoiceSummary } from '@bank/contract';
import {
  allocateToInvoice,
  findInvoiceBlock,
  getLaterDate,
  sumMoney,
  type Allocation,
  type InvoiceInstruction,
} from '@bank/domain';
import { compactItems, type Presentation } from '../presentation';
import type { PaymentDescription } from './describePayment';

/** Returns what a draft would pay at the current figures of `invoices`. It omits those that it can no longer pay. */
function allocateDraft(
  { items, executionDate }: InvoiceInstruction,
  invoices: readonly InvoiceSummary[],
  { currency, today }: { currency: string; today: string },
): Allocation[] {
  const invoicesById = new Map(invoices.map((invoice) => [invoice.id, invoice]));
  return items.flatMap(({ invoiceId, amount }) => {
    const invoice = invoicesById.get(invoiceId);
    if (invoice?.outstanding.currency !== currency || findInvoiceBlock(invoice)) return [];
    const allocation = allocateToInvoice(invoice, amount, getLaterDate(executionDate, today));
    return allocation.ok ? allocation.value : [];
  });
}

/** A draft reserves nothing and stores no allocations, so they are added to `description` from current figures. */
export function describeDraft(
  { t, format, today }: Presentation,
  description: PaymentDescription,
  instruction: InvoiceInstruction,
  invoices: readonly InvoiceSummary[],
): PaymentDescription {
  const { currency, minorUnits: savedMinorUnits } = description.total;
  const allocations = allocateDraft(instruction, invoices, { currency, today });
  const total = sumMoney(
    allocations.map(({ amount }) => amount),
    currency,
  );
  const unpayableCount = instruction.items.length - allocations.length;
  const warnings = compactItems([
    unpayableCount > 0 && t('payments.drafts.unpayableInvoices', { count: unpayableCount }),
    total.minorUnits !== savedMinorUnits &&
      t('payments.drafts.savedTotal', { amount: format.formatMoney(description.total) }),
  ]);
  return {
    ...description,
    total,
    allocations,
    notices: warnings.length > 0 ? [{ tone: 'warning', message: warnings.join(' ') }] : description.notices,
  };
}
