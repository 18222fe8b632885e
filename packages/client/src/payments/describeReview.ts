import type { Account, PayeeVerification, PaymentReview } from '@bank/contract';
import type { Allocation, Money, PaymentQuote } from '@bank/domain';
import { compactItems, type DetailItem, type NoticeContent, type Presentation } from '../presentation';
import { describeQuote, describeTerms } from './describeTerms';
import { findReviewBlock } from './order';

/** The content that Review, Approval Detail and Payment Detail have in common. */
export interface OrderDescription {
  total: Money;
  recipientName: string;
  notices: NoticeContent[];
  termItems: DetailItem[];
  chargeItems: DetailItem[];
  allocations: Allocation[];
}

export function describeQuotedOrder(
  presentation: Presentation,
  quote: PaymentQuote,
  sourceAccount: Account,
): Omit<OrderDescription, 'notices'> {
  return {
    total: quote.total,
    recipientName: quote.payments[0]?.destination.name ?? '',
    termItems: describeTerms(presentation, quote.payments, sourceAccount),
    chargeItems: describeQuote(presentation, quote),
    allocations: quote.payments.flatMap(({ allocations }) => allocations),
  };
}

export function describeVerification(
  { t }: Presentation,
  { result, accountHolderName }: PayeeVerification,
): NoticeContent {
  const summary = t(`payments.verification.${result}`, { name: accountHolderName ?? '' });
  if (result === 'match') return { tone: 'positive', message: summary };
  return {
    tone: result === 'no_match' ? 'danger' : 'warning',
    title: summary,
    message: t('payments.verification.warning'),
  };
}

export function describeLostDiscount({ t, format }: Presentation, lostDiscount: Money): NoticeContent | null {
  if (lostDiscount.minorUnits === 0) return null;
  return { tone: 'warning', message: t('payments.review.lostDiscount', { amount: format.formatMoney(lostDiscount) }) };
}

function describeApprovalRule({ t }: Presentation, review: PaymentReview): NoticeContent {
  return findReviewBlock(review) === 'NO_APPROVER'
    ? { tone: 'warning', title: t('payments.review.noApproverTitle'), message: t('payments.review.noApprover') }
    : {
        tone: 'neutral',
        title: t('payments.review.approvalTitle'),
        message: t('payments.review.approvalBy', { names: review.approverNames.join(', ') }),
      };
}

export function describeReview(presentation: Presentation, review: PaymentReview): OrderDescription {
  return {
    ...describeQuotedOrder(presentation, review.quote, review.sourceAccount),
    notices: compactItems([
      review.payeeVerification && describeVerification(presentation, review.payeeVerification),
      describeLostDiscount(presentation, review.lostDiscount),
      review.isApprovalRequired && describeApprovalRule(presentation, review),
    ]),
  };
}

export function describeChangedTerms({ t }: Presentation): NoticeContent {
  return { tone: 'warning', title: t('payments.review.termsChangedTitle'), message: t('payments.review.termsChanged') };
}
