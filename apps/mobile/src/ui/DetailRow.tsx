import { spacing } from '@bank/client/design';
import type { DetailItem } from '@bank/client/presentation';
import { StyleSheet, View } from 'react-native';
import { RowDivider } from './Panel';
import { Text, type TextProps } from './Text';

export function DetailRow({ label, value, note, tone = 'neutral', isTotal = false }: DetailItem) {
  const valueProps: TextProps = {
    variant: isTotal ? 'body' : 'secondary',
    weight: isTotal ? 'semibold' : 'medium',
    color: tone === 'neutral' ? 'text' : tone,
    align: 'right',
    style: styles.value,
  };
  const labelProps: TextProps = isTotal ? { weight: 'semibold' } : { variant: 'secondary', color: 'textMuted' };
  return (
    <View accessible style={styles.row}>
      <RowDivider />
      <View style={styles.line}>
        <Text {...labelProps} style={styles.label}>
          {label}
        </Text>
        <Text {...valueProps}>{value}</Text>
      </View>
      {note ? (
        <Text variant="caption" color="textMuted" align="right">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
