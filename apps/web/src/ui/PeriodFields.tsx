import { useTranslation } from '@bank/client/i18n';
import type { Period } from '@bank/client/periods';
import { PillGroup } from './Choices';
import { DateField } from './DateField';
import { FieldRow } from './Fields';
import { Stack } from './Layout';

export function PeriodFields({ period }: { period: Period }) {
  const { t } = useTranslation();
  const { range, maxDate } = period;
  return (
    <Stack>
      <PillGroup
        label={t('ui.period.label')}
        options={period.options}
        value={period.preset}
        onChange={period.setPreset}
      />
      {period.preset === 'custom' && (
        <FieldRow isNarrow>
          <DateField label={t('ui.period.from')} value={range.from} maxDate={maxDate} onChange={period.setFrom} />
          <DateField
            label={t('ui.period.to')}
            value={range.to}
            minDate={range.from}
            maxDate={maxDate}
            onChange={period.setTo}
          />
        </FieldRow>
      )}
    </Stack>
  );
}
