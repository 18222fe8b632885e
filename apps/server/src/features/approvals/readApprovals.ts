import type { ApiOutputs, ApprovalDetail, ApprovalSummary, Page, UserReference } from '@bank/contract';
import { canDecidePayment, createMoney, hasSufficientFunds, sumByCurrency, sumMoney } from '@bank/domain';
import { createNotFoundError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { Session } from '../../scope';
import { loadUserResolver } from '../businesses/members';
import { getAccount } from '../ledger/accounts';
import { getPayeeVerification } from '../payees/verification';
import { selectOrderPayments } from '../payments/orders';
import { toPaymentTerms } from '../payments/paymentRows';
import { findPayeeAccountFlag, listPendingPayments, listPendingTotals } from '../payments/pendingOrders';
import { loadRequoter, toPendingOrder, type CurrentFigures, type PendingOrder } from './requoteOrders';

function toApprovalSummary(
  session: Session,
  order: PendingOrder,
  { quote, discountAtRisk }: CurrentFigures,
  resolveUser: (userId: string) => UserReference,
): ApprovalSummary {
  const [{ orderId, type, createdBy, createdAt, destination, currency, executionDate }] = order;
  return {
    orderId,
    type,
    createdBy: resolveUser(createdBy),
    createdAt: createdAt.toISOString(),
    destination,
    total: quote.total,
    submittedTotal: sumMoney(
      order.map(({ amount }) => createMoney(amount, currency)),
      currency,
    ),
    executionDate: quote.payments[0]?.executionDate ?? executionDate,
    paymentCount: order.length,
    invoiceCount: order.reduce((total, { invoiceCount }) => total + invoiceCount, 0),
    discountAtRisk,
    canDecide: canDecidePayment(session.user, createdBy),
  };
}

export async function listApprovals(
  database: Database,
  session: Session,
  cursor?: string,
): Promise<Page<ApprovalSummary>> {
  const { items: payments, nextCursor } = await listPendingPayments(database, session.businessId, cursor);
  const [requoteOrder, resolveUser] = await Promise.all([
    loadRequoter(database, session, payments),
    loadUserResolver(database, session.businessId),
  ]);
  const orders = [...new Set(payments.map(({ orderId }) => orderId))].map((orderId) =>
    toPendingOrder(orderId, payments),
  );
  return {
    items: orders.map((order) => toApprovalSummary(session, order, requoteOrder(order), resolveUser)),
    nextCursor,
  };
}

export async function countApprovals(
  database: Database,
  { businessId, user }: Session,
): Promise<ApiOutputs['approvals']['countApprovals']> {
  const groups = await listPendingTotals(database, businessId);
  return {
    pendingCount: groups.reduce((total, { orderCount }) => total + orderCount, 0),
    decidableCount: groups.reduce(
      (total, { orderCount, createdBy }) => total + (canDecidePayment(user, createdBy) ? orderCount : 0),
      0,
    ),
    totals: sumByCurrency(groups),
  };
}

export async function getApproval(database: Database, session: Session, orderId: string): Promise<ApprovalDetail> {
  const { businessId } = session;
  const payments = await selectOrderPayments(database, businessId, orderId).execute();
  if (payments.length === 0) throw createNotFoundError('orderId', orderId);
  const order = toPendingOrder(orderId, payments);
  const [requoteOrder, resolveUser, sourceAccount, payeeAccountFlag, payeeVerification] = await Promise.all([
    loadRequoter(database, session, order),
    loadUserResolver(database, businessId),
    getAccount(database, businessId, order[0].sourceAccountId),
    findPayeeAccountFlag(database, order[0]),
    getPayeeVerification(database, businessId, toPaymentTerms(order[0])),
  ]);
  const figures = requoteOrder(order);
  return {
    ...toApprovalSummary(session, order, figures, resolveUser),
    quote: figures.quote,
    sourceAccount,
    hasSufficientFunds: hasSufficientFunds(sourceAccount.available, figures.quote.totalDebit),
    payeeAccountFlag,
    payeeVerification,
  };
}
