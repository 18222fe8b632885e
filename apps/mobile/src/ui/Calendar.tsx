import { radii, sizes, typography } from '@bank/client/design';
import { useFormat } from '@bank/client/format';
import { toCalendarDate, toIsoDate } from '@bank/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DatePicker from 'react-native-ui-datepicker';
import { fontFamilies } from './fonts';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStylesHook } from './theme';

const MONDAY = 1;
const WEEKDAY_ROW_HEIGHT = 32;
const MAX_WEEK_COUNT = 6;

/** All dates are ISO dates. */
export interface CalendarProps {
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

/** The library's header is replaced because its button labels cannot be translated. */
export function Calendar({ value, minDate, maxDate, onChange }: CalendarProps) {
  const pickerStyles = usePickerStyles();
  const { t, i18n } = useTranslation();
  const { formatMonth } = useFormat();
  const [month, setMonth] = useState(() => toCalendarDate(value).startOf('month'));
  // The picker ignores `month` when `year` changes with it, so it is remounted with a `date` in the month to show.
  const monthStart = toIsoDate(month);
  const isValueVisible = month.hasSame(toCalendarDate(value), 'month');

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
          {formatMonth(monthStart)}
        </Text>
        <IconButton icon={ChevronRight} label={t('ui.nextMonth')} {...getStepProps(1)} />
        <IconButton icon={ChevronsRight} label={t('ui.nextYear')} {...getStepProps(12)} />
      </View>
      <DatePicker
        key={monthStart}
        mode="single"
        hideHeader
        locale={i18n.language}
        firstDayOfWeek={MONDAY}
        date={isValueVisible ? value : monthStart}
        minDate={minDate}
        maxDate={maxDate}
        weekdaysHeight={WEEKDAY_ROW_HEIGHT}
        containerHeight={WEEKDAY_ROW_HEIGHT + MAX_WEEK_COUNT * sizes.touchTarget}
        styles={isValueVisible ? pickerStyles : { ...pickerStyles, selected: {}, selected_label: {} }}
        onChange={({ date }) => {
          // The picker reads and reports midnight in the device's time zone.
          if (date instanceof Date) onChange(toIsoDate(DateTime.fromJSDate(date)));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', alignItems: 'center' }, month: { flex: 1 } });

const usePickerStyles = createStylesHook((colors) => ({
  weekday_label: { color: colors.textMuted, fontFamily: fontFamilies.medium, fontSize: typography.caption.fontSize },
  day: { borderRadius: radii.pill },
  day_label: { color: colors.text, fontFamily: fontFamilies.regular, fontSize: typography.body.fontSize },
  selected: { backgroundColor: colors.accent },
  selected_label: { color: colors.onAccent, fontFamily: fontFamilies.semibold },
  disabled: { opacity: 0.3 },
}));
