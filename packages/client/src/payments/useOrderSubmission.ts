import { useErrorMessage } from '../i18n';
import { usePresentation } from '../presentation';
import { useToast } from '../session';
import type { SubmissionOutcome, SubmissionRequest } from './orderSubmitter';
import { useClearOrderForm } from './useOrderFields';
import { useOrderSubmitter } from './useOrderSubmitter';

/** Signs and submits orders, and reports refusals in a toast. The caller navigates by the outcome. */
export function useOrderSubmission() {
  const { t, format } = usePresentation();
  const { submitter, status } = useOrderSubmitter();
  const { showError, showErrorText } = useToast();
  const getErrorMessage = useErrorMessage();
  const clearOrderForm = useClearOrderForm();

  async function submitOrder(request: SubmissionRequest): Promise<SubmissionOutcome> {
    const { total, payments } = request.quote;
    const promptText = t('payments.review.signPrompt', {
      amount: format.formatMoney(total),
      name: payments[0]?.destination.name ?? '',
    });
    const outcome = await submitter.submitOrder(request, promptText);
    if (outcome.kind === 'accepted' || outcome.kind === 'conflict') clearOrderForm();
    if (outcome.kind === 'conflict') showError('PAYMENT_ID_CONFLICT');
    else if (outcome.kind === 'refused' && outcome.isDraftSaved) {
      showErrorText(`${getErrorMessage(outcome.error)}\n${t('payments.submission.keptAsDraft')}`);
    } else if ('error' in outcome) showError(outcome.error);
    return outcome;
  }

  return { status, submitOrder };
}
