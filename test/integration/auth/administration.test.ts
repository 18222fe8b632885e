import { randomUUID } from 'node:crypto';
import { createMoney } from '@bank/domain';
import { listAuditEvents } from '@bank/server/features/audit/auditEvents';
import { createApiKey, listApiKeys, revokeApiKey } from '@bank/server/features/auth/apiKeys';
import { listDevices, revokeDevice } from '@bank/server/features/auth/devices';
import { deactivateUser, getUserByUsername, listUsers, updateUser } from '@bank/server/features/auth/users';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { signInOnPhone } from '../../factories/phone';
import { createTestBusiness, createTestUser } from '../../factories/users';
import { createBearerClient } from '../../support/apiClient';
import { startTestServer } from '../../support/testServer';
import { getOutcome } from '../../support/outcomes';
import { buildLinkInput, listSecurityEventTypes, loadOperatorScope, submitPassword } from './support';

let server, database, business, scope, user;
beforeAll(async () => {
  server = await startTestServer();
  database = server.database;
});
afterAll(() => server.close());
beforeEach(async () => {
  business = await createTestBusiness(server);
  user = await createTestUser(server, business);
  scope = await loadOperatorScope(server, user);
});

test('a phone number is stored in E.164 form however it is typed', async () => {
  for (const phone of [
    '+49 171 3920012',
    '0171/392 00-12',
    '0049 171 3920012',
    '+49 (0)171 3920012',
    '\u202a+49 171 3920012\u202c',
  ])
    expect((await updateUser(database, scope, user.id, { phone })).phone).toBe('+491713920012');
});

test('invalid user fields are refused with the field and the value', async () => {
  const cases = [
    [{ phone: '12' }, /^phone: .*"12"/],
    [{ phone: '+49 171 3920012 ext. 5' }, /^phone: /],
    [{ roles: ['admin'] }, /^roles\.0: .*"admin"/],
    [{ approvalLimit: createMoney(100, 'USD') }, /^approvalLimit\.currency: .*"USD"/],
    [{ approvalLimit: createMoney(-1, 'EUR') }, /^approvalLimit\.minorUnits: .*-1/],
    [{ username: 'anna keller' }, /^username: .*"anna keller"/],
    [{ username: user.username.toUpperCase() }, `username ${user.username} already exists`],
    [{ displayName: '  ' }, /^displayName: /],
    [{ password: 'hunter2' }, /^password: (?!.*hunter2)/],
  ];
  for (const [fields, expectedMessage] of cases)
    await expect(createTestUser(server, business, fields)).rejects.toThrow(expectedMessage);
  await expect(updateUser(database, scope, user.id, { roles: undefined })).rejects.toThrow(/at least one of/);
  expect(await listUsers(database, business.id)).toEqual([
    await getUserByUsername(database, user.username.toUpperCase()),
  ]);
});

test('invalid business fields are refused with the field and the value', async () => {
  await expect(createTestBusiness(server, { timeZone: 'Berlin', country: 'XX' })).rejects.toThrow(
    /^timeZone: .*"Berlin"; country: .*"XX"/,
  );
  await expect(createTestBusiness(server, { timeZone: '+01:00' })).rejects.toThrow(/^timeZone: /);
  expect((await createTestBusiness(server, { country: ' fr ' })).country).toBe('FR');
});

test('new roles and a new limit apply to an open session at once', async () => {
  const { api } = await signInOnPhone(server, user);
  const changes = { roles: ['approver'], approvalLimit: createMoney(100, 'EUR') };
  await updateUser(database, scope, user.id, changes);
  expect((await api.auth.getProfile()).user).toMatchObject(changes);
  expect(await getOutcome(api.payees.deletePayee({ payeeId: randomUUID() }))).toBe('ROLE_REQUIRED');
  expect((await listSecurityEventTypes(server, user)).at(-1)).toBe('user.updated');
});

test('a new phone number voids a code that was sent to the old one', async () => {
  const input = buildLinkInput(server, user, await submitPassword(server, user));
  await updateUser(database, scope, user.id, { phone: '+491713920099' });
  expect(await getOutcome(server.publicClient.auth.linkDevice(input))).toBe('SMS_CODE_EXPIRED');
  expect(await getOutcome(server.publicClient.auth.resendSmsCode(input))).toBe('SMS_CODE_EXPIRED');
});

test('a deactivated user loses every way to sign in', async () => {
  const phone = await signInOnPhone(server, user);
  const pendingLink = buildLinkInput(server, user, await submitPassword(server, user));
  await deactivateUser(database, scope, user.id);
  expect(await getOutcome(phone.api.auth.getProfile())).toBe('SESSION_REVOKED');
  expect(await getOutcome(phone.signInAgain())).toBe('DEVICE_NOT_LINKED');
  expect(await getOutcome(submitPassword(server, user))).toBe('INVALID_CREDENTIALS');
  expect(await getOutcome(server.publicClient.auth.linkDevice(pendingLink))).toBe('SMS_CODE_EXPIRED');
  expect((await listSecurityEventTypes(server, user)).slice(-2)).toEqual(['user.deactivated', 'device.revoked']);
});

test('the operator sees when a device was last used, and revokes it', async () => {
  const phone = await signInOnPhone(server, user);
  server.clock.advanceSeconds(100);
  await phone.api.auth.recordActivity({});
  const [device] = await listDevices(database, business.id, user.id);
  expect(device.lastSeen - device.linkedAt).toBeGreaterThanOrEqual(100_000);

  await expect(revokeDevice(database, scope, user.id, 'phone-1')).rejects.toThrow(/^deviceId: .*"phone-1"/);
  await revokeDevice(database, scope, user.id, device.id);
  expect(await getOutcome(phone.api.auth.getProfile())).toBe('SESSION_REVOKED');
  expect(await listDevices(database, business.id, user.id)).toEqual([]);
});

test('an API key works until it is revoked', async () => {
  const { id, apiKey } = await createApiKey(
    database,
    { kind: 'supplier', businessId: business.id },
    'Billing',
    scope.now,
  );
  const { supplier } = createBearerClient(server.url, apiKey);
  expect(await getOutcome(supplier.listQueries({}))).toBe('OK');
  await revokeApiKey(database, id, scope.now);
  expect(await getOutcome(supplier.listQueries({}))).toBe('UNAUTHORIZED');
  expect(await listApiKeys(database)).toEqual([
    {
      id,
      kind: 'supplier',
      name: 'Billing',
      businessId: business.id,
      businessName: business.name,
      createdAt: scope.now,
      revokedAt: scope.now,
    },
  ]);
  expect((await listAuditEvents(database, business.id, id)).map(({ type }) => type)).toEqual([
    'api_key.created',
    'api_key.revoked',
  ]);
});
