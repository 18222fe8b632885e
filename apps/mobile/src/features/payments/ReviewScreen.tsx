import { isAccessRefusal, isServerRefusal } from '@bank/client/api';
import { useErrorMessage } from '@bank/client/i18n';
import {
  describeChangedTerms,
  describeReview,
  findReviewBlock,
  useOrderReview,
  useOrderTemplate,
  usePreparedOrder,
  type Order,
} from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import { Redirect, useLocalSearchParams } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Button, navigateBack, Notice, QueryView, Screen, StatusSummary } from '../../ui';
import { openOrderForm } from './navigation';
import { OrderSummary } from './OrderSummary';
import { PayButton } from './PayButton';
import { SaveDraftButton } from './SaveDraftButton';

export function ReviewScreen() {
  const { draftId, orderId } = useLocalSearchParams<{ draftId?: string; orderId?: string }>();
  return draftId ? (
    <DraftReview key={draftId} draftId={draftId} />
  ) : (
    <PreparedOrderReview key={orderId} orderId={orderId} />
  );
}

function PreparedOrderReview({ orderId }: { orderId: string | undefined }) {
  const order = usePreparedOrder(orderId);
  return order ? <OrderReview order={order} isDraft={false} /> : <Redirect href="/payments" />;
}

function DraftReview({ draftId }: { draftId: string }) {
  const { t } = usePresentation();
  const { query, draft } = useOrderTemplate(draftId);
  if (draft) return <OrderReview order={draft} isDraft />;
  return (
    <Screen title={t('payments.review.title')}>
      <QueryView query={query}>{({ orderId }) => <Redirect href={`/orders/${orderId}`} />}</QueryView>
    </Screen>
  );
}

function OrderReview({ order, isDraft }: { order: Order; isDraft: boolean }) {
  const presentation = usePresentation();
  const { t } = presentation;
  const { notice } = useLocalSearchParams<{ notice?: string }>();
  const [haveTermsChanged, setHaveTermsChanged] = useState(notice === 'changed');
  const getErrorMessage = useErrorMessage();
  const query = useOrderReview(order);
  // Figures that the server has refused are withdrawn until the current ones arrive.
  const review = query.isFetching || query.isError ? undefined : query.data;
  const blockCode = review ? findReviewBlock(review) : null;

  function reloadReview() {
    setHaveTermsChanged(true);
    void query.refetch();
  }

  const editDraft = () => openOrderForm(order.instruction.kind, order.orderId);

  if (isServerRefusal(query.error) && !isAccessRefusal(query.error)) {
    const editButton = (
      <Button
        label={t(isDraft ? 'payments.actions.editDraft' : 'payments.actions.editPayment')}
        onPress={isDraft ? editDraft : navigateBack}
      />
    );
    return (
      <Screen title={t('payments.review.title')} footer={editButton} onRefresh={query.refetch}>
        <StatusSummary
          icon={TriangleAlert}
          tone="warning"
          title={t('payments.review.refusedTitle')}
          message={getErrorMessage(query.error)}
        />
      </Screen>
    );
  }

  const footer =
    blockCode === 'NO_APPROVER' ? (
      <SaveDraftButton order={order} variant="primary" />
    ) : (
      <PayButton
        request={review ? { order, quote: review.quote, isPreview: false } : null}
        errorCode={blockCode}
        onReviewRequired={reloadReview}
      />
    );
  return (
    <Screen title={t('payments.review.title')} footer={footer} onRefresh={query.refetch}>
      {haveTermsChanged && <Notice {...describeChangedTerms(presentation)} />}
      <QueryView query={{ data: review, error: query.error, refetch: query.refetch }}>
        {(data) => <OrderSummary description={describeReview(presentation, data)} />}
      </QueryView>
      {isDraft && <Button label={t('payments.actions.editDraft')} variant="secondary" onPress={editDraft} />}
      {!isDraft && review && blockCode !== 'NO_APPROVER' && <SaveDraftButton order={order} />}
    </Screen>
  );
}
