import { useErrorMessage } from '@bank/client/i18n';
import { useOrderSubmission, usePaymentBlock, type SubmissionRequest } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import { Keyboard } from 'react-native';
import { Button, Notice } from '../../ui';
import { openOrderResult } from './navigation';

interface PayButtonProps {
  request: SubmissionRequest | null;
  /** Disables the button and explains why. */
  errorCode: string | null;
  onReviewRequired: (request: SubmissionRequest, haveTermsChanged: boolean) => void;
}

export function PayButton({ request, errorCode, onReviewRequired }: PayButtonProps) {
  const { t, format } = usePresentation();
  const getErrorMessage = useErrorMessage();
  const paymentBlock = usePaymentBlock();
  const { status, submitOrder } = useOrderSubmission();

  async function payOrder() {
    if (!request) return;
    Keyboard.dismiss();
    const outcome = await submitOrder(request);
    if (outcome.kind === 'accepted' || outcome.kind === 'conflict') openOrderResult(request.order.orderId);
    if (outcome.kind === 'review_required') onReviewRequired(request, outcome.haveTermsChanged);
  }

  if (status === 'unresolved') {
    return (
      <Notice
        tone="warning"
        title={t('payments.submission.unresolvedTitle')}
        message={t('payments.submission.unresolved')}
      />
    );
  }
  const isSubmitting = status === 'submitting';
  return (
    <Button
      label={
        request
          ? t('payments.actions.payAmount', { amount: format.formatMoney(request.quote.total) })
          : t('payments.actions.pay')
      }
      isLoading={isSubmitting}
      isDisabled={!request && !isSubmitting}
      disabledReason={isSubmitting ? null : (paymentBlock ?? (errorCode && getErrorMessage(errorCode)))}
      onPress={() => void payOrder()}
    />
  );
}
