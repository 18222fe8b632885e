import { describeApproval, useDisplayedApproval } from '@bank/client/approvals';
import { describeOrderResult } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import type { ApprovalDetail, PaymentSummary } from '@bank/contract';
import { LinkButton } from '../../ui/Button';
import { NoticeList } from '../../ui/Feedback';
import { Card, Inline } from '../../ui/Layout';
import { SidePanel } from '../../ui/Page';
import { QueryState } from '../../ui/QueryState';
import { OrderDetails, OrderTotal } from '../payments/OrderDetails';
import { OrderStatus } from '../payments/OrderStatus';
import { ApprovalCode } from '../qrCodes/ApprovalCode';

interface ApprovalPanelProps {
  orderId: string;
  nextOrderId: string | undefined;
  onClose: () => void;
}

export function ApprovalPanel({ orderId, nextOrderId, onClose }: ApprovalPanelProps) {
  const presentation = usePresentation();
  const { t } = presentation;
  const { paymentsQuery, approvalQuery, isDecided } = useDisplayedApproval(orderId);

  function renderPendingOrder(approval: ApprovalDetail) {
    const order = describeApproval(presentation, approval);
    return (
      <>
        <OrderTotal order={order} />
        <NoticeList notices={order.notices} />
        <Card padding="large">
          <ApprovalCode
            orderId={orderId}
            title={t('desktop.approvals.title')}
            instruction={
              approval.canDecide ? t('desktop.approvals.ownInstruction') : t('desktop.approvals.otherInstruction')
            }
          />
        </Card>
        <OrderDetails order={order} headingLevel={3} />
      </>
    );
  }

  function renderDecidedOrder(payments: PaymentSummary[]) {
    const result = describeOrderResult(presentation, payments);
    const actions = (
      <Inline justify="center">
        <LinkButton href={`/payments/${orderId}`}>{t('payments.actions.viewDetails')}</LinkButton>
        {nextOrderId && (
          <LinkButton href={`/approvals/${nextOrderId}`} variant="primary">
            {t('desktop.approvals.next')}
          </LinkButton>
        )}
      </Inline>
    );
    return (
      <>
        {result && <OrderTotal order={result} />}
        <Card padding="large">
          <OrderStatus result={result} action={actions} />
        </Card>
      </>
    );
  }

  return (
    <SidePanel title={t('approvals.detailTitle')} onClose={onClose}>
      <QueryState query={paymentsQuery}>
        {(payments) =>
          isDecided ? renderDecidedOrder(payments) : <QueryState query={approvalQuery}>{renderPendingOrder}</QueryState>
        }
      </QueryState>
    </SidePanel>
  );
}
