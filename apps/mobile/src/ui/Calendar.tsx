import { useFormat } from '@bank/client/format';
import { toCalendarDate, toIsoDate } from '@bank/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { DateTime } from 'luxon';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { MonthGrid } from './MonthGrid';
import { Text } from './Text';

export type CalendarProps = Omit<ComponentProps<typeof MonthGrid>, 'month'>;

export function Calendar({ value, minDate, maxDate, onChange }: CalendarProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const [month, setMonth] = useState(() => toCalendarDate(value).startOf('month'));

  const getStepProps = (monthCount: number) => {
    let target = month.plus({ months: monthCount });
    if (minDate) target = DateTime.max(target, toCalendarDate(minDate).startOf('month'));
    if (maxDate) target = DateTime.min(target, toCalendarDate(maxDate).startOf('month'));
    return { isDisabled: target.hasSame(month, 'month'), onPress: () => setMonth(target) };
  };

  return (
    <View>
      <View style={styles.header}>
        <IconButton icon={ChevronsLeft} label={t('ui.previousYear')} {...getStepProps(-12)} />
        <IconButton icon={ChevronLeft} label={t('ui.previousMonth')} {...getStepProps(-1)} />
        <Text weight="semibold" align="center" aria-live="polite" maxFontSizeMultiplier={1.4} style={styles.month}>
          {formatMonth(toIsoDate(month))}
        </Text>
        <IconButton icon={ChevronRight} label={t('ui.nextMonth')} {...getStepProps(1)} />
        <IconButton icon={ChevronsRight} label={t('ui.nextYear')} {...getStepProps(12)} />
      </View>
      <MonthGrid month={month} value={value} minDate={minDate} maxDate={maxDate} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', alignItems: 'center' }, month: { flex: 1 } });
