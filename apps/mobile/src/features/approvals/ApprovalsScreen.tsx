import { useApprovalList, useApproveOrder, useRejectionForm } from '@bank/client/approvals';
import { useTranslation } from '@bank/client/i18n';
import type { ApprovalSummary } from '@bank/contract';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { EmptyState, IconButton, PagedList, Screen } from '../../ui';
import { ApprovalCard } from './ApprovalCard';
import { DecisionButtons } from './DecisionButtons';
import { RejectSheet } from './RejectSheet';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const query = useApprovalList();
  const { approveOrder, pendingOrderId } = useApproveOrder();
  const rejectionForm = useRejectionForm('list');
  const approvalToReject = query.data?.find(({ orderId }) => orderId === rejectionForm.openOrderId);

  async function approveRow(approval: ApprovalSummary) {
    const outcome = await approveOrder(approval);
    if (outcome === 'decided') router.push(`/orders/${approval.orderId}`);
    if (outcome === 'detail_required') router.push(`/approvals/${approval.orderId}`);
  }

  return (
    <Screen
      title={t('common.sections.approvals')}
      isTab
      isScrollable={false}
      dataUpdatedAt={query.dataUpdatedAt}
      actions={
        <IconButton icon={ScanQrCode} label={t('approvals.scan')} isFilled onPress={() => router.push('/scan')} />
      }
    >
      <PagedList
        query={query}
        items={query.data ?? []}
        getKey={({ orderId }) => orderId}
        renderItem={(approval) => (
          <ApprovalCard approval={approval}>
            <DecisionButtons
              approval={approval}
              approveLabel={t('approvals.approve')}
              isApproving={pendingOrderId === approval.orderId}
              onApprove={() => void approveRow(approval)}
              onReject={() => rejectionForm.openForm(approval.orderId)}
            />
          </ApprovalCard>
        )}
        emptyState={<EmptyState icon={CircleCheck} title={t('approvals.empty')} message={t('approvals.emptyHint')} />}
      />
      {approvalToReject && <RejectSheet approval={approvalToReject} form={rejectionForm} />}
    </Screen>
  );
}
