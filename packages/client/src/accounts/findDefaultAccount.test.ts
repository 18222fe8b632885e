import { expect, test } from 'vitest';
import { findDefaultAccount } from './findDefaultAccount';

const accounts = [
  { id: 'current', currency: 'EUR' },
  { id: 'reserve', currency: 'EUR' },
  { id: 'dollar', currency: 'USD' },
];

test.each([
  [null, undefined, 'current'],
  ['reserve', undefined, 'reserve'],
  ['reserve', 'EUR', 'reserve'],
  ['reserve', 'USD', 'dollar'],
  ['reserve', 'JPY', 'reserve'],
])('with defaultAccountId %s and currency %s the account is %s', (defaultAccountId, currency, expectedId) => {
  expect(findDefaultAccount(accounts, defaultAccountId, currency).id).toBe(expectedId);
});
