import { spacing } from '@bank/client/design';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Pill } from './Pill';

interface FilterTabsProps<Value> {
  /** Spoken only. */
  label: string;
  options: readonly { value: Value; label: string; count?: number | null }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Belongs inside the screen margin, and scrolls past it when the labels are long. */
export function FilterTabs<Value extends string>({ label, options, value, onChange }: FilterTabsProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => (
          <Pill
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            isSelected={option.value === value}
            label={option.label}
            count={option.count}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  tabs: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.lg },
});
