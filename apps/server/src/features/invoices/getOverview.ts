import type { InvoiceOverview } from '@bank/contract';
import { addDays, createMoney, DISCOUNT_RISK_DAYS, listDiscountsAtRisk, type InvoiceTab } from '@bank/domain';
import { sql } from 'kysely';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { listCreditBalances } from './creditBalances';
import { buildTabCondition } from './listInvoices';
import { listUnpaidInvoices } from './summaries';
import { listSupplierAccounts } from './supplierAccounts';

const UNPAID_TABS = ['open', 'overdue', 'queried'] as const;

const selectTabTotals = definePreparedQuery((_database, bindParameter: BindParameter<BusinessScope>) => {
  const selections = UNPAID_TABS.map(
    (tab) => sql`
      select ${sql.lit(tab)} as tab, currency, count(*) as invoice_count, sum(outstanding)::bigint as outstanding
      from invoices where business_id = ${bindParameter('businessId')} and ${buildTabCondition(tab, bindParameter('today'))}
      group by currency`,
  );
  return sql<{
    tab: InvoiceTab;
    currency: string;
    invoiceCount: number;
    outstanding: number;
  }>`${sql.join(selections, sql` union all `)} order by currency`;
});

const selectFirstInvoice = definePreparedQuery((database, bindParameter: BindParameter<BusinessScope>) =>
  database
    .selectFrom('invoices')
    .select('id')
    .where('businessId', '=', bindParameter('businessId'))
    .orderBy('id')
    .limit(sql.lit(1)),
);

export async function getOverview(database: Database, scope: BusinessScope): Promise<InvoiceOverview> {
  const [totals, firstInvoices, discountedInvoices, creditBalances, supplierAccounts] = await Promise.all([
    selectTabTotals(database, scope),
    selectFirstInvoice(database, scope),
    listUnpaidInvoices(database, scope, { hasValidDiscount: true }),
    listCreditBalances(database, scope.businessId),
    listSupplierAccounts(database, scope.businessId),
  ]);
  function summarizeTab(tab: InvoiceTab): InvoiceOverview['open'] {
    const rows = totals.filter((row) => row.tab === tab);
    return {
      invoiceCount: rows.reduce((total, { invoiceCount }) => total + invoiceCount, 0),
      outstanding: rows.map(({ outstanding, currency }) => createMoney(outstanding, currency)),
    };
  }
  return {
    hasInvoices: firstInvoices.length > 0,
    open: summarizeTab('open'),
    overdue: summarizeTab('overdue'),
    queried: summarizeTab('queried'),
    discountsAtRisk: listDiscountsAtRisk(discountedInvoices, scope.today, addDays(scope.today, DISCOUNT_RISK_DAYS)),
    unusedCredit: creditBalances,
    supplierAccounts,
  };
}
