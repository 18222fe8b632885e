import { spacing } from '@bank/client/design';
import type { Money } from '@bank/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountText } from './AmountText';
import { Text } from './Text';

/** The one large amount of a screen. */
export function LeadingFigure({ label, amount, children }: { label: string; amount: Money; children?: ReactNode }) {
  return (
    <View style={styles.figure}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <AmountText amount={amount} variant="figure" align="left" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { gap: spacing.xs } });
