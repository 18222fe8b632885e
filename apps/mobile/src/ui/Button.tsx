import { radii, sizes, spacing, type ColorName } from '@bank/client/design';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { DisabledReason } from './DisabledReason';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook, useTheme } from './theme';

const labelColors = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  plain: 'text',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one "primary" button. */
  variant?: keyof typeof labelColors;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is shown above it. */
  disabledReason?: string | null;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, variant = 'primary', icon, isLoading = false, disabledReason, ...props }: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isDisabled = Boolean(props.isDisabled) || Boolean(disabledReason);
  const labelColor = isDisabled ? 'textMuted' : labelColors[variant];
  return (
    <View style={[styles.container, props.style]}>
      <DisabledReason reason={disabledReason} />
      <Pressable
        role="button"
        aria-label={props.accessibilityLabel}
        aria-busy={isLoading}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isDisabled || isLoading}
        onPress={() => props.onPress()}
        style={({ pressed }) => [
          styles.button,
          styles[variant],
          isDisabled && variant !== 'plain' && styles.secondary,
          (pressed || isDisabled) && styles.dimmed,
        ]}
      >
        {isLoading ? <ActivityIndicator aria-hidden color={colors[labelColor]} /> : null}
        {icon && !isLoading ? <Icon icon={icon} color={labelColor} /> : null}
        <Text weight="medium" color={labelColor} align="center" style={styles.label}>
          {label}
        </Text>
      </Pressable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: spacing.sm, maxWidth: '100%' },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.panelPressed },
  danger: { backgroundColor: colors.dangerSurface },
  plain: {},
  dimmed: { opacity: 0.65 },
}));
