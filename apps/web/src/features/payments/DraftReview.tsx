import { useErrorMessage } from '@bank/client/i18n';
import { describeReview, findReviewBlock, useOrderReview, type Order } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import type { PaymentReview } from '@bank/contract';
import { TriangleAlert } from 'lucide-react';
import { EmptyState, NoticeList } from '../../ui/Feedback';
import { SplitLayout, Stack } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { ApprovalCode } from '../qrCodes/ApprovalCode';
import { OrderDetails, OrderTotal } from './OrderDetails';

export function DraftReview({ draft }: { draft: Order }) {
  const presentation = usePresentation();
  const { t } = presentation;
  const getErrorMessage = useErrorMessage();
  const query = useOrderReview(draft);

  function renderReview(review: PaymentReview) {
    const order = describeReview(presentation, review);
    const blockCode = findReviewBlock(review);
    const summary = blockCode ? (
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('desktop.signing.blocked')}
        message={getErrorMessage(blockCode)}
        isCompact
      />
    ) : (
      <ApprovalCode
        orderId={draft.orderId}
        title={t('desktop.signing.title')}
        instruction={t('desktop.signing.instruction')}
      />
    );
    return (
      <SplitLayout summary={summary} isSummaryFirst>
        <Stack gap={24}>
          <OrderTotal order={order} />
          <NoticeList notices={order.notices} />
          <OrderDetails order={order} headingLevel={2} />
        </Stack>
      </SplitLayout>
    );
  }

  return <QueryState query={query}>{renderReview}</QueryState>;
}
