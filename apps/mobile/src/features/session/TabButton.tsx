import { radii, spacing } from '@bank/client/design';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { createStylesHook, Icon, Text } from '../../ui';

const MAX_SHOWN_COUNT = 99;

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

/** As in system tab bars, the text keeps its size; with large text, a long press magnifies it on iOS. */
export function TabButton({ label, icon, count, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} color={color} size={22} />
      </View>
      <Text variant="caption" weight="medium" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="semibold" color="onAccent" align="center" allowFontScaling={false}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pressed: { opacity: 0.65 },
  indicator: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedIndicator: { backgroundColor: colors.panelPressed },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    marginLeft: 2,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
