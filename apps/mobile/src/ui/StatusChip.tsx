import { radii, spacing, toneColors, type Tone } from '@bank/client/design';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';

export const StatusChip = memo(function StatusChip({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  const { foreground, surface } = toneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: colors[surface] }]}>
        <Text variant="caption" weight="medium" color={foreground}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.panel },
});
