import type { RejectionForm } from '@bank/client/approvals';
import { usePresentation } from '@bank/client/presentation';
import { MAX_REJECTION_REASON_LENGTH, type ApprovalSummary } from '@bank/contract';
import { Button, Notice, Sheet, Text, TextField } from '../../ui';

export function RejectSheet({ approval, form }: { approval: ApprovalSummary; form: RejectionForm }) {
  const { t, format } = usePresentation();
  const { orderId } = approval;
  const reason = form.getReason(orderId);
  const rejectButton = (
    <Button
      label={t('approvals.rejectConfirm')}
      variant="danger"
      disabledReason={form.blockReason}
      isLoading={form.isRejecting}
      onPress={() => form.rejectOrder(orderId)}
    />
  );
  return (
    <Sheet
      isOpen={form.openOrderId === orderId}
      title={t('approvals.rejectQuestion')}
      onClose={form.closeForm}
      footer={rejectButton}
    >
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
        onChangeText={(text) => form.setReason(orderId, text)}
      />
      {form.errorMessage ? <Notice tone="danger" message={form.errorMessage} /> : null}
    </Sheet>
  );
}
