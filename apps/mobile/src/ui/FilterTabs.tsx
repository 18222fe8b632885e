import { radii, sizes, spacing } from '@bank/client/design';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from './Text';
import { createStylesHook } from './theme';

interface FilterTabsProps<Value> {
  /** Spoken only. */
  label: string;
  options: readonly { value: Value; label: string; count?: number | null }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Belongs inside the screen margin, and scrolls past it when the labels are long. */
export function FilterTabs<Value extends string>({ label, options, value, onChange }: FilterTabsProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Text variant="secondary" weight="medium" color={isSelected ? 'onAccent' : 'text'}>
                  {option.label}
                </Text>
                {option.count ? (
                  <Text variant="caption" color={isSelected ? 'onAccent' : 'textMuted'} isTabular>
                    {option.count}
                  </Text>
                ) : null}
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  tabs: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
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
