import { spacing } from '@bank/client/design';
import { normalizeSearchText } from '@bank/client/payees';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';
import type { FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { RadioRow, type OptionControlProps } from './RadioGroup';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

interface SelectFieldProps<Value> extends OptionControlProps<Value>, FieldProps {
  placeholder?: string;
}

export function SelectField<Value>({ options, value, onChange, placeholder, ...field }: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton
        {...field}
        icon={ChevronDown}
        text={selectedOption?.label ?? placeholder ?? t('ui.choose')}
        description={selectedOption?.description}
        isPlaceholder={!selectedOption}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionControlProps<Value> & { onClose: () => void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const searchTerm = normalizeSearchText(searchText);
  const matches = options.filter((option) =>
    normalizeSearchText(option.label + (option.description ?? '')).includes(searchTerm),
  );
  return (
    <Sheet isOpen title={label} onClose={onClose} isScrollable={false} isFullHeight={isSearchable}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={matches}
        initialNumToRender={15}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState title={t('ui.noMatches')} />}
        renderItem={({ item }) => (
          <RadioRow
            option={item}
            isChecked={item.value === value}
            onPress={() => {
              onClose();
              onChange(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
