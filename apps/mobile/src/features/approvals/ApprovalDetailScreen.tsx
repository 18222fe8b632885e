import { describeApproval, useApproval, useApproveOrder, useRejectionForm } from '@bank/client/approvals';
import { usePresentation } from '@bank/client/presentation';
import type { ApprovalDetail } from '@bank/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { QueryView, Screen } from '../../ui';
import { OrderSummary } from '../payments/OrderSummary';
import { DecisionButtons } from './DecisionButtons';
import { RejectSheet } from './RejectSheet';

export function ApprovalDetailScreen() {
  const presentation = usePresentation();
  const { t, format } = presentation;
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const { query, isDecided } = useApproval(orderId);
  const { approveOrder, pendingOrderId } = useApproveOrder();
  const rejectionForm = useRejectionForm(orderId);
  const [isApproved, setIsApproved] = useState(false);
  if (isDecided || isApproved) return <Redirect href={`/orders/${orderId}`} />;

  async function approveDetail(shownApproval: ApprovalDetail) {
    if ((await approveOrder(shownApproval)) === 'decided') setIsApproved(true);
  }

  const approval = query.data;
  const footer = approval && (
    <DecisionButtons
      approval={approval}
      approveLabel={t('approvals.approveAmount', { amount: format.formatMoney(approval.quote.total) })}
      isApproving={pendingOrderId !== null}
      onApprove={() => void approveDetail(approval)}
      onReject={() => rejectionForm.openForm(orderId)}
    />
  );
  return (
    <Screen
      title={t('approvals.detailTitle')}
      footer={footer}
      onRefresh={query.refetch}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query}>
        {(data) => <OrderSummary description={describeApproval(presentation, data)} />}
      </QueryView>
      {approval && <RejectSheet approval={approval} form={rejectionForm} />}
    </Screen>
  );
}
