import { useFileDownload } from '@bank/client/exports';
import { useTranslation } from '@bank/client/i18n';
import { getPaymentActions, useDiscardDraft, useOrderPayments } from '@bank/client/payments';
import { useProfile, useWriteBlock } from '@bank/client/session';
import type { PaymentDetail } from '@bank/contract';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { Button, navigateBack } from '../../ui';
import { ConfirmedButton } from './ConfirmedButton';
import { openOrderForm } from './navigation';

/** The main action of Payment Detail, or null for a payment that needs none. */
export function usePrimaryPaymentAction(payment: PaymentDetail | undefined) {
  const { t } = useTranslation();
  const { user } = useProfile();
  if (!payment) return null;
  const { id, orderId, instruction } = payment;
  const { canEditDraft, canStartAgain, canDecide } = getPaymentActions(payment, user);
  if (canEditDraft) {
    return {
      label: t('payments.actions.review'),
      onPress: () => router.push({ pathname: '/pay/review', params: { draftId: id } }),
    };
  }
  if (canStartAgain && instruction)
    return { label: t('payments.actions.startAgain'), onPress: () => openOrderForm(instruction.kind, id) };
  return canDecide ? { label: t('approvals.openApproval'), onPress: () => router.push(`/approvals/${orderId}`) } : null;
}

export function SecondaryPaymentActions({ payment }: { payment: PaymentDetail }) {
  const { t } = useTranslation();
  const { id, orderId, instruction } = payment;
  const { canEditDraft, hasRemittanceAdvice } = getPaymentActions(payment, useProfile().user);
  const isPartOfRun = (useOrderPayments(orderId).data?.length ?? 0) > 1;
  const offlineBlock = useWriteBlock();
  const discardMutation = useDiscardDraft();
  const { startDownload, isDownloading } = useFileDownload();
  return (
    <>
      {hasRemittanceAdvice && (
        <Button
          label={t('payments.actions.remittanceAdvice')}
          icon={Share}
          variant="secondary"
          disabledReason={offlineBlock}
          isLoading={isDownloading}
          onPress={() => startDownload((download) => download('downloadRemittanceAdvice', { paymentId: id }))}
        />
      )}
      {isPartOfRun && (
        <Button
          label={t('payments.actions.viewRun')}
          variant="secondary"
          onPress={() => router.push(`/orders/${orderId}`)}
        />
      )}
      {canEditDraft && instruction && (
        <>
          <Button
            label={t('payments.actions.editDraft')}
            variant="secondary"
            onPress={() => openOrderForm(instruction.kind, id)}
          />
          <ConfirmedButton
            label={t('payments.actions.discardDraft')}
            question={t('payments.drafts.discardQuestion')}
            message={t('payments.stateDescriptions.draft')}
            disabledReason={offlineBlock}
            isLoading={discardMutation.isPending}
            onConfirm={() => discardMutation.mutate({ orderId }, { onSuccess: navigateBack })}
          />
        </>
      )}
    </>
  );
}
