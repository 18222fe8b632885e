import type { PaymentReview } from '@bank/contract';
import { calculateLostDiscount, hasSufficientFunds, isApprovalRequired, sumMoney } from '@bank/domain';
import type { Dependencies } from '../../dependencies';
import type { Session } from '../../scope';
import { listRates } from '../exchangeRates/rates';
import { getAccount } from '../ledger/accounts';
import { verifyPayee } from '../payees/verification';
import { listApprovers, loadOrderSubject, quoteOrder, type OrderInput } from './quoteOrder';

export async function reviewOrder(
  dependencies: Dependencies,
  session: Session,
  { orderId, instruction }: OrderInput,
): Promise<PaymentReview> {
  const { database, config } = dependencies;
  const { businessId, user, today } = session;
  const [sourceAccount, subject, rates, approvers] = await Promise.all([
    getAccount(database, businessId, instruction.sourceAccountId),
    loadOrderSubject(database, session, user.id, instruction),
    listRates(database),
    listApprovers(database, businessId, user.id),
  ]);
  const quote = quoteOrder(instruction, subject, {
    orderId,
    today,
    rates,
    sourceCurrency: sourceAccount.currency,
    feeSchedule: config.feeSchedule,
  });
  const [firstPayment] = quote.payments;
  const invoicesPaidInFull = subject.invoices.filter(
    (_, index) => instruction.kind !== 'transfer' && instruction.items[index]?.amount === null,
  );
  return {
    quote,
    sourceAccount,
    lostDiscount: sumMoney(
      invoicesPaidInFull.map((invoice) => calculateLostDiscount(invoice, today, instruction.executionDate)),
      quote.total.currency,
    ),
    hasSufficientFunds: hasSufficientFunds(sourceAccount.available, quote.totalDebit),
    isApprovalRequired: isApprovalRequired(user, quote.total, rates),
    approverNames: approvers.map(({ displayName }) => displayName),
    payeeVerification: firstPayment ? await verifyPayee(dependencies, session, firstPayment) : null,
  };
}
