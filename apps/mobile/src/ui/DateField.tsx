import { useFormat } from '@bank/client/format';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Calendar, type CalendarProps } from './Calendar';
import type { FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

export function DateField({ value, minDate, maxDate, onChange, ...field }: CalendarProps & FieldProps) {
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const selectDate = (date: string) => {
    setIsOpen(false);
    onChange(date);
  };
  return (
    <>
      <PickerButton {...field} icon={CalendarIcon} text={formatDate(value)} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={field.label} onClose={() => setIsOpen(false)}>
        <Calendar value={value} minDate={minDate} maxDate={maxDate} onChange={selectDate} />
      </Sheet>
    </>
  );
}
