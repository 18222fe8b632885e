import { convertMoney, type ExchangeRate } from '../exchangeRates/rates';
import { createMoney, subtractMoney, type Money } from '../money/money';

export const USER_ROLES = ['payer', 'approver'] as const;
export type UserRole = (typeof USER_ROLES)[number];

/** `total` is the instructed amount of the whole order, without fees. */
export function isApprovalRequired(
  creator: { roles: readonly UserRole[]; approvalLimit: Money },
  total: Money,
  rates: readonly ExchangeRate[],
): boolean {
  if (!creator.roles.includes('approver')) return true;
  const convertedTotal = convertMoney(total, creator.approvalLimit.currency, rates);
  return convertedTotal === null || convertedTotal.minorUnits > creator.approvalLimit.minorUnits;
}

export function canDecidePayment(user: { id: string; roles: readonly UserRole[] }, creatorId: string): boolean {
  return user.roles.includes('approver') && user.id !== creatorId;
}

/** A user without a role can only read. */
export function canCancelPayments(user: { roles: readonly UserRole[] }): boolean {
  return user.roles.length > 0;
}

/** `booked` and `held` are minor units. */
export function calculateAvailableBalance(account: { booked: number; held: number; currency: string }): Money {
  return createMoney(account.booked - account.held, account.currency);
}

export function hasSufficientFunds(available: Money, debit: Money): boolean {
  return subtractMoney(available, debit).minorUnits >= 0;
}
