import { createMoney } from '@bank/domain';
import { createApiKey } from '@bank/server/features/auth/apiKeys';
import { createUser } from '@bank/server/features/auth/users';
import { createBusiness } from '@bank/server/features/businesses/createBusiness';
import { saveSupplierAccount } from '@bank/server/features/invoices/supplierAccounts';
import { createAccount } from '@bank/server/features/ledger/accounts';
import { createScope } from '@bank/server/scope';
import { createBearerClient, type ApiClient } from '../apiClient';
import { DEMO_PASSWORD, type DemoBusiness } from './demoBusinesses';
import type { SeedServer } from './seedServer';

/** Does what the operator does for a new customer. Returns the API of its supplier. */
export async function onboardBusiness(server: SeedServer, demoBusiness: DemoBusiness): Promise<ApiClient['supplier']> {
  const { database } = server;
  const now = server.getNow();
  const scope = createScope(await createBusiness(database, demoBusiness.details, now), now);
  for (const { openingMajorUnits, ...account } of demoBusiness.accounts) {
    const openingBalance = createMoney(openingMajorUnits * 100, account.currency);
    await createAccount(database, scope, { ...account, openingBalance });
  }
  for (const supplierAccount of demoBusiness.supplierAccounts)
    await saveSupplierAccount(database, scope, { ...supplierAccount, paymentTermDays: 30 });
  for (const { approvalLimitEuros, ...user } of demoBusiness.users) {
    const approvalLimit = createMoney(approvalLimitEuros * 100, 'EUR');
    await createUser(database, scope, { ...user, approvalLimit, password: DEMO_PASSWORD });
  }
  const { apiKey } = await createApiKey(database, { kind: 'supplier', businessId: scope.businessId }, 'seed', now);
  return createBearerClient(server.url, apiKey).supplier;
}
