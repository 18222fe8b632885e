import type { Account } from '@bank/contract';

/** Returns the preferred account, unless only other accounts hold `currency` and so avoid a conversion fee. */
export function findDefaultAccount(
  accounts: readonly Account[],
  defaultAccountId: string | null,
  currency?: string,
): Account | undefined {
  const matchingAccounts = accounts.filter((account) => account.currency === currency);
  const candidates = matchingAccounts.length > 0 ? matchingAccounts : accounts;
  return candidates.find(({ id }) => id === defaultAccountId) ?? candidates[0];
}
