import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { ListRow, OptionSheet, type OptionControlProps } from '../../ui';

/** Shows the chosen option, and opens the choices in a sheet. */
export function SelectRow<Value>({ icon, isDisabled, ...control }: OptionControlProps<Value> & { icon: LucideIcon }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = control.options.find(({ value }) => value === control.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={control.label}
        subtitle={selectedOption?.label}
        hasChevron
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...control} onClose={() => setIsOpen(false)} />}
    </>
  );
}
