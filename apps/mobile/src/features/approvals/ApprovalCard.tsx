import { describeApprovalDiscounts, describeApprovalOrigin } from '@bank/client/approvals';
import { spacing } from '@bank/client/design';
import { formatDestinationAccount } from '@bank/client/payees';
import { usePresentation } from '@bank/client/presentation';
import type { ApprovalSummary } from '@bank/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, Panel, Text } from '../../ui';

/** `children` are the decision buttons. */
export function ApprovalCard({ approval, children }: { approval: ApprovalSummary; children: ReactNode }) {
  const presentation = usePresentation();
  const { orderId, destination, total } = approval;
  return (
    <View role="group" aria-label={destination.name} style={styles.card}>
      <Panel>
        <ListRow
          title={destination.name}
          subtitle={formatDestinationAccount(destination)}
          amount={total}
          onPress={() => router.push(`/approvals/${orderId}`)}
        >
          <Text variant="secondary" color="textMuted">
            {describeApprovalOrigin(presentation, approval)}
          </Text>
          {describeApprovalDiscounts(presentation, approval).map(({ title, message }) => (
            <Text key={message} variant="secondary" weight="medium" color="warning" style={styles.warning}>
              {title ? `${title}. ${message}` : message}
            </Text>
          ))}
        </ListRow>
        <View style={styles.buttons}>{children}</View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  warning: { marginTop: spacing.xs },
  buttons: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
