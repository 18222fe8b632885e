import { radii, spacing, toneColors, type Tone } from '@bank/client/design';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface StatusSummaryProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** Placed between `title` and `message`. */
  children?: ReactNode;
  message?: string;
}

/** A question or result, centred in the free space of the screen. */
export function StatusSummary({ icon, tone = 'neutral', title, children, message }: StatusSummaryProps) {
  const { colors } = useTheme();
  const { foreground, surface } = toneColors[tone];
  useAnnouncement(title);
  return (
    <View style={styles.summary}>
      <View aria-live="polite" style={styles.heading}>
        <View style={[styles.icon, { backgroundColor: colors[surface] }]}>
          <Icon icon={icon} color={foreground} size={spacing.xxl} />
        </View>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
      </View>
      {children}
      {message ? (
        <Text variant="secondary" color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  heading: { alignItems: 'center', gap: spacing.lg },
  icon: { padding: spacing.lg + spacing.xs, borderRadius: radii.pill },
  message: { paddingHorizontal: spacing.xl },
});
