import { useDecisionBlocks } from '@bank/client/approvals';
import { useTranslation } from '@bank/client/i18n';
import type { ApprovalDetail, ApprovalSummary } from '@bank/contract';
import { Button, ButtonRow, DisabledReason } from '../../ui';

interface DecisionButtonsProps {
  approval: ApprovalSummary | ApprovalDetail;
  approveLabel: string;
  isApproving: boolean;
  onApprove: () => void;
  onReject: () => void;
}

export function DecisionButtons({ approval, approveLabel, isApproving, onApprove, onReject }: DecisionButtonsProps) {
  const { t } = useTranslation();
  const { approveBlock, rejectBlock } = useDecisionBlocks(approval);
  return (
    <>
      <DisabledReason reason={approveBlock} />
      {approval.canDecide && (
        <ButtonRow>
          <Button
            label={t('approvals.reject')}
            variant="secondary"
            isDisabled={rejectBlock !== null || isApproving}
            onPress={onReject}
          />
          <Button label={approveLabel} isDisabled={approveBlock !== null} isLoading={isApproving} onPress={onApprove} />
        </ButtonRow>
      )}
    </>
  );
}
