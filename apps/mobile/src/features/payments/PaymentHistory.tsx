import { radii, spacing } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import type { PaymentDescription } from '@bank/client/payments';
import { View } from 'react-native';
import { createStylesHook, Panel, Section, Text } from '../../ui';

export function PaymentHistory({ history }: { history: PaymentDescription['history'] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Section title={t('payments.detail.history')}>
      <Panel isPadded>
        {history.map(({ title, caption, note }, index) => (
          <View key={index} accessible style={styles.event}>
            <View style={styles.track}>
              <View style={styles.marker} />
              {index < history.length - 1 && <View style={styles.connector} />}
            </View>
            <View style={styles.text}>
              <Text variant="secondary" weight="medium">
                {title}
              </Text>
              <Text variant="caption" color="textMuted">
                {caption}
              </Text>
              {note ? <Text variant="secondary">{note}</Text> : null}
            </View>
          </View>
        ))}
      </Panel>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  event: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center', gap: spacing.xs, paddingTop: 6 },
  marker: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  connector: { flex: 1, width: 2, marginBottom: -spacing.md - 2, backgroundColor: colors.divider },
  text: { flex: 1, gap: 2 },
}));
