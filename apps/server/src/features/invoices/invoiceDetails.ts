import { dateSchema, type InvoiceDetail, type Page } from '@bank/contract';
import { createMoney, findSupplierAccount, normalizeIban } from '@bank/domain';
import { sql } from 'kysely';
import * as v from 'valibot';
import { createNotFoundError } from '../../errors/apiError';
import { matchAny } from '../../database/expressions';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { selectFigureRows, toInvoiceFigures } from './invoiceFigures';
import { invoiceNumberSchema } from './listInvoices';
import { findPriceIncreases } from './priceIncreases';
import { IS_UNPAID } from './summaries';
import { listSupplierAccounts } from './supplierAccounts';

function selectDetailRows(database: Database, businessId: string, invoiceIds: readonly string[]) {
  const selectReference = sql`select json_build_object('id', id, 'number', number) from invoices other where business_id = ${businessId}`;
  return selectFigureRows(database, businessId)
    .innerJoin('invoiceDetails as details', (join) =>
      join.onRef('details.businessId', '=', 'invoices.businessId').onRef('invoiceId', '=', 'id'),
    )
    .select(['isDueDateAssumed', 'paymentTermsText', 'statedAccounts', 'lines'])
    .select(
      sql<InvoiceDetail['supersededBy']>`(${selectReference} and other.id = invoices.superseded_by)`.as('successor'),
    )
    .select(
      sql<InvoiceDetail['supersedes']>`(${selectReference} and other.number = invoices.superseded_number)`.as(
        'predecessor',
      ),
    )
    .where('id', '=', matchAny(invoiceIds))
    .orderBy('dueDate')
    .orderBy('number')
    .execute();
}

function selectPayments(database: Database, businessId: string, invoiceIds: readonly string[]) {
  return (
    database
      .selectFrom('invoiceAllocations')
      .select(['invoiceId', 'paymentId', 'status', 'amount', 'discount', 'currency', 'executionDate'])
      .where('businessId', '=', businessId)
      .where('invoiceId', '=', matchAny(invoiceIds))
      // Written as two conditions because each has its own partial index.
      .where(sql<boolean>`(status in ('reserved', 'dispatched') or status in ('settled', 'reversed'))`)
      .$narrowType<{ status: InvoiceDetail['payments'][number]['status'] }>()
      .orderBy('executionDate')
      .execute()
  );
}

async function selectCredits(database: Database, businessId: string, invoiceIds: readonly string[]) {
  const { rows } = await sql<{
    invoiceId: string;
    kind: 'credit_note' | 'applied_credit';
    number: string;
    amount: number;
    at: Date;
  }>`
    select * from (
      select business_id, invoice_id, 'credit_note' as kind, number, amount, received_at as at from credit_notes
      union all select business_id, invoice_id, 'applied_credit', '', amount, applied_at from credit_applications
    ) credits where business_id = ${businessId} and invoice_id = any(${invoiceIds}) and amount > 0 order by at`.execute(
    database,
  );
  return rows;
}

async function findInvoiceDetails(
  database: Database,
  { businessId, today }: BusinessScope,
  invoiceIds: readonly string[],
): Promise<InvoiceDetail[]> {
  const [rows, payments, credits, supplierAccounts] = await Promise.all([
    selectDetailRows(database, businessId, invoiceIds),
    selectPayments(database, businessId, invoiceIds),
    selectCredits(database, businessId, invoiceIds),
    listSupplierAccounts(database, businessId),
  ]);
  const priceIncreases = await findPriceIncreases(database, businessId, rows);
  const recordedAccounts = new Set(
    supplierAccounts.map(({ destination }) => destination.iban ?? destination.accountNumber),
  );
  return rows.map((row) => ({
    ...toInvoiceFigures(row, today),
    isDueDateAssumed: row.isDueDateAssumed,
    paymentTermsText: row.paymentTermsText,
    supplier: findSupplierAccount(supplierAccounts, row.currency)?.destination ?? null,
    unknownAccount: row.statedAccounts.find((account) => !recordedAccounts.has(normalizeIban(account))) ?? null,
    supersededBy: row.successor,
    supersedes: row.predecessor,
    lines: row.lines.map((line) => ({
      ...line,
      lineDiscount: createMoney(line.lineDiscount, row.currency),
      total: createMoney(line.total, row.currency),
      priceIncrease: priceIncreases.get(line) ?? null,
    })),
    payments: payments
      .filter(({ invoiceId }) => invoiceId === row.id)
      .map(({ paymentId, status, amount, discount, currency, executionDate }) => ({
        paymentId,
        status,
        amount: createMoney(amount, currency),
        discount: createMoney(discount, currency),
        date: executionDate,
      })),
    credits: credits
      .filter(({ invoiceId }) => invoiceId === row.id)
      .map(({ kind, number, amount, at }) => ({
        kind,
        number,
        amount: createMoney(amount, row.currency),
        at: at.toISOString(),
      })),
  }));
}

export async function getInvoiceDetail(
  database: Database,
  scope: BusinessScope,
  invoiceId: string,
): Promise<InvoiceDetail> {
  const [detail] = await findInvoiceDetails(database, scope, [invoiceId]);
  if (!detail) throw createNotFoundError('invoiceId', invoiceId);
  return detail;
}

export async function listUnpaidInvoiceDetails(
  database: Database,
  scope: BusinessScope,
  cursor?: string,
): Promise<Page<InvoiceDetail>> {
  const key = decodeCursor(cursor, v.tuple([dateSchema, invoiceNumberSchema]));
  let query = database
    .selectFrom('invoices')
    .select(['id', 'dueDate', 'number'])
    .where('businessId', '=', scope.businessId)
    .where(IS_UNPAID);
  if (key) query = query.where(sql<boolean>`(due_date, number) > (${key[0]}, ${key[1]})`);
  const rows = await query.orderBy('dueDate').orderBy('number').limit(PAGE_QUERY_LIMIT).execute();
  const { items: invoiceIds, nextCursor } = createPage(
    rows,
    ({ dueDate, number }) => [dueDate, number],
    ({ id }) => id,
  );
  return { items: await findInvoiceDetails(database, scope, invoiceIds), nextCursor };
}
