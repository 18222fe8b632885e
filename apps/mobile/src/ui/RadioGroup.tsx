import { radii } from '@bank/client/design';
import type { Money } from '@bank/domain';
import { Pressable, View } from 'react-native';
import { Panel, RowDivider } from './Panel';
import { RowContent, useRowStyles } from './RowContent';
import { createStylesHook } from './theme';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  amount?: Money;
}

export interface OptionControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

interface RadioRowProps {
  option: Option<unknown>;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RadioRow({ option, isChecked, isDisabled, onPress }: RadioRowProps) {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [rowStyles.row, pressed && rowStyles.pressed]}
    >
      <RowDivider />
      <View style={[styles.indicator, isChecked && styles.checked, isDisabled && styles.disabled]} />
      <RowContent title={option.label} subtitle={option.description} amount={option.amount} />
    </Pressable>
  );
}

/** `label` is spoken only; a surrounding Section shows the title. */
export function RadioGroup<Value>({ label, options, value, onChange, isDisabled }: OptionControlProps<Value>) {
  return (
    <Panel>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            option={option}
            isChecked={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Panel>
  );
}

const useStyles = createStylesHook((colors) => ({
  indicator: { width: 22, height: 22, borderWidth: 1.5, borderColor: colors.controlBorder, borderRadius: radii.pill },
  checked: { borderWidth: 7, borderColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
