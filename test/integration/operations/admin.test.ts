import { mkdir, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCii, buildUbl } from '../../factories/documents';
import { signInOnPhone } from '../../factories/phone';
import { createTestBusiness, createTestUser } from '../../factories/users';
import { createBearerClient } from '../../support/apiClient';
import { createAdminCli, createProductionBuild, parseJsonLines, runProcess } from '../../support/productionServer';
import { startTestServer } from '../../support/testServer';

const ROOT_DIRECTORY = join(import.meta.dirname, '../../..');
let server, build, admin, invoiceDirectory;

beforeAll(async () => {
  [server, build] = await Promise.all([startTestServer(), createProductionBuild()]);
  admin = createAdminCli(build, server.databaseUrl);
  invoiceDirectory = join(build.directory, 'new invoices');
  await mkdir(join(invoiceDirectory, 'may'), { recursive: true });
  const files = {
    'a.xml': buildUbl({ number: 'A-1' }),
    'b.xml': buildUbl({ issueDate: '2027-02-30' }),
    'large.pdf': '',
    'may/C.XML': buildCii({ number: 'C-1' }),
    '._a.xml': 'metadata',
    'notes.txt': 'notes',
  };
  for (const [fileName, content] of Object.entries(files)) await writeFile(join(invoiceDirectory, fileName), content);
  await truncate(join(invoiceDirectory, 'large.pdf'), 21 * 2 ** 20);
});

afterAll(() => Promise.all([server.close(), build.removeBuild()]));

test('an invoice dry run needs no build or database, and reads paths relative to the caller', async () => {
  const npmArguments = ['--prefix', ROOT_DIRECTORY, 'run', '--silent', 'admin', '--'];
  const commandArguments = ['import-invoices', '--dry-run', '--json', 'new invoices', './missing.xml'];
  const { exitCode, stdout } = await runProcess('npm', [...npmArguments, ...commandArguments], {}, build.directory);
  expect(parseJsonLines(stdout)).toEqual([
    expect.objectContaining({
      filePath: 'new invoices/a.xml',
      documentType: 'invoice',
      number: 'A-1',
      payable: '119.00',
    }),
    { filePath: 'new invoices/b.xml', error: expect.stringContaining('2027-02-30') },
    { filePath: 'new invoices/large.pdf', error: expect.stringContaining('20 MB') },
    expect.objectContaining({ filePath: 'new invoices/may/C.XML', number: 'C-1' }),
    { filePath: './missing.xml', error: expect.stringContaining('no such file') },
  ]);
  expect(exitCode).toBe(1);
});

test('import-invoices stores the valid files, reports progress and can be repeated', async () => {
  const { id: business } = await createTestBusiness(server);
  const { exitCode, stdout } = await admin.runCommand('import-invoices', invoiceDirectory, { business });
  expect(exitCode).toBe(1);
  expect(stdout).toMatch(/\[4\/4\] created .*C\.XML\n2 rejected, 2 created\n$/);
  const filePath = join(invoiceDirectory, 'a.xml');
  expect(await admin.readRecords('import-invoices', filePath, { business })).toEqual([
    { filePath, status: 'unchanged' },
  ]);
});

test('import-rates prints the newest records in a dry run, and otherwise stores them', async () => {
  const filePath = join(build.directory, 'rates.csv');
  await writeFile(filePath, 'Date,USD,\n2024-05-14,1.0812,\n2024-05-13,1.0795,\n');
  expect(await createAdminCli(build, undefined).readRecords('import-rates', filePath, '--dry-run')).toEqual([
    { currency: 'USD', base: 'EUR', date: '2024-05-14', rate: 1.0812 },
  ]);
  expect(await admin.readRecords('import-rates', filePath)).toMatchObject([{ date: '2024-05-14', storedCount: 1 }]);
});

test('changes to a user apply to the open session', async () => {
  const business = await createTestBusiness(server);
  const user = await createTestUser(server, business, { roles: ['payer'] });
  const { api, deviceId } = await signInOnPhone(server, user);

  await admin.readRecords('update-user', user.username, { roles: 'approver', 'approval-limit': '2.500,50' });
  expect((await api.auth.getProfile()).user).toMatchObject({
    roles: ['approver'],
    approvalLimit: { minorUnits: 250_050 },
  });

  expect((await admin.runCommand('list-devices', user.username)).stdout).toContain(`\n${deviceId}  Test phone`);
  await admin.readRecords('revoke-device', user.username, deviceId);
  await expect(api.auth.getProfile()).rejects.toMatchObject({ status: 401 });

  const [{ setupCode }] = await admin.readRecords('issue-setup-code', user.username);
  const { auth } = server.publicClient;
  expect(await auth.startPasswordSetup({ username: user.username, setupCode })).toMatchObject({ isSmsSent: true });
  await admin.readRecords('deactivate-user', user.username);
  await expect(auth.signIn(user)).rejects.toMatchObject({ code: 'INVALID_CREDENTIALS' });
  expect(await admin.readRecords('list-users', { business: business.id })).toMatchObject([{ isActive: false }]);
  const [reactivation] = await admin.readRecords('reactivate-user', user.username);
  expect(await auth.startPasswordSetup({ ...user, ...reactivation })).toMatchObject({ isSmsSent: true });
});

test('an API key works until it is revoked', async () => {
  const { id: business } = await createTestBusiness(server);
  const [{ id, apiKey }] = await admin.readRecords('create-api-key', 'supplier', { business, name: 'Billing' });
  const { supplier } = createBearerClient(server.url, apiKey);
  expect(await supplier.listQueries({})).toMatchObject({ items: [] });
  await admin.readRecords('revoke-api-key', id);
  await expect(supplier.listQueries({})).rejects.toMatchObject({ status: 401 });
  expect(await admin.readRecords('list-api-keys')).toMatchObject([{ id, revokedAt: expect.any(String) }]);
});

test('a name that two businesses share selects neither', async () => {
  await Promise.all([1, 2].map(() => createTestBusiness(server, { name: 'Twin Ltd' })));
  expect(await admin.runCommand('list-accounts', { business: 'twin ltd' })).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'error: --business "twin ltd" matches 2 businesses; pass the id\n',
  });
});

test.each([
  [['update-user', 'jana', { roles: 'payer,admin' }], 2, 'Expected "payer"'],
  [['update-user', 'jana', { 'approval-limit': '5.000' }], 2, 'AMOUNT_TOO_MANY_DECIMALS'],
  [['create-api-key', 'supplier', { name: 'Billing' }], 2, 'needs --business'],
])('%j exits with %i', async (commandArguments, exitCode, message) => {
  expect(await admin.runCommand(...commandArguments)).toEqual({
    exitCode,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});

test('verify-ledger fails on a balance that its entries do not explain', async () => {
  const { id: business } = await createTestBusiness(server);
  const [account] = await admin.readRecords('create-account', {
    business,
    name: 'Main',
    iban: 'DE89370400440532013000',
    currency: 'EUR',
  });
  await server.pool.query('update accounts set booked = 1');
  expect(await admin.runCommand('verify-ledger')).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining(`account ${account.id}: booked is 1`),
  });
});
