import { describeApprovalOrigin, useApprovalList } from '@bank/client/approvals';
import { describeDeadline, usePresentation } from '@bank/client/presentation';
import type { ApprovalSummary } from '@bank/contract';
import { ShieldCheck } from 'lucide-react';
import { useLocation, useParams } from 'wouter';
import { AmountText } from '../../ui/AmountText';
import { EmptyState } from '../../ui/Feedback';
import { Page } from '../../ui/Page';
import type { Column } from '../../ui/table/columns';
import { QueryTable } from '../../ui/table/QueryTable';
import { CellNote, Text } from '../../ui/Text';
import { ApprovalPanel } from './ApprovalPanel';

export function ApprovalsPage() {
  const presentation = usePresentation();
  const { t, format } = presentation;
  const { orderId } = useParams();
  const [, navigate] = useLocation();
  const query = useApprovalList();
  const nextOrderId = query.data?.find((approval) => approval.orderId !== orderId)?.orderId;
  const columns: Column<ApprovalSummary>[] = [
    {
      header: t('desktop.columns.recipient'),
      width: 14,
      renderCell: ({ destination }) => <Text variant="strong">{destination.name}</Text>,
    },
    {
      header: t('payments.detail.title'),
      width: 15,
      hideOrder: 2,
      renderCell: (approval) => <Text tone="neutral">{describeApprovalOrigin(presentation, approval)}</Text>,
    },
    {
      header: t('desktop.columns.discount'),
      width: 10,
      hideOrder: 3,
      renderCell: ({ discountAtRisk }) =>
        discountAtRisk && (
          <CellNote
            tone="warning"
            label={t('invoices.discountDeadline', {
              amount: format.formatMoney(discountAtRisk.amount),
              deadline: describeDeadline(presentation, discountAtRisk.until),
            })}
          />
        ),
    },
    {
      header: t('desktop.columns.date'),
      width: 8,
      hideOrder: 1,
      renderCell: ({ executionDate }) => format.formatDate(executionDate),
    },
    {
      header: t('payments.fields.amount'),
      width: 8.5,
      align: 'end',
      renderCell: ({ total }) => <AmountText amount={total} variant="strong" />,
    },
  ];

  return (
    <Page
      title={t('common.sections.approvals')}
      layout="table"
      panel={
        orderId && (
          <ApprovalPanel
            key={orderId}
            orderId={orderId}
            nextOrderId={nextOrderId}
            onClose={() => navigate('/approvals')}
          />
        )
      }
    >
      {Boolean(query.data?.length) && (
        <Text as="p" tone="neutral">
          {t('desktop.approvals.intro')}
        </Text>
      )}
      <QueryTable
        label={t('common.sections.approvals')}
        query={query}
        columns={columns}
        getRowId={(approval) => approval.orderId}
        openRowId={orderId}
        onOpenRow={(approval) => navigate(`/approvals/${approval.orderId}`)}
        emptyState={<EmptyState icon={ShieldCheck} title={t('approvals.empty')} message={t('approvals.emptyHint')} />}
      />
    </Page>
  );
}
