import { Check, Minus } from 'lucide-react';
import styles from './DataTable.module.css';

interface CheckboxProps {
  label: string;
  state: boolean | 'mixed';
  isDisabled: boolean;
  tabIndex?: number;
  onToggle: (isRange: boolean) => void;
}

export function Checkbox({ label, state, isDisabled, tabIndex, onToggle }: CheckboxProps) {
  return (
    // The whole cell is the target. It is not a <label>, because Firefox drops Shift+click on labels.
    <div
      className={styles.checkbox}
      onClick={(event) => {
        event.stopPropagation();
        if (!isDisabled) onToggle(event.shiftKey);
      }}
    >
      <input
        ref={(input) => {
          if (input) input.indeterminate = state === 'mixed';
        }}
        type="checkbox"
        aria-label={label}
        checked={state === true}
        disabled={isDisabled}
        tabIndex={tabIndex}
        onChange={() => undefined}
      />
      {state === true && <Check size={14} strokeWidth={3} />}
      {state === 'mixed' && <Minus size={14} strokeWidth={3} />}
    </div>
  );
}
