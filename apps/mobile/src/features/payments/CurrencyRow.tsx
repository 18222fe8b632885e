import { spacing } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import { listCurrencyOptions } from '@bank/client/pricing';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SelectField } from '../../ui';

const CURRENCY_OPTIONS = listCurrencyOptions();
const CURRENCY_FIELD_WIDTH = 104;

interface CurrencyRowProps {
  currency: string;
  onChange: (currency: string) => void;
  children: ReactNode;
}

/** Puts a currency picker beside the field in `children`, or below it when large text leaves no room. */
export function CurrencyRow({ currency, onChange, children }: CurrencyRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={styles.field}>{children}</View>
      <View style={{ width: CURRENCY_FIELD_WIDTH * fontScale }}>
        <SelectField
          label={t('payments.fields.currency')}
          options={CURRENCY_OPTIONS}
          value={currency}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  field: { flexGrow: 1, flexBasis: 170 },
});
