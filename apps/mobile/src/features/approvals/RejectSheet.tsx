import { useRejectOrder } from '@bank/client/approvals';
import { useErrorMessage } from '@bank/client/i18n';
import { usePresentation } from '@bank/client/presentation';
import { useWriteBlock } from '@bank/client/session';
import { MAX_REJECTION_REASON_LENGTH, type ApprovalSummary } from '@bank/contract';
import { useState } from 'react';
import { Button, Notice, Sheet, Text, TextField } from '../../ui';

export function RejectSheet({ approval, onClose }: { approval: ApprovalSummary; onClose: () => void }) {
  const { t, format } = usePresentation();
  const getErrorMessage = useErrorMessage();
  const rejectMutation = useRejectOrder();
  const [reason, setReason] = useState('');
  const rejectButton = (
    <Button
      label={t('approvals.rejectConfirm')}
      variant="danger"
      disabledReason={useWriteBlock({})}
      isLoading={rejectMutation.isPending}
      onPress={() => rejectMutation.mutate({ orderId: approval.orderId, reason }, { onSuccess: onClose })}
    />
  );
  return (
    <Sheet isOpen title={t('approvals.rejectQuestion')} onClose={onClose} footer={rejectButton}>
      <Text color="textMuted">
        {t('payments.cancel.message', { amount: format.formatMoney(approval.total), name: approval.destination.name })}
      </Text>
      <TextField
        label={t('approvals.rejectReason')}
        hint={t('approvals.rejectReasonHint', { name: approval.createdBy.displayName })}
        counter={`${reason.length}/${MAX_REJECTION_REASON_LENGTH}`}
        maxLength={MAX_REJECTION_REASON_LENGTH}
        multiline
        value={reason}
        onChangeText={setReason}
      />
      {rejectMutation.isError && <Notice tone="danger" message={getErrorMessage(rejectMutation.error)} />}
    </Sheet>
  );
}
