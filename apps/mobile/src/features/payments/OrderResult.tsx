import { describeOrderResult, type OrderState } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import { useProfile } from '@bank/client/session';
import type { PaymentSummary } from '@bank/contract';
import { canCancelPayments } from '@bank/domain';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import X from 'lucide-react-native/icons/x';
import { Notice, Panel, Section, StatusSummary } from '../../ui';
import { CancelPaymentButton } from './CancelPaymentButton';
import { OrderHeadline } from './OrderHeadline';
import { PaymentRow } from './PaymentRow';

const iconsByState: Record<OrderState, LucideIcon> = {
  draft: Pencil,
  pending_approval: UserCheck,
  scheduled: CalendarClock,
  processing: Hourglass,
  executed: Check,
  partly_executed: TriangleAlert,
  rejected: X,
  failed: X,
  returned: Undo2,
  cancelled: Ban,
};

export function OrderResult({ orderId, payments }: { orderId: string; payments: readonly PaymentSummary[] }) {
  const presentation = usePresentation();
  const { user } = useProfile();
  const result = describeOrderResult(presentation, payments);
  if (!result) return null;
  const { explanation } = result;
  const isRun = payments.length > 1;
  return (
    <>
      <StatusSummary
        icon={iconsByState[result.state]}
        tone={result.tone}
        title={result.title}
        message={explanation.title ? undefined : explanation.message}
      >
        <OrderHeadline total={result.total} recipientName={result.recipientName} status={result.saving} />
        {explanation.title ? <Notice {...explanation} /> : null}
      </StatusSummary>
      {isRun && (
        <Section title={presentation.t('payments.paymentCount', { count: payments.length })}>
          <Panel>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </Panel>
        </Section>
      )}
      {isRun && result.isCancellable && canCancelPayments(user) && (
        <CancelPaymentButton
          paymentId={orderId}
          scope="order"
          total={result.total}
          recipientName={result.recipientName}
        />
      )}
    </>
  );
}
