import { radii, spacing, toneColors, type Tone } from '@bank/client/design';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from '../../ui';

interface StepSummaryProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
}

export function StepSummary({ icon, tone = 'neutral', title, message }: StepSummaryProps) {
  const { colors } = useTheme();
  const { foreground, surface } = toneColors[tone];
  return (
    <View style={styles.summary}>
      <View style={[styles.icon, { backgroundColor: colors[surface] }]}>
        <Icon icon={icon} color={foreground} size={32} />
      </View>
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  icon: { marginBottom: spacing.sm, padding: spacing.lg + spacing.xs, borderRadius: radii.pill },
});
