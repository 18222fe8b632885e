import { typography } from '@bank/client/design';
import { StyleSheet } from 'react-native';
import { fontFamilies } from './fonts';
import { TextField, type TextFieldProps } from './TextField';

export function AmountField({ currency, ...props }: TextFieldProps & { currency: string }) {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      suffix={currency}
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.semibold, fontSize: typography.title.fontSize, fontVariant: ['tabular-nums'] },
});
