import { radii, sizes, spacing } from '@bank/client/design';
import { useFormat } from '@bank/client/format';
import { toIsoDate } from '@bank/domain';
import type { DateTime } from 'luxon';
import { Pressable, View } from 'react-native';
import { Text } from './Text';
import { createStylesHook } from './theme';

const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];
const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const MAX_FONT_SCALE = 1.4;

/** All date strings are ISO dates. */
interface MonthGridProps {
  /** The first day of the month. */
  month: DateTime;
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

/** Not react-native-ui-datepicker: it parses the output of `toLocaleString`, which is an invalid date on Hermes. */
export function MonthGrid({ month, value, minDate, maxDate, onChange }: MonthGridProps) {
  const styles = useStyles();
  const { formatShortWeekday, formatWeekday } = useFormat();
  const firstMonday = month.startOf('week');

  function renderDay(dateTime: DateTime) {
    const date = toIsoDate(dateTime);
    if (dateTime.month !== month.month) return <View key={date} style={styles.day} />;
    const isSelected = date === value;
    const isDisabled = date < (minDate ?? date) || date > (maxDate ?? date);
    return (
      <Pressable
        key={date}
        role="button"
        accessibilityHint={formatWeekday(date)}
        accessibilityState={{ selected: isSelected }}
        disabled={isDisabled}
        onPress={() => onChange(date)}
        style={({ pressed }) => [
          styles.day,
          pressed && styles.pressed,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        <Text
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dateTime.day}
        </Text>
      </Pressable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INDEXES.map((days) => (
          <Text
            key={days}
            variant="caption"
            weight="medium"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatShortWeekday(toIsoDate(firstMonday.plus({ days })))}
          </Text>
        ))}
      </View>
      {WEEK_INDEXES.map((weeks) => (
        <View key={weeks} style={styles.week}>
          {WEEKDAY_INDEXES.map((days) => renderDay(firstMonday.plus({ weeks, days })))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.sm },
  day: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  pressed: { backgroundColor: colors.panelPressed },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.3 },
}));
