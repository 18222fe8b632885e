import { radii, sizes, spacing, toneColors, type Tone } from '@bank/client/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

export const toneIcons = { neutral: Info, positive: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  tone?: Tone;
  title?: string | null;
  message: string;
  action?: { label: string; onPress: () => void } | null;
}

export function Notice({ tone = 'neutral', title, message, action }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, surface } = toneColors[tone];
  const backgroundColor = tone === 'neutral' ? colors.panel : colors[surface];
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon icon={toneIcons[tone]} color={foreground} />
      <View style={styles.body}>
        {title ? (
          <Text variant="secondary" weight="semibold">
            {title}
          </Text>
        ) : null}
        <Text variant="secondary">{message}</Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Text variant="secondary" weight="semibold" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
  },
  body: { flex: 1, gap: 2 },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: { opacity: 0.65 },
});
