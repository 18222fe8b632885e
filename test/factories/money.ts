import { createMoney } from '@bank/domain';

export function createEuros(minorUnits) {
  return createMoney(minorUnits, 'EUR');
}
