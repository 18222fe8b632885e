import { useExportForm } from '@bank/client/exports';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChoiceField, PeriodFilter, RadioGroup, Screen, Text } from '../../ui';
import { AccountSelect } from '../accounts/AccountSelect';

export function ExportsScreen() {
  const { accountId } = useLocalSearchParams<{ accountId?: string }>();
  const { t } = useTranslation();
  const form = useExportForm(accountId);
  const exportButton = (
    <Button
      label={form.actionLabel}
      icon={Share}
      isLoading={form.isDownloading}
      disabledReason={form.blockReason}
      onPress={form.exportFile}
    />
  );
  return (
    <Screen title={t('common.sections.exports')} footer={exportButton}>
      <View>
        <PeriodFilter period={form.period} />
        {form.period.preset !== 'custom' && (
          <Text variant="secondary" color="textMuted">
            {form.rangeLabel}
          </Text>
        )}
      </View>
      <RadioGroup
        label={t('exports.content')}
        options={form.datasetOptions}
        value={form.dataset}
        onChange={form.setDataset}
      />
      {form.isStatement && (
        <View>
          <AccountSelect label={t('accounts.account')} value={form.accountId} onChange={form.setAccountId} />
          <ChoiceField
            label={t('exports.format')}
            options={form.formatOptions}
            value={form.statementFormat}
            onChange={form.setStatementFormat}
            hint={t(`exports.formats.${form.statementFormat}.description`)}
          />
        </View>
      )}
    </Screen>
  );
}
