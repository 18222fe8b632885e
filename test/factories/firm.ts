import { randomInt } from 'node:crypto';
import { createMoney } from '@bank/domain';
import { createApiKey } from '@bank/server/features/auth/apiKeys';
import { saveSupplierAccount } from '@bank/server/features/invoices/supplierAccounts';
import { createAccount, getAccount } from '@bank/server/features/ledger/accounts';
import { createScope } from '@bank/server/scope';
import { calculateCheckDigits } from '../../packages/domain/src/checkDigits';
import { createBearerClient } from '../support/apiClient';
import { signInOnPhone } from './phone';
import { createTestBusiness, createTestUser } from './users';

export { createEuros } from './money';

export const SUPPLIER = {
  name: 'Nordbau Baustoffe GmbH',
  iban: 'DE02120300000000202051',
  accountNumber: null,
  bic: 'BYLADEM1001',
  clearingCode: null,
  town: 'Hamburg',
  country: 'DE',
};

export function createRandomIban() {
  const bban = `${randomInt(1e7, 1e8)}${String(randomInt(1e10)).padStart(10, '0')}`;
  return `DE${calculateCheckDigits('DE', bban)}${bban}`;
}

/**
 * Creates a business with one account per entry of `balances` (minor units), a supplier with an API key, and
 * three users: `owner` (both roles, limit 5,000.00 EUR), `payer` and `approver`.
 */
export async function createFirm(server, { balances = { EUR: 10_000_000 }, business: businessOverrides = {} } = {}) {
  const { database, clock } = server;
  const business = await createTestBusiness(server, businessOverrides);
  function getScope() {
    return createScope(business, clock.getNow());
  }
  const accounts = {};
  for (const [currency, minorUnits] of Object.entries(balances)) {
    const openingBalance = createMoney(minorUnits, currency);
    accounts[currency] = await createAccount(database, getScope(), {
      name: `${currency} account`,
      iban: createRandomIban(),
      currency,
      openingBalance,
    });
  }
  await saveSupplierAccount(database, getScope(), { currency: null, details: { ...SUPPLIER, currency: 'EUR' } });
  const { apiKey } = await createApiKey(
    database,
    { kind: 'supplier', businessId: business.id },
    'Billing system',
    clock.getNow(),
  );
  const [owner, payer, approver] = await Promise.all([
    createTestUser(server, business),
    createTestUser(server, business, { displayName: 'Ben Vogel', roles: ['payer'] }),
    createTestUser(server, business, { displayName: 'Clara Roth', roles: ['approver'] }),
  ]);

  /** Returns the current balances in minor units. */
  async function getBalances(currency = 'EUR') {
    const { available, booked } = await getAccount(database, business.id, accounts[currency].id);
    return { available: available.minorUnits, booked: booked.minorUnits };
  }
  return {
    business,
    accounts,
    owner,
    payer,
    approver,
    apiKey,
    supplierApi: createBearerClient(server.url, apiKey).supplier,
    getScope,
    getBalances,
  };
}

/** Creates a firm and signs its owner in on `phone`. */
export async function createSignedInFirm(server, options?) {
  const firm = await createFirm(server, options);
  return { ...firm, phone: await signInOnPhone(server, firm.owner) };
}

export async function createBankApi(server) {
  const { apiKey } = await createApiKey(server.database, { kind: 'bank' }, 'Core banking', server.clock.getNow());
  return createBearerClient(server.url, apiKey).bank;
}
