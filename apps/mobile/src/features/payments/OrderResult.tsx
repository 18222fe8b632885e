import { radii, spacing, toneColors } from '@bank/client/design';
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
import { StyleSheet, View } from 'react-native';
import { Icon, Notice, Panel, Section, Text, useAnnouncement, useTheme } from '../../ui';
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
  const { colors } = useTheme();
  const { user } = useProfile();
  const result = describeOrderResult(presentation, payments);
  useAnnouncement(result?.title);
  if (!result) return null;
  const { foreground, surface } = toneColors[result.tone];
  const isRun = payments.length > 1;
  return (
    <>
      <View style={styles.summary}>
        <View aria-live="polite" style={styles.state}>
          <View style={[styles.icon, { backgroundColor: colors[surface] }]}>
            <Icon icon={iconsByState[result.state]} color={foreground} size={spacing.xxl} />
          </View>
          <Text role="heading" aria-level={2} variant="title" align="center">
            {result.title}
          </Text>
        </View>
        <OrderHeadline total={result.total} recipientName={result.recipientName} status={result.saving} />
        {result.explanation.title ? (
          <Notice {...result.explanation} />
        ) : (
          <Text variant="secondary" color="textMuted" align="center" style={styles.explanation}>
            {result.explanation.message}
          </Text>
        )}
      </View>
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

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  state: { alignItems: 'center', gap: spacing.lg },
  icon: { padding: spacing.lg + spacing.xs, borderRadius: radii.pill },
  explanation: { paddingHorizontal: spacing.xl },
});
