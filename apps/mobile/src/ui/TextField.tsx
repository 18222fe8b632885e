import { spacing } from '@bank/client/design';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FieldFrame, useFieldStyles, useInputThemeProps, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, counter, suffix, ...inputProps }: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const themeProps = useInputThemeProps();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} counter={counter}>
      <View style={[fieldStyles.control, isFocused && fieldStyles.focused, Boolean(error) && fieldStyles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint ?? undefined}
          // iOS keeps the caret of a multiline input above the keyboard only if the input grows instead of scrolling.
          scrollEnabled={inputProps.multiline ? false : undefined}
          {...themeProps}
          {...inputProps}
          secureTextEntry={inputProps.secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline, inputProps.style]}
        />
        {suffix ? (
          <Text weight="medium" color="textMuted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {inputProps.secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'ui.hideCharacters' : 'ui.showCharacters')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 148, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md },
});
