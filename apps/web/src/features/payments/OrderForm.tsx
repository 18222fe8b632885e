import { useErrorMessage, useTranslation } from '@bank/client/i18n';
import { usePaymentBlock, useSaveDraft, type Order } from '@bank/client/payments';
import type { Money } from '@bank/domain';
import type { ReactNode } from 'react';
import { useLocation } from 'wouter';
import { AmountText } from '../../ui/AmountText';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { SplitLayout, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';

interface OrderFormProps {
  /** An `order` with an `errorCode` can be saved as a draft, but not reviewed. */
  form: { order: Order | null; errorCode: string | null; validateForm?: () => unknown };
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
  const blockReason = usePaymentBlock();
  const { order, errorCode } = form;
  const isBusy = saveDraft.isPending || isRecalculating;
  const reviewBlock = blockReason ?? (errorCode && getErrorMessage(errorCode));

  function submitForm(buttonName: string | null): void {
    form.validateForm?.();
    if (!order) return;
    const nextPath = buttonName === 'saveDraft' ? '/payments?filter=drafts' : `/orders/${order.orderId}`;
    saveDraft.mutate(order, {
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
    <Form onSubmit={submitForm}>
      <SplitLayout summary={summaryCard}>{children}</SplitLayout>
    </Form>
  );
}
