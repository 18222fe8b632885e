import { readFile } from 'node:fs/promises';
import { migrateDatabase } from '@bank/server/database/migrate';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { approveOrder } from '../../factories/payments';
import { signInOnPhone } from '../../factories/phone';
import { listIntegrityProblems } from '../../support/moneyTestServer';
import { createEmptyDatabase } from '../../support/temporaryDatabase';
import { startTestServer } from '../../support/testServer';

async function restoreSnapshot(databaseUrl, fileName) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(new URL(fileName, import.meta.url), 'utf8')).finally(() => client.end());
}

test('data stored under schema 005_auth migrates, reads whole, and its pending payment completes', async () => {
  const { url: databaseUrl, dropDatabase } = await createEmptyDatabase();
  onTestFinished(dropDatabase);
  await restoreSnapshot(databaseUrl, '005_auth.sql');
  await migrateDatabase(databaseUrl);
  const server = await startTestServer({ peer: { databaseUrl } });
  onTestFinished(() => server.close());
  const user = await server.database
    .selectFrom('users')
    .select(['username', 'phone'])
    .where('username', '=', 'snapshot')
    .executeTakeFirstOrThrow();
  const phone = await signInOnPhone(server, { ...user, password: 'snapshot password' });

  const { items: payments } = await phone.api.payments.listPayments({});
  expect(payments.map(({ status, amount }) => `${status} ${amount.minorUnits}`)).toEqual([
    'draft 100',
    'submitted 25000',
    'pending_approval 588000',
    'executed 98000',
  ]);
  await approveOrder(phone, payments[2].id);
  await server.runJobs();
  await server.paymentProcessor.completePayment(payments[2].id);

  expect(await phone.api.accounts.listAccounts()).toMatchObject([{ booked: { minorUnits: 9_314_000 } }]);
  expect((await phone.api.invoiceQueries.listUnpaidInvoiceDetails({})).items).toMatchObject([
    {
      invoice: { number: 'QUERIED', outstanding: { minorUnits: 90_000 }, lines: [{ sku: 'CEM-25' }] },
      queries: [{ message: 'We agreed on 9.50.' }],
    },
  ]);
  expect(await listIntegrityProblems(server.database)).toEqual([]);
});
