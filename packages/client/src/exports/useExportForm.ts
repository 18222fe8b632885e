import { CSV_DATASETS, STATEMENT_FORMATS, type CsvDataset, type StatementFormat } from '@bank/contract';
import { useState } from 'react';
import { useDefaultAccount } from '../accounts';
import { limitRange, usePeriod } from '../periods';
import { usePresentation } from '../presentation';
import { useFileDownload } from './useFileDownload';

export function useExportForm(initialAccountId?: string) {
  const { t, format } = usePresentation();
  const period = usePeriod(['last_month', 'this_month'], 'last_month');
  const defaultAccount = useDefaultAccount();
  const { startDownload, isDownloading, blockReason } = useFileDownload();
  const [dataset, setDataset] = useState<'statement' | CsvDataset>('statement');
  const [statementFormat, setStatementFormat] = useState<StatementFormat>('pdf');
  const [chosenAccountId, setAccountId] = useState(initialAccountId);

  const accountId = chosenAccountId ?? defaultAccount?.id;
  const range = limitRange(period.range, period.maxDate);
  const isStatement = dataset === 'statement';

  const exportFile = () => {
    if (!isStatement) startDownload((download) => download('downloadCsv', { dataset, ...range }));
    else if (accountId) {
      startDownload((download) => download('downloadStatement', { accountId, format: statementFormat, ...range }));
    }
  };

  return {
    period,
    rangeLabel: `${format.formatDate(range.from)} – ${format.formatDate(range.to)}`,
    dataset,
    setDataset,
    datasetOptions: (['statement', ...CSV_DATASETS] as const).map((value) => ({
      value,
      label: t(`exports.datasets.${value}`),
    })),
    isStatement,
    accountId,
    setAccountId,
    statementFormat,
    setStatementFormat,
    formatOptions: STATEMENT_FORMATS.map((value) => ({
      value,
      label: t(`exports.formats.${value}.label`),
      description: t(`exports.formats.${value}.description`),
    })),
    actionLabel: t('exports.export', { fileType: t(`exports.formats.${isStatement ? statementFormat : 'csv'}.label`) }),
    blockReason: blockReason ?? (isStatement && !accountId ? t('exports.accountRequired') : null),
    isDownloading,
    exportFile,
  };
}
