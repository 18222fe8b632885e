import { spacing } from '@bank/client/design';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Pill } from './Pill';
import type { OptionControlProps } from './RadioGroup';

/** A compact radio group for a few short options. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  isDisabled,
  ...field
}: OptionControlProps<Value> & FieldProps) {
  return (
    <FieldFrame {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.options}>
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            isSelected={option.value === value}
            disabled={isDisabled}
            label={option.label}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs } });
