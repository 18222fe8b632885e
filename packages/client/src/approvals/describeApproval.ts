import type { ApprovalDetail, ApprovalSummary } from '@bank/contract';
import { describeQuotedOrder, describeVerification, type OrderDescription } from '../payments';
import { compactItems, type NoticeContent, type Presentation } from '../presentation';

/** Returns who created the order, what it pays and, unless that is today, when. */
export function describeApprovalOrigin(
  { t, format, today }: Presentation,
  { createdBy, invoiceCount, type, executionDate }: ApprovalSummary,
): string {
  return compactItems([
    t('approvals.createdBy', { name: createdBy.displayName }),
    invoiceCount > 0 ? t('invoices.count', { count: invoiceCount }) : t(`payments.types.${type}`),
    executionDate > today && t('approvals.scheduledFor', { date: format.formatDate(executionDate) }),
  ]).join(' · ');
}

/** Describes the discount that waiting has cost already, and the one that it is about to cost. */
export function describeApprovalDiscounts(
  { t, format }: Presentation,
  { total, submittedTotal, discountAtRisk }: ApprovalSummary,
): NoticeContent[] {
  return compactItems<NoticeContent>([
    total.minorUnits !== submittedTotal.minorUnits && {
      tone: 'warning',
      title: t('approvals.totalChangedTitle'),
      message: t('approvals.totalChanged', {
        submittedTotal: format.formatMoney(submittedTotal),
        total: format.formatMoney(total),
      }),
    },
    discountAtRisk && {
      tone: 'warning',
      message: t('approvals.discountAtRisk', {
        date: format.formatDayMonth(discountAtRisk.until),
        amount: format.formatMoney(discountAtRisk.amount),
      }),
    },
  ]);
}

export function describeApproval(presentation: Presentation, approval: ApprovalDetail): OrderDescription {
  const { t, format } = presentation;
  const { createdBy, createdAt, payeeAccountFlag, payeeVerification } = approval;
  const description = describeQuotedOrder(presentation, approval.quote, approval.sourceAccount);
  return {
    ...description,
    termItems: [
      { label: t('payments.fields.createdBy'), value: createdBy.displayName, note: format.formatDateTime(createdAt) },
      ...description.termItems,
    ],
    notices: compactItems<NoticeContent>([
      payeeAccountFlag && {
        tone: payeeAccountFlag === 'changed' ? 'danger' : 'warning',
        title: t(`approvals.accountFlags.${payeeAccountFlag}`),
        message: t('approvals.accountFlagHint'),
      },
      payeeVerification && describeVerification(presentation, payeeVerification),
      ...describeApprovalDiscounts(presentation, approval),
    ]),
  };
}
