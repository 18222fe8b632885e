import { useErrorMessage, useTranslation } from '@bank/client/i18n';
import { usePaymentBlock, useSaveDraft, type Order } from '@bank/client/payments';
import type { Money } from '@bank/domain';
import { useState, type ReactNode } from 'react';
import { useLocation } from 'wouter';
import { AmountText } from '../../ui/AmountText';
import { Button } from '../../ui/Button';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { Form } from '../../ui/Form';
import { SplitLayout, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';

interface OrderFormProps {
  /** An `order` with an `errorCode` can be saved as a draft, but not reviewed. */
  form: { order: Order | null; errorCode: string | null; validateForm?: () => unknown };
  /** By default, true once any field has been edited. */
  hasChanges?: boolean;
  isRecalculating?: boolean;
  total: Money | undefined;
  caption?: ReactNode;
  summary: ReactNode;
  onSaved?: () => void;
  children: ReactNode;
}

/** Both buttons save a draft. Review then shows the code that opens the draft on the phone. */
export function OrderForm({
  form,
  hasChanges,
  isRecalculating = false,
  total,
  caption,
  summary,
  onSaved,
  children,
}: OrderFormProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [, navigate] = useLocation();
  const saveDraft = useSaveDraft();
  const saveForReview = useSaveDraft({ isSilent: true });
  const blockReason = usePaymentBlock();
  const [hasEditedField, setHasEditedField] = useState(false);
  const { order, errorCode } = form;
  const isBusy = saveDraft.isPending || saveForReview.isPending || isRecalculating;
  const reviewBlock = blockReason ?? (errorCode && getErrorMessage(errorCode));

  function submitForm(buttonName: string | null): void {
    form.validateForm?.();
    if (!order) return;
    const [mutation, nextPath] =
      buttonName === 'saveDraft' ? [saveDraft, '/payments?filter=drafts'] : [saveForReview, `/orders/${order.orderId}`];
    mutation.mutate(order, {
      onSuccess() {
        onSaved?.();
        // Going back to the form would start a second draft, so its history entry is replaced.
        navigate(nextPath, { replace: true });
      },
    });
  }

  const summaryCard = (
    <>
      <Stack gap={0}>
        <Text as="h2" tone="neutral">
          {t('payments.fields.total')}
        </Text>
        <Text variant="figure" role="status">
          {total ? <AmountText amount={total} /> : '–'}
        </Text>
        <Text tone="neutral">{caption}</Text>
      </Stack>
      {summary}
      <Stack gap={8}>
        <Button type="submit" variant="primary" size="large" isPending={isBusy} isDisabled={reviewBlock !== null}>
          {t('payments.actions.review')}
        </Button>
        <Button
          type="submit"
          name="saveDraft"
          variant="plain"
          isDisabled={blockReason !== null || isBusy || (!order && errorCode !== null)}
        >
          {t('payments.actions.saveDraft')}
        </Button>
      </Stack>
      <Text
        as="p"
        role="status"
        tone={reviewBlock ? 'danger' : 'neutral'}
        style={{ textAlign: 'center', textWrap: 'balance' }}
      >
        {reviewBlock ?? t('desktop.signing.next')}
      </Text>
    </>
  );

  return (
    <>
      <Form onSubmit={submitForm} onChange={() => setHasEditedField(true)}>
        <SplitLayout summary={summaryCard}>{children}</SplitLayout>
      </Form>
      {(hasChanges ?? hasEditedField) && <DiscardGuard />}
    </>
  );
}
