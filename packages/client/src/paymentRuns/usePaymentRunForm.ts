import { addDays } from '@bank/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import * as v from 'valibot';
import { useApi } from '../api';
import { useRetainedValues } from '../forms';
import { useErrorMessage } from '../i18n';
import { useInvoiceOverview } from '../invoices';
import {
  createOrderValues,
  ORDER_FORM_STORAGE_KEY,
  orderValueEntries,
  useOrderFields,
  type Order,
  type OrderTemplate,
} from '../payments';
import { usePresentation } from '../presentation';
import { useClient, useCreateId } from '../session';
import { describeBudget, describeRunNotices } from './describeRun';
import { createRunRows, isRowSelected, listCreditInvoices, summarizeRun, type RunRow } from './runSelection';
import { useCashToKeep } from './useCashToKeep';

const DEFAULT_RUN_INTERVAL_DAYS = 7;

const valuesSchema = v.object({
  ...orderValueEntries,
  /** Null follows the amount remembered for the source account. */
  cashToKeepText: v.nullable(v.string()),
  nextRunDate: v.nullable(v.string()),
  usesDraftSelection: v.boolean(),
  overrides: v.record(v.string(), v.boolean()),
});

interface PaymentRunOptions {
  /** Chooses the default source account. */
  currency?: string;
  template?: OrderTemplate | null;
}

export type PaymentRunForm = ReturnType<typeof usePaymentRunForm>;

export function usePaymentRunForm({ currency: preferredCurrency, template = null }: PaymentRunOptions = {}) {
  const presentation = usePresentation();
  const { t, format, today } = presentation;
  const createId = useCreateId();
  const getErrorMessage = useErrorMessage();
  const isPhone = useClient().platform === 'phone';
  const credits = useInvoiceOverview().data?.unusedCredit ?? [];
  const [values, updateValues] = useRetainedValues({
    storageKey: ORDER_FORM_STORAGE_KEY,
    formId: `run/${template?.paymentId ?? ''}`,
    schema: valuesSchema,
    createValues: () => ({
      ...createOrderValues(template, createId),
      cashToKeepText: null,
      nextRunDate: null,
      usesDraftSelection: template !== null,
      overrides: {},
    }),
  });
  const { accounts, sourceAccount, maxExecutionDate } = useOrderFields(values, updateValues, preferredCurrency);
  const { currency, cashToKeep, cashToKeepText, rememberCashToKeep } = useCashToKeep(
    sourceAccount,
    values.cashToKeepText,
  );
  const nextRunDate =
    values.nextRunDate !== null && values.nextRunDate > today
      ? values.nextRunDate
      : addDays(today, DEFAULT_RUN_INTERVAL_DAYS);

  const query = useQuery(
    useApi().payments.suggestRun.queryOptions({
      input:
        sourceAccount && cashToKeep.ok
          ? { sourceAccountId: sourceAccount.id, cashToKeep: cashToKeep.value, nextRunDate }
          : skipToken,
      placeholderData: keepPreviousData,
      gcTime: 0,
    }),
  );
  const suggestion = query.data;
  const rows = useMemo(() => createRunRows(suggestion?.items ?? [], today), [suggestion, today]);
  const draftItems =
    values.usesDraftSelection && template?.instruction.kind === 'run' ? template.instruction.items : null;
  const draftIds = useMemo(() => draftItems && new Set(draftItems.map(({ invoiceId }) => invoiceId)), [draftItems]);
  const selection = { draftIds, overrides: values.overrides };
  const summary = suggestion ? summarizeRun(rows, selection, suggestion) : null;

  // A placeholder suggestion belongs to earlier settings, and must not be paid under the new ones.
  const order: Order | null =
    sourceAccount && summary && !summary.errorCode && !query.isPlaceholderData
      ? {
          orderId: values.orderId,
          instruction: {
            kind: 'run',
            sourceAccountId: sourceAccount.id,
            executionDate: today,
            items: summary.selectedRows.map(({ invoice }) => ({ invoiceId: invoice.id, amount: null })),
          },
        }
      : null;

  const setSelected = useCallback(
    (changedRows: readonly RunRow[], isSelected: boolean) => {
      const changes = Object.fromEntries(changedRows.map(({ invoice }) => [invoice.id, isSelected]));
      updateValues(({ overrides }) => ({ overrides: { ...overrides, ...changes } }));
    },
    [updateValues],
  );

  return {
    query,
    order,
    errorCode: cashToKeep.ok ? (summary?.errorCode ?? null) : cashToKeep.errorCode,
    accounts,
    sourceAccount,
    setSourceAccountId: (sourceAccountId: string) => {
      rememberCashToKeep();
      updateValues({ sourceAccountId, cashToKeepText: null });
    },
    currency,
    cashToKeep: cashToKeep.ok ? cashToKeep.value : null,
    cashToKeepText,
    rememberCashToKeep,
    cashToKeepError: cashToKeep.ok ? null : getErrorMessage(cashToKeep.errorCode),
    setCashToKeepText: (cashToKeepText: string) => updateValues({ cashToKeepText }),
    nextRunDate,
    minNextRunDate: addDays(today, 1),
    maxNextRunDate: maxExecutionDate,
    setNextRunDate: (nextRunDate: string) => updateValues({ nextRunDate }),
    rows,
    summary,
    selectionLabel: t('runs.selectedCount', {
      selected: format.formatCount(summary?.selectedRows.length ?? 0),
      total: format.formatCount(rows.length),
    }),
    savingLabel: summary?.discount.minorUnits
      ? t('runs.saves', { amount: format.formatMoney(summary.discount) })
      : null,
    budgetItems: suggestion && cashToKeep.ok ? describeBudget(presentation, suggestion, cashToKeep.value) : [],
    // The phone offers to apply credit, and the desktop refers to the phone.
    notices: summary ? describeRunNotices(presentation, summary, isPhone ? [] : credits) : [],
    creditInvoices: listCreditInvoices(credits, summary?.selectedRows ?? [], rows),
    isSelected: (row: RunRow) => isRowSelected(row, selection),
    setSelected,
    hasChanges: Object.keys(values.overrides).length > 0,
    isSelectionEdited: rows.some((row) => isRowSelected(row, selection) !== row.isSuggested),
    resetSelection: () => updateValues({ overrides: {}, usesDraftSelection: false }),
  };
}
