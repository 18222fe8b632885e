import { radii, sizes } from '@bank/client/design';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from './Icon';
import { createStylesHook, useTheme } from './theme';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isFilled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  isFilled = false,
  isLoading = false,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isFilled && styles.filled,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon icon={icon} size={sizes.largeIcon} />}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.panel },
  pressed: { backgroundColor: colors.panelPressed },
  disabled: { opacity: 0.3 },
}));
