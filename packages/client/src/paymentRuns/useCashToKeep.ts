import type { Account } from '@bank/contract';
import { BASE_CURRENCY, parseNonNegativeAmount } from '@bank/domain';
import { useFormat } from '../format';
import { usePreferences, useUpdatePreferences } from '../preferences';

/** `typedText` is null until the user edits the amount that was remembered for `account`. */
export function useCashToKeep(account: Account | null, typedText: string | null) {
  const format = useFormat();
  const entries = usePreferences().cashToKeep;
  const updatePreferences = useUpdatePreferences();
  const currency = account?.currency ?? BASE_CURRENCY;
  const storedAmount = entries.find(({ accountId }) => accountId === account?.id)?.amount;
  const text = typedText ?? (storedAmount ? format.formatAmountInput(storedAmount) : '');
  const result = parseNonNegativeAmount(text.trim() || '0', currency, format.locale);

  function rememberCashToKeep(): void {
    if (!account || !result.ok || result.value.minorUnits === (storedAmount?.minorUnits ?? 0)) return;
    const cashToKeep = entries.filter(({ accountId }) => accountId !== account.id);
    if (result.value.minorUnits > 0) cashToKeep.push({ accountId: account.id, amount: result.value });
    updatePreferences({ cashToKeep });
  }

  return { currency, cashToKeepText: text, cashToKeep: result, rememberCashToKeep };
}
