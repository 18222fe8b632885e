import { useAccounts } from '@bank/client/accounts';
import { useExportForm } from '@bank/client/exports';
import { useTranslation } from '@bank/client/i18n';
import { compactItems } from '@bank/client/presentation';
import { Download } from 'lucide-react';
import { useSearchParams } from 'wouter';
import { Button, DisabledReason } from '../../ui/Button';
import { PillGroup } from '../../ui/Choices';
import { FieldRow, GroupField } from '../../ui/Fields';
import { Form } from '../../ui/Form';
import { SplitLayout } from '../../ui/Layout';
import { Page } from '../../ui/Page';
import { PeriodFields } from '../../ui/PeriodFields';
import { QueryState } from '../../ui/QueryState';
import { DetailList } from '../../ui/Rows';
import { Text } from '../../ui/Text';
import { AccountSelect } from '../accounts/AccountSelect';

export function ExportsPage() {
  const { t } = useTranslation();
  const [searchParams] = useSearchParams();
  const accountsQuery = useAccounts();
  const form = useExportForm(searchParams.get('accountId') ?? undefined);
  const fileFormat = form.isStatement ? form.statementFormat : 'csv';
  const account = form.isStatement && accountsQuery.data?.find(({ id }) => id === form.accountId);

  const summary = (
    <>
      <Text as="h2" variant="heading">
        {t(`exports.datasets.${form.dataset}`)}
      </Text>
      <DetailList
        items={compactItems([
          account && { label: t('accounts.account'), value: account.name },
          { label: t('ui.period.label'), value: t(`ui.period.${form.period.preset}`), note: form.rangeLabel },
          {
            label: t('exports.format'),
            value: t(`exports.formats.${fileFormat}.label`),
            note: t(`exports.formats.${fileFormat}.description`),
          },
        ])}
      />
      <Button
        type="submit"
        variant="primary"
        size="large"
        icon={Download}
        isPending={form.isDownloading}
        isDisabled={form.blockReason !== null}
      >
        {form.actionLabel}
      </Button>
      <DisabledReason reason={form.blockReason} />
    </>
  );

  return (
    <Page title={t('common.sections.exports')}>
      <Form onSubmit={form.exportFile}>
        <SplitLayout summary={summary}>
          <GroupField label={t('exports.content')}>
            <PillGroup
              label={t('exports.content')}
              options={form.datasetOptions}
              value={form.dataset}
              onChange={form.setDataset}
            />
          </GroupField>
          <GroupField label={t('ui.period.label')}>
            <PeriodFields period={form.period} />
          </GroupField>
          {form.isStatement && (
            <>
              <GroupField label={t('exports.format')}>
                <PillGroup
                  label={t('exports.format')}
                  options={form.formatOptions}
                  value={form.statementFormat}
                  onChange={form.setStatementFormat}
                />
              </GroupField>
              <FieldRow isNarrow>
                <QueryState query={accountsQuery} isCompact>
                  {() => (
                    <AccountSelect
                      label={t('accounts.account')}
                      accountId={form.accountId}
                      onChange={form.setAccountId}
                    />
                  )}
                </QueryState>
              </FieldRow>
            </>
          )}
        </SplitLayout>
      </Form>
    </Page>
  );
}
