import type { DateRange, DiscountReport, DiscountTotals } from '@bank/contract';
import { createMoney, DISCOUNT_TYPES, findMissedDiscount } from '@bank/domain';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { listMonthlyTotals } from '../discounts/listDiscounts';
import { listUnpaidBalancesWithTiers } from '../invoices/invoiceRows';

type Figure = Awaited<ReturnType<typeof listMonthlyTotals>>[number];

function sumFigures(figures: readonly Figure[], currency: string): DiscountTotals {
  function sumTypes(...types: Figure['type'][]) {
    return createMoney(
      figures.reduce((total, { type, amount }) => (types.includes(type) ? total + amount : total), 0),
      currency,
    );
  }
  return {
    line: sumTypes('line'),
    early_payment: sumTypes('early_payment'),
    volume: sumTypes('volume'),
    captured: sumTypes(...DISCOUNT_TYPES),
    missed: sumTypes('missed'),
  };
}

function groupFigures(figures: readonly Figure[], field: 'currency' | 'month'): [string, Figure[]][] {
  const values = [...new Set(figures.map((figure) => figure[field]))].sort();
  return values.map((value) => [value, figures.filter((figure) => figure[field] === value)]);
}

export async function listReports(
  database: Database,
  { businessId, today }: BusinessScope,
  range: DateRange,
): Promise<DiscountReport[]> {
  const [figures, unpaidInvoices] = await Promise.all([
    listMonthlyTotals(database, businessId, range),
    listUnpaidBalancesWithTiers(database, businessId),
  ]);
  // The missed discount of a settled invoice is stored; that of an unpaid invoice depends on today.
  for (const invoice of unpaidInvoices) {
    const missed = findMissedDiscount(invoice, today);
    if (missed && missed.until >= range.from && missed.until <= range.to) {
      figures.push({
        month: missed.until.slice(0, 7),
        currency: invoice.currency,
        type: 'missed',
        amount: missed.amount.minorUnits,
      });
    }
  }
  return groupFigures(figures, 'currency').map(([currency, currencyFigures]) => ({
    currency,
    totals: sumFigures(currencyFigures, currency),
    months: groupFigures(currencyFigures, 'month').map(([month, monthFigures]) => ({
      month,
      totals: sumFigures(monthFigures, currency),
    })),
  }));
}
