import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, OptionSheet, Text, type OptionControlProps } from '../../ui';

/** Shows the chosen option, and opens the choices in a sheet. */
export function SelectRow<Value>({ icon, isDisabled, ...control }: OptionControlProps<Value> & { icon: LucideIcon }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = (
    <Text variant="secondary" color="textMuted" align="right" numberOfLines={2} style={styles.value}>
      {control.options.find(({ value }) => value === control.value)?.label}
    </Text>
  );
  return (
    <>
      <ListRow
        icon={icon}
        title={control.label}
        trailing={selectedLabel}
        hasChevron
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...control} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '33%' } });
