import { radii, spacing } from '@bank/client/design';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useFieldStyles, useInputThemeProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createStylesHook } from './theme';

interface SearchFieldProps {
  /** Serves as the placeholder too. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const themeProps = useInputThemeProps();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && fieldStyles.focused]}>
      <Icon icon={Search} color="textMuted" />
      <TextInput
        {...themeProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={fieldStyles.input}
      />
      {value !== '' && <IconButton icon={X} label={t('ui.clear')} onPress={() => onChangeText('')} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
}));
