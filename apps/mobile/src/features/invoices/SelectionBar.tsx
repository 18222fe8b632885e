import { spacing } from '@bank/client/design';
import {
  useSelectionSnapshot,
  useSnapshotSummary,
  type InvoiceSelection,
  type SelectionSnapshot,
} from '@bank/client/invoices';
import { usePaymentBlock } from '@bank/client/payments';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, ScreenFooter, Text } from '../../ui';

export function SelectionBar({ selection }: { selection: InvoiceSelection }) {
  // A tapped checkbox is painted before the totals render.
  const snapshot = useDeferredValue(useSelectionSnapshot(selection));
  return <SelectionTotals selection={selection} snapshot={snapshot} />;
}

interface SelectionTotalsProps {
  selection: InvoiceSelection;
  snapshot: SelectionSnapshot;
}

const SelectionTotals = memo(function SelectionTotals({ selection, snapshot }: SelectionTotalsProps) {
  const { t } = useTranslation();
  const summary = useSnapshotSummary(selection, snapshot);
  const blockReason = usePaymentBlock();
  if (!summary) return null;
  return (
    <ScreenFooter>
      <View style={styles.summary}>
        <View aria-live="polite" style={styles.labels}>
          <Text weight="semibold" isTabular>
            {summary.label}
          </Text>
          {summary.discountLabel !== null && (
            <Text variant="secondary" color="positive">
              {summary.discountLabel}
            </Text>
          )}
        </View>
        <IconButton icon={X} label={t('invoices.selection.clear')} onPress={selection.clearSelection} />
      </View>
      <Button
        label={t('invoices.selection.pay')}
        disabledReason={blockReason}
        onPress={() => router.push(`/pay/invoices?ids=${selection.getInvoiceIds().join(',')}`)}
      />
    </ScreenFooter>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.xs, marginRight: -spacing.md },
  labels: { flex: 1 },
});
