import { usePresentation } from '@bank/client/presentation';
import { isIsoDate } from '@bank/domain';
import { useState } from 'react';
import { TextField } from './Fields';

interface DateFieldProps {
  label: string;
  value: string;
  minDate?: string;
  maxDate: string;
  onChange: (date: string) => void;
}

/** `onChange` receives only complete dates within the limits. Other input stays in the field and blocks its Form. */
export function DateField({ label, value, minDate, maxDate, onChange }: DateFieldProps) {
  const { t, format } = usePresentation();
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function findError(text: string): string | null {
    if (!isIsoDate(text)) return t('desktop.date.incomplete');
    if (minDate && text < minDate) return t('desktop.date.tooEarly', { date: format.formatDate(minDate) });
    return text > maxDate ? t('desktop.date.tooLate', { date: format.formatDate(maxDate) }) : null;
  }

  const error = invalidText === null ? null : findError(invalidText);
  return (
    <TextField
      type="date"
      label={label}
      min={minDate}
      max={maxDate}
      value={error ? (invalidText ?? '') : value}
      // The browser orders day and month by its own locale, which may differ from the user's language.
      hint={format.formatLongDate(value)}
      error={error}
      onChange={(text) => {
        const isValid = findError(text) === null;
        setInvalidText(isValid ? null : text);
        if (isValid) onChange(text);
      }}
    />
  );
}
