import { radii, spacing } from '@bank/client/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { createStylesHook } from './theme';

/** Groups rows. Other content needs `isPadded`. */
export function Panel({ isPadded = false, children }: { isPadded?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={isPadded ? styles.padded : styles.rows}>{children}</View>
    </View>
  );
}

/** The hairline at the top of a row. */
export function RowDivider() {
  return <View style={useStyles().divider} />;
}

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={useStyles().section}>
      <Text role="heading" aria-level={2} weight="semibold">
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { borderRadius: radii.panel, backgroundColor: colors.panel, overflow: 'hidden' },
  padded: { gap: spacing.md, padding: spacing.lg },
  // Clips the divider of the first row.
  rows: { marginTop: -StyleSheet.hairlineWidth },
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.divider,
  },
  section: { gap: spacing.sm, marginTop: spacing.sm },
}));
