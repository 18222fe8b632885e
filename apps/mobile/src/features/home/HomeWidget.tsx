import { spacing } from '@bank/client/design';
import type { WidgetContent } from '@bank/client/home';
import { useIsOnline } from '@bank/client/session';
import type { WidgetKey } from '@bank/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText, LinkPanel, SplitLine, StatusChip, Text } from '../../ui';

const widgetPaths = {
  balances: '/accounts',
  invoices: '/invoices?tab=open',
  discounts: '/discounts',
  approvals: '/approvals',
} as const;

interface HomeWidgetProps {
  widgetKey: WidgetKey;
  content: WidgetContent | undefined;
  hasError: boolean;
}

export function HomeWidget({ widgetKey, content, hasError }: HomeWidgetProps) {
  const { t } = useTranslation();
  const onlinePlaceholder = t(hasError ? 'ui.loadFailed' : 'common.loading');
  const placeholder = useIsOnline() ? onlinePlaceholder : t('ui.notCached.title');
  const { rows, chips } = content ?? { rows: [{ label: placeholder, amount: null }], chips: [] };
  return (
    <LinkPanel
      title={t(`home.widgets.${widgetKey}`)}
      testID={`widget-${widgetKey}`}
      onPress={() => router.navigate(widgetPaths[widgetKey])}
    >
      {rows.map(({ label, amount }, index) => (
        <SplitLine key={index} end={amount && <AmountText amount={amount} />}>
          <Text variant="secondary" color="textMuted">
            {label}
          </Text>
        </SplitLine>
      ))}
      {chips.length > 0 && (
        <View style={styles.chips}>
          {chips.map((chip) => (
            <StatusChip key={chip.label} {...chip} />
          ))}
        </View>
      )}
    </LinkPanel>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs } });
