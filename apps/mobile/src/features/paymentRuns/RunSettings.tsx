import { spacing } from '@bank/client/design';
import type { PaymentRunForm } from '@bank/client/paymentRuns';
import { usePresentation } from '@bank/client/presentation';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountField, DateField, DetailRow, Icon, ListRow, Panel } from '../../ui';
import { SourceAccountField } from '../payments/OrderFields';

/** Collapsed at first: the defaults suit most runs, and the suggestion needs the room. */
export function RunSettings({ form }: { form: PaymentRunForm }) {
  const { t, format } = usePresentation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Panel>
      <ListRow
        title={form.sourceAccount?.name ?? t('payments.fields.sourceAccount')}
        subtitle={t('runs.settingsSummary', {
          amount: form.cashToKeep ? format.formatMoney(form.cashToKeep) : form.cashToKeepText,
          date: format.formatDayMonth(form.nextRunDate),
        })}
        trailing={<Icon icon={isExpanded ? ChevronUp : SlidersHorizontal} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.fields}>
          <SourceAccountField form={form} />
          <AmountField
            label={t('runs.cashToKeep')}
            currency={form.currency}
            placeholder="0"
            value={form.cashToKeepText}
            onChangeText={form.setCashToKeepText}
            onBlur={form.rememberCashToKeep}
            error={form.cashToKeepError}
          />
          <DateField
            label={t('runs.nextRunDate')}
            hint={t('runs.nextRunHint')}
            value={form.nextRunDate}
            minDate={form.minNextRunDate}
            maxDate={form.maxNextRunDate}
            onChange={form.setNextRunDate}
          />
        </View>
      )}
      {form.budgetItems
        .filter(({ isTotal }) => isExpanded || isTotal)
        .map((item) => (
          <DetailRow key={item.label} {...item} isTotal={isExpanded && item.isTotal} />
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ fields: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
