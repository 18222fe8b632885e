import { spacing } from '@bank/client/design';
import { useLanguage, useTranslation } from '@bank/client/i18n';
import { ACCOUNT_KINDS, listCountryOptions, type PayeeForm } from '@bank/client/payees';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceField, SelectField, TextField } from '../../ui';
import { CurrencyRow } from '../payments/CurrencyRow';

const identifierInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

export function PayeeFields({ form: { values, updateValues, getFieldProps, hasClearingCode } }: { form: PayeeForm }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  return (
    <View style={styles.fields}>
      <TextField
        {...getFieldProps('name')}
        hint={t('payees.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <ChoiceField
        label={t('payees.accountKind')}
        options={ACCOUNT_KINDS.map((value) => ({ value, label: t(`payees.accountKinds.${value}`) }))}
        value={values.accountKind}
        onChange={(accountKind) => updateValues({ accountKind })}
      />
      <TextField key={values.accountKind} {...getFieldProps(values.accountKind)} {...identifierInputProps} />
      <CurrencyRow currency={values.currency} onChange={(currency) => updateValues({ currency })}>
        <SelectField
          label={t('payees.fields.country')}
          options={countryOptions}
          value={values.country}
          onChange={(country) => updateValues({ country })}
        />
      </CurrencyRow>
      {hasClearingCode && <TextField {...getFieldProps('clearingCode')} {...identifierInputProps} />}
      <TextField {...getFieldProps('bic')} {...identifierInputProps} />
      <TextField {...getFieldProps('town')} autoCapitalize="words" autoComplete="off" />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
