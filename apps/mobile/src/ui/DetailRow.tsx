import { spacing, type Tone } from '@bank/client/design';
import type { Money } from '@bank/domain';
import { StyleSheet, View } from 'react-native';
import { AmountText } from './AmountText';
import { RowDivider } from './Panel';
import { Text, type TextProps } from './Text';

interface DetailRowProps {
  label: string;
  value: string | Money;
  /** A second, muted line below the value. */
  note?: string | null;
  tone?: Tone;
  isTotal?: boolean;
}

export function DetailRow({ label, value, note, tone = 'neutral', isTotal = false }: DetailRowProps) {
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
        {typeof value === 'string' ? (
          <Text {...valueProps}>{value}</Text>
        ) : (
          <AmountText amount={value} {...valueProps} />
        )}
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
