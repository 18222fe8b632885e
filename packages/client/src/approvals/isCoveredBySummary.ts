import type { ApprovalDetail, ApprovalSummary } from '@bank/contract';

/** Tests whether a list row has shown all that an approver must know, so that it can be signed without opening it. */
export function isCoveredBySummary(approval: ApprovalDetail, summary: ApprovalSummary): boolean {
  const { quote, payeeVerification } = approval;
  return (
    quote.total.minorUnits === summary.total.minorUnits &&
    approval.executionDate === summary.executionDate &&
    quote.fee.minorUnits === 0 &&
    quote.totalDebit.currency === quote.total.currency &&
    approval.hasSufficientFunds &&
    approval.payeeAccountFlag === null &&
    (payeeVerification === null || payeeVerification.result === 'match')
  );
}
