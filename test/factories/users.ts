import { randomBytes, randomInt } from 'node:crypto';
import { createMoney } from '@bank/domain';
import { createUser } from '@bank/server/features/auth/users';
import { createBusiness } from '@bank/server/features/businesses/createBusiness';
import { createScope } from '@bank/server/scope';

export function createTestBusiness(server, overrides = {}) {
  const fields = {
    name: 'Keller Bau GmbH',
    timeZone: 'Europe/Berlin',
    street: 'Hafenstrasse 12',
    postalCode: '20457',
    town: 'Hamburg',
    country: 'DE',
    ...overrides,
  };
  return createBusiness(server.database, fields, server.clock.getNow());
}

/** By default the user has both roles and a limit of 5,000.00 EUR. The username and the phone are random. */
export async function createTestUser(server, business, overrides = {}) {
  const fields = {
    username: `user-${randomBytes(6).toString('hex')}`,
    password: 'correct horse battery',
    displayName: 'Anna Keller',
    phone: `+49151${randomInt(10_000_000, 100_000_000)}`,
    roles: ['payer', 'approver'],
    approvalLimit: createMoney(500_000, 'EUR'),
    ...overrides,
  };
  const user = await createUser(server.database, createScope(business, server.clock.getNow()), fields);
  return { ...user, password: fields.password };
}

/** Creates the only user of a new business. */
export async function createSoleUser(server, overrides = {}) {
  return createTestUser(server, await createTestBusiness(server), overrides);
}
