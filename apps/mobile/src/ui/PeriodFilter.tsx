import { spacing } from '@bank/client/design';
import type { Period } from '@bank/client/periods';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from './ButtonRow';
import { DateField } from './DateField';
import { FilterTabs } from './FilterTabs';

export function PeriodFilter({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { range, preset, maxDate } = period;
  return (
    <View style={styles.filter}>
      <FilterTabs label={t('ui.period.label')} options={period.options} value={preset} onChange={period.setPreset} />
      {preset === 'custom' && (
        <ButtonRow>
          <DateField label={t('ui.period.from')} value={range.from} maxDate={maxDate} onChange={period.setFrom} />
          <DateField label={t('ui.period.to')} value={range.to} maxDate={maxDate} onChange={period.setTo} />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ filter: { gap: spacing.sm } });
