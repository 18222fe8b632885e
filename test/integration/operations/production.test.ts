import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildPaymentSigningPayload } from '@bank/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCii, buildPdf, buildUbl } from '../../factories/documents';
import { createDeviceKey } from '../../factories/phone';
import { createBearerClient, createTestApiClient } from '../../support/apiClient';
import { startMockBank } from '../../support/mockBank';
import { startMockTwilio } from '../../support/mockTwilio';
import {
  createAdminCli,
  createProductionBuild,
  createProductionSettings,
  startProductionServer,
} from '../../support/productionServer';
import { createEmptyDatabase } from '../../support/temporaryDatabase';

// The tests are the consecutive steps of one installation.

const ACCOUNT_IBAN = 'DE89370400440532013000';
const SUPPLIER_IBAN = 'AT611904300234573201';
const PHONE = '+491713920012';
const PASSWORD = 'a long enough passphrase';
const POLL_OPTIONS = { timeout: 30_000 };
const business = 'Weber Bau GmbH';
const { publicKey, signPayload } = createDeviceKey();
const secrets = [PASSWORD, PHONE, ACCOUNT_IBAN, SUPPLIER_IBAN];
let build, database, bank, twilio, admin, settings, server, api, accessToken;

beforeAll(async () => {
  [database, bank, twilio] = await Promise.all([createEmptyDatabase(), startMockBank(), startMockTwilio()]);
  build = await createProductionBuild({ hasDesktop: true });
  admin = createAdminCli(build, database.url);
  settings = {
    ...createProductionSettings({ databaseUrl: database.url, bank, twilio }),
    METRICS_PORT: '0',
    LOG_LEVEL: 'debug',
  };
  secrets.push(bank.apiKey, bank.callbackSecret, twilio.authToken);
});

afterAll(async () => {
  await server?.stopServer('SIGKILL');
  await Promise.all([bank.close(), twilio.close(), database.dropDatabase(), build?.removeBuild()]);
});

async function importAndSubmit(number) {
  const { serverTime } = await api.auth.getProfile();
  const today = serverTime.slice(0, 10);
  const filePath = join(build.directory, `${number}.xml`);
  const totals = { net: '840.34', vat: '159.66', gross: '1000.00', payable: '1000.00' };
  await writeFile(
    filePath,
    buildUbl({ number, issueDate: today, ...totals, termsText: '#SKONTO#TAGE=14#PROZENT=2.00#\n' }),
  );
  expect(await admin.readRecords('import-invoices', filePath, { business })).toEqual([{ filePath, status: 'created' }]);

  const [account] = await api.accounts.listAccounts();
  const [{ id: invoiceId }] = (await api.invoices.listInvoices({ search: number })).items;
  const instruction = { kind: 'invoices', sourceAccountId: account.id, executionDate: today, items: [{ invoiceId }] };
  const order = { orderId: randomUUID(), instruction };
  const signedPayload = buildPaymentSigningPayload('submit', (await api.payments.reviewOrder(order)).quote.payments);
  await api.payments.submitOrder({
    ...order,
    attemptId: randomUUID(),
    signedPayload,
    signature: signPayload(signedPayload),
  });
  await expect.poll(() => bank.findPayment(order.orderId), POLL_OPTIONS).toBeDefined();
  return { paymentId: order.orderId, invoiceId };
}

test('the server refuses to start without its settings, and before the migrations', async () => {
  await expect(startProductionServer(build, {})).rejects.toThrow(
    /exited with 1.*DATABASE_URL is missing.*TWILIO_FROM is missing/s,
  );
  await expect(startProductionServer(build, settings)).rejects.toThrow(/exited with 1.*npm run admin -- migrate/);
});

test('after the migrations it serves desktop banking', async () => {
  await admin.readRecords('migrate');
  server = await startProductionServer(build, settings);
  const page = await (await fetch(`${server.url}/invoices`)).text();
  const script = await fetch(server.url + /src="(\/assets\/.+?\.js)"/.exec(page)[1], {
    headers: { 'accept-encoding': 'br' },
  });
  expect([script.status, script.headers.get('content-encoding')]).toEqual([200, 'br']);
  await script.arrayBuffer();
});

