import { useId, type ReactNode } from 'react';
import styles from './Choices.module.css';
import type { Option } from './Fields';
import { Text } from './Text';

interface PillGroupProps<Value extends string> {
  label: string;
  options: readonly (Option<Value> & { count?: number | null })[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Native radio buttons, so the arrow keys move between the options. */
export function PillGroup<Value extends string>({ label, options, value, onChange }: PillGroupProps<Value>) {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={label} className={styles.pills}>
      {options.map((option) => (
        <label key={option.value} className={styles.pill}>
          <input type="radio" name={name} checked={option.value === value} onChange={() => onChange(option.value)} />
          {option.label}
          {Boolean(option.count) && <span className={styles.count}>{option.count}</span>}
        </label>
      ))}
    </div>
  );
}

interface SwitchRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  children?: ReactNode;
}

/** An item of a <ul> or <ol>. `children` is the trailing content. */
export function SwitchRow({ label, description, isChecked, onChange, children }: SwitchRowProps) {
  return (
    <li className={styles.switchRow}>
      <label>
        <input
          type="checkbox"
          role="switch"
          className={styles.switch}
          checked={isChecked}
          onChange={(event) => onChange(event.target.checked)}
        />
        <span className={styles.switchLabel}>
          {label}
          {description && (
            <Text variant="caption" tone="neutral">
              {description}
            </Text>
          )}
        </span>
      </label>
      {children}
    </li>
  );
}
