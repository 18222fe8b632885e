import type { InvoiceSummary } from '@bank/contract';
import {
  canDecidePayment,
  findSupplierAccount,
  quoteInvoices,
  quoteTransfer,
  type Destination,
  type PaymentInstruction,
  type PaymentQuote,
  type QuoteContext,
} from '@bank/domain';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { listActiveUsers } from '../businesses/members';
import { findInvoiceSummaries } from '../invoices/summaries';
import { listSupplierAccounts } from '../invoices/supplierAccounts';
import { loadOwnPayee } from '../payees/payees';

export interface OrderInput {
  orderId: string;
  instruction: PaymentInstruction;
}

/** The stored records that an instruction refers to. */
export interface OrderSubject {
  destination: Destination;
  invoices: InvoiceSummary[];
}

export async function loadInvoiceSubject(
  database: Database,
  scope: BusinessScope,
  items: readonly { invoiceId: string }[],
): Promise<OrderSubject> {
  const invoiceIds = items.map(({ invoiceId }) => invoiceId);
  const invoices = await findInvoiceSummaries(database, scope, invoiceIds);
  const currency = invoices[0]?.outstanding.currency;
  if (currency === undefined || invoices.length < new Set(invoiceIds).size)
    throw new ApiError('INVOICE_NOT_FOUND', 'instruction.items names an invoice that does not exist');
  const supplier = findSupplierAccount(await listSupplierAccounts(database, scope.businessId), currency);
  if (!supplier)
    throw new ApiError('SUPPLIER_ACCOUNT_MISSING', `no supplier account is recorded for currency ${currency}`);
  return { destination: supplier.destination, invoices };
}

export async function loadOrderSubject(
  database: Database,
  scope: BusinessScope,
  creatorId: string,
  instruction: PaymentInstruction,
  payeeOptions?: { includeDeleted: boolean },
): Promise<OrderSubject> {
  if (instruction.kind !== 'transfer') return loadInvoiceSubject(database, scope, instruction.items);

  return { destination: await loadOwnPayee(database, creatorId, instruction.payeeId, payeeOptions), invoices: [] };
}

export function quoteOrder(
  instruction: PaymentInstruction,
  { destination, invoices }: OrderSubject,
  context: QuoteContext,
): PaymentQuote {
  const result =
    instruction.kind === 'transfer'
      ? quoteTransfer(instruction, destination, context)
      : quoteInvoices(instruction, invoices, destination, context);
  if (!result.ok)
    throw new ApiError(
      result.errorCode,
      `the instruction of orderId ${context.orderId} is refused: ${result.errorCode}`,
    );
  return result.value;
}

export async function listApprovers(database: Database, businessId: string, creatorId: string) {
  return (await listActiveUsers(database, businessId)).filter((user) => canDecidePayment(user, creatorId));
}