test('the operator onboards a business, and its user sets a password with the setup code and the SMS code', async () => {
  const address = { street: 'Hauptstraße 5', 'postal-code': '50667', town: 'Köln', country: 'de', 'time-zone': 'UTC' };
  await admin.readRecords('create-business', { name: business, ...address });
  const [[{ setupCode }]] = await Promise.all([
    admin.readRecords('create-user', 'Jana', {
      business,
      'display-name': 'Jana Weber',
      phone: '0171 / 392 00 12',
      roles: 'Payer, approver',
      'approval-limit': '5,000',
    }),
    admin.readRecords('create-account', {
      business,
      name: 'Main',
      iban: 'de89 3704 0044 0532 0130 00',
      currency: 'eur',
      'opening-balance': '10.000,00 €',
    }),
    admin.readRecords('create-supplier-account', { business, name: 'Müller & Söhne', iban: SUPPLIER_IBAN }),
  ]);

  const { auth } = createTestApiClient(server.url);
  const { challengeId } = await auth.startPasswordSetup({ username: 'jana', setupCode });
  const smsCode = twilio.inbox.findLatestCode(PHONE);
  const { tokens, profile } = await auth.completePasswordSetup({
    challengeId,
    smsCode,
    publicKey,
    deviceName: 'Pixel',
    newPassword: PASSWORD,
  });
  expect(profile.user).toMatchObject({ roles: ['payer', 'approver'], approvalLimit: { minorUnits: 500_000 } });
  ({ accessToken } = tokens);
  api = createBearerClient(server.url, accessToken);
  secrets.push(setupCode, `${smsCode} is`, tokens.accessToken, tokens.refreshToken);
});

test('an imported e-invoice is paid through the bank, with its discount', async () => {
  const { paymentId, invoiceId } = await importAndSubmit('R-1');
  expect(bank.findPayment(paymentId).xml).toContain('<InstdAmt Ccy="EUR">980.00</InstdAmt>');
  expect(await bank.sendCallback(server.url, paymentId)).toBe(200);
  expect(await api.invoices.getInvoice({ invoiceId })).toMatchObject({ status: 'paid' });

  expect(await bank.sendCallback(server.url, paymentId, { status: 'RJCT', reasonCode: 'AC04' })).toBe(200);
  expect(await admin.readRecords('list-contradicting-callbacks')).toMatchObject([
    { paymentId, paymentStatus: 'executed', reportedStatus: 'failed' },
  ]);
  expect(await api.accounts.listAccounts()).toMatchObject([
    { booked: { minorUnits: 902_000 }, available: { minorUnits: 902_000 } },
  ]);
});

test('the operator resolves a stuck payment, once', async () => {
  const { paymentId, invoiceId } = await importAndSubmit('R-2');
  expect(await admin.readRecords('list-stuck-payments', { 'older-than': 0 })).toMatchObject([
    { paymentId, amount: '980.00' },
  ]);

  const audit = { operator: 'Sam', reason: 'Confirmed in case 4711' };
  await admin.readRecords('resolve-payment', paymentId.replaceAll('-', ''), 'failed', {
    ...audit,
    'reason-code': 'AC04',
  });
  expect(await admin.runCommand('resolve-payment', paymentId, 'executed', audit)).toMatchObject({ exitCode: 1 });
  expect(await api.payments.getPayment({ paymentId })).toMatchObject({
    status: 'failed',
    failure: { code: 'closed_account' },
  });
  expect(await api.invoices.getInvoice({ invoiceId })).toMatchObject({ status: 'open', reservedByPaymentId: null });
});

test('the bundle finds its PDF parser and its fonts', async () => {
  const [{ apiKey }] = await admin.readRecords('create-api-key', 'supplier', { business, name: 'Billing' });
  secrets.push(apiKey);
  const files = new File([await buildPdf({ 'factur-x.xml': buildCii({ number: 'F-1' }) })], 'F-1.pdf');
  const { results } = await createBearerClient(server.url, apiKey).supplier.importDocuments({ files });
  expect(results).toEqual([{ index: 0, status: 'created' }]);

  const [{ id }] = (await api.invoices.listInvoices({ search: 'R-1' })).items;
  const response = await fetch(`${server.url}/api/invoices/${id}/pdf`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  expect(await response.text()).toMatch(/^%PDF-.*%%EOF/s);
});

test('metrics are served on their own port only', async () => {
  const metrics = await (await fetch(`${server.metricsUrl}/metrics`)).text();
  expect(metrics).toContain('_count{method="POST",route="/api/orders/:orderId/submit",status="200"} 2\n');
  expect(metrics).toMatch(/^jobs_failing 0$.*^payments_stuck 0$.*^payments_contradicted 1$/ms);
  expect(await (await fetch(`${server.url}/metrics`)).json()).toMatchObject({ status: 404 });
});

test('SIGTERM lets a running dispatch record its result, and the log holds no secret', async () => {
  let sendResponse;
  bank.queuedResponses.push((response, processRequest) => {
    const { body } = processRequest();
    sendResponse = () => response.end(body.replace('ACTC', 'ACSC'));
  });
  await importAndSubmit('R-3');
  const stopped = server.stopServer();
  await expect.poll(() => server.logLines.join(), POLL_OPTIONS).toContain('server stopping');
  sendResponse();

  expect(await stopped).toEqual({ exitCode: 0, stderr: '' });
  expect(await admin.readRecords('list-accounts', { business })).toMatchObject([{ booked: '8040.00' }]);
  expect(server.logLines.map((line) => JSON.parse(line)).at(-1).msg).toBe('server stopped');
  for (const secret of secrets) expect(server.logLines.join()).not.toContain(secret);
});

test('the ledger is consistent', async () => {
  expect(await admin.readRecords('verify-ledger')).toEqual([{ ledger: 'consistent' }]);
});
