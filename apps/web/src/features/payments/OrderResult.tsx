import {
  describeOrderResult,
  describePaymentStatus,
  describePurpose,
  getPaymentActions,
  usePaymentDescription,
} from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import { useProfile } from '@bank/client/session';
import type { PaymentDetail, PaymentSummary } from '@bank/contract';
import { Link } from 'wouter';
import { AmountText } from '../../ui/AmountText';
import { LinkButton } from '../../ui/Button';
import { Notice } from '../../ui/Feedback';
import { Inline, Section, SplitLayout, Stack } from '../../ui/Layout';
import { ListCard, ListRow } from '../../ui/Rows';
import { Chip } from '../../ui/Text';
import { ApprovalCode } from '../qrCodes/ApprovalCode';
import { OrderDetails, OrderTotal } from './OrderDetails';
import { OrderStatus } from './OrderStatus';
import { getFormPath } from './paths';

export function OrderResult({ firstPayment, payments }: { firstPayment: PaymentDetail; payments: PaymentSummary[] }) {
  const presentation = usePresentation();
  const { t, format } = presentation;
  const { orderId, instruction } = firstPayment;
  const { canStartAgain } = getPaymentActions(firstPayment, useProfile().user);
  const description = usePaymentDescription(firstPayment);
  const result = describeOrderResult(presentation, payments);
  if (!result) return null;
  const isPendingApproval = result.state === 'pending_approval';
  const actions = (
    <Inline justify="center">
      {payments.length === 1 && (
        <LinkButton href={`/payments/${orderId}`}>{t('payments.actions.viewDetails')}</LinkButton>
      )}
      {payments.length === 1 && canStartAgain && instruction ? (
        <LinkButton href={getFormPath(orderId, instruction)} variant="primary">
          {t('payments.actions.startAgain')}
        </LinkButton>
      ) : (
        <LinkButton href="/payments" variant="primary">
          {t('common.done')}
        </LinkButton>
      )}
    </Inline>
  );
  const summary = isPendingApproval ? (
    <ApprovalCode
      orderId={orderId}
      title={t('desktop.approvals.title')}
      instruction={t('desktop.approvals.otherInstruction')}
    />
  ) : (
    <OrderStatus result={result} action={actions} />
  );

  return (
    <SplitLayout summary={summary} isSummaryFirst>
      <Stack gap={24}>
        <OrderTotal order={result}>{result.saving && <Chip {...result.saving} />}</OrderTotal>
        {isPendingApproval && (
          <div role="status">
            <Notice tone={result.tone} title={result.title} action={actions}>
              {result.explanation.message}
            </Notice>
          </div>
        )}
        {payments.length === 1 ? (
          <OrderDetails order={description} headingLevel={2} />
        ) : (
          <Section title={t('payments.paymentCount', { count: payments.length })}>
            <ListCard>
              {payments.map((payment) => (
                <ListRow
                  key={payment.id}
                  title={<Link href={`/payments/${payment.id}`}>{describePurpose(presentation, payment)}</Link>}
                  subtitle={format.formatDate(payment.executionDate)}
                >
                  <Inline gap={16}>
                    <Chip {...describePaymentStatus(presentation, payment)} />
                    <AmountText amount={payment.amount} variant="strong" />
                  </Inline>
                </ListRow>
              ))}
            </ListCard>
          </Section>
        )}
      </Stack>
    </SplitLayout>
  );
}
