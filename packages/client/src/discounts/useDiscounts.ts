import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDefaultAccount } from '../accounts';
import { useApi } from '../api';
import { getPagedQueryOptions, usePagedQuery } from '../pagination';
import { usePeriod, type DateRange } from '../periods';

export function useDiscountReports(range: DateRange) {
  return useQuery(useApi().discounts.listReports.queryOptions({ input: range }));
}

/** The state of the Discounts screen, which shows one period in one currency. */
export function useDiscounts() {
  const period = usePeriod(['this_month', 'this_year'], 'this_year');
  const reportsQuery = useDiscountReports(period.range);
  const defaultCurrency = useDefaultAccount()?.currency;
  const [chosenCurrency, setCurrency] = useState<string>();

  const reports = reportsQuery.data ?? [];
  const report = reports.find(({ currency }) => currency === (chosenCurrency ?? defaultCurrency)) ?? reports[0];
  const recordsQuery = usePagedQuery({
    ...getPagedQueryOptions(useApi().discounts.listDiscounts, { ...period.range, currency: report?.currency }),
    enabled: report !== undefined,
  });
  const currencyOptions = reports.map(({ currency }) => ({ value: currency, label: currency }));
  return { period, reportsQuery, report, currencyOptions, setCurrency, recordsQuery };
}
