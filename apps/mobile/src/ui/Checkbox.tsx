import { radii, sizes } from '@bank/client/design';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { createStylesHook } from './theme';

interface CheckboxProps {
  /** Spoken only. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, isDisabled = false }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.box, isChecked && styles.checked, isDisabled && styles.disabled]}>
        {isChecked && <Icon icon={Check} color={isDisabled ? 'textMuted' : 'onAccent'} size={16} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { borderColor: colors.divider, backgroundColor: colors.panel },
}));
