import { radii, sizes, spacing } from '@bank/client/design';
import { Pressable, View, type PressableProps } from 'react-native';
import { Text } from './Text';
import { createStylesHook } from './theme';

interface PillProps extends PressableProps {
  label: string;
  count?: number | null;
  isSelected: boolean;
}

/** The touch target is taller than the drawn pill. */
export function Pill({ label, count, isSelected, ...props }: PillProps) {
  const styles = useStyles();
  return (
    <Pressable {...props} style={({ pressed }) => [styles.target, pressed && styles.pressed]}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Text variant="secondary" weight="medium" color={isSelected ? 'onAccent' : 'text'}>
          {label}
        </Text>
        {count ? (
          <Text variant="caption" color={isSelected ? 'onAccent' : 'textMuted'} isTabular>
            {count}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: 2 },
  pressed: { opacity: 0.65 },
  pill: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
  selectedPill: { backgroundColor: colors.accent },
}));
