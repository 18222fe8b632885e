import { spacing } from '@bank/client/design';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_START_WIDTH = 112;

/** Puts `end` at the right of `children`, or below when large text leaves no room. */
export function SplitLine({ end, children }: { end?: ReactNode; children?: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={[styles.start, { flexBasis: MIN_START_WIDTH * fontScale }]}>{children}</View>
      {end ? <View style={styles.end}>{end}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.md },
  start: { minWidth: 'auto', maxWidth: '100%', flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  end: { maxWidth: '100%', alignItems: 'flex-end' },
});
