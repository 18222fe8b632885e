import { ChevronDown, Search } from 'lucide-react';
import { useId, type ComponentProps, type ReactNode } from 'react';
import styles from './Fields.module.css';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface FieldProps {
  label: string;
  hint?: ReactNode;
  error?: string | null;
  counter?: string;
}

interface ValueProps<Value extends string = string> {
  value: Value;
  onChange: (value: Value) => void;
}

type InputProps = ValueProps & Omit<ComponentProps<'input'>, 'value' | 'onChange' | 'className'>;

interface ControlProps {
  id: string;
  'aria-describedby': string;
  'aria-invalid': boolean;
}

function Field({
  label,
  hint,
  error,
  counter,
  renderControl,
}: FieldProps & { renderControl: (controlProps: ControlProps) => ReactNode }) {
  const id = useId();
  const messageId = useId();
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      {renderControl({ id, 'aria-describedby': messageId, 'aria-invalid': Boolean(error) })}
      <div id={messageId} className={styles.message}>
        {error ? <p role="alert">{error}</p> : <span>{hint}</span>}
        {counter && <span className={styles.counter}>{counter}</span>}
      </div>
    </div>
  );
}

/** The label and error line of a group of controls that has its own accessible name. */
export function GroupField({ label, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <div className={styles.field}>
      <span aria-hidden>{label}</span>
      {children}
      <div className={styles.message}>{error && <p role="alert">{error}</p>}</div>
    </div>
  );
}

export function FieldRow({ isNarrow, children }: { isNarrow?: boolean; children: ReactNode }) {
  return (
    <div className={styles.fieldRow} data-narrow={isNarrow}>
      {children}
    </div>
  );
}

export function TextField({ label, hint, error, counter, onChange, ...inputProps }: FieldProps & InputProps) {
  return (
    <Field
      {...{ label, hint, error, counter }}
      renderControl={(controlProps) => (
        <input
          autoComplete="off"
          {...inputProps}
          {...controlProps}
          className={styles.control}
          onChange={(event) => onChange(event.target.value)}
        />
      )}
    />
  );
}

export function TextAreaField({
  value,
  onChange,
  rowCount,
  ...fieldProps
}: FieldProps & ValueProps & { rowCount: number }) {
  return (
    <Field
      {...fieldProps}
      renderControl={(controlProps) => (
        <textarea
          {...controlProps}
          className={styles.control}
          rows={rowCount}
          value={value}
          onChange={(event) => onChange(event.target.value)}
        />
      )}
    />
  );
}

export function SelectField<Value extends string>({
  value,
  onChange,
  options,
  ...fieldProps
}: FieldProps & ValueProps<Value> & { options: readonly Option<Value>[] }) {
  return (
    <Field
      {...fieldProps}
      renderControl={(controlProps) => (
        <div className={styles.select}>
          <select
            {...controlProps}
            className={styles.control}
            value={value}
            onChange={(event) => onChange(options[event.target.selectedIndex]?.value ?? value)}
          >
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <ChevronDown size={16} />
        </div>
      )}
    />
  );
}

export function SearchField({ label, value, onChange }: ValueProps & { label: string }) {
  return (
    <label className={styles.search}>
      <Search size={16} />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={100}
        spellCheck={false}
        value={value}
        onChange={(event) => onChange(event.target.value)}
      />
    </label>
  );
}
