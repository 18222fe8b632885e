import { spacing } from '@bank/client/design';
import type { LucideIcon } from 'lucide-react-native';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

interface PickerButtonProps extends FieldProps {
  text: string;
  description?: string;
  isPlaceholder?: boolean;
  isDisabled?: boolean;
  icon: LucideIcon;
  onPress: () => void;
}

/** A field that shows its value and opens a sheet to change it. */
export function PickerButton({
  text,
  description,
  isPlaceholder,
  isDisabled,
  icon,
  onPress,
  ...field
}: PickerButtonProps) {
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame {...field}>
      <Pressable
        role="button"
        aria-label={[`${field.label}:`, text, description].filter(Boolean).join(' ')}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [
          fieldStyles.control,
          styles.button,
          (pressed || isDisabled) && fieldStyles.pressed,
          Boolean(field.error) && fieldStyles.invalid,
        ]}
      >
        <View style={fieldStyles.fill}>
          <Text color={isPlaceholder || isDisabled ? 'textMuted' : 'text'}>{text}</Text>
          {description ? (
            <Text variant="secondary" color="textMuted">
              {description}
            </Text>
          ) : null}
        </View>
        <Icon icon={icon} color="textMuted" />
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
