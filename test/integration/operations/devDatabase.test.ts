import { describeDatabaseUrl } from '@bank/server/database/databaseUrl';
import { describeError } from '@bank/server/errors/describeError';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { prepareDatabase } from '../../../dev/prepareDatabase';
import { startMockHttpServer } from '../../support/mockHttpServer';
import { createEmptyDatabase } from '../../support/temporaryDatabase';

async function runStatement(databaseUrl, statement, values = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query(statement, values).finally(() => client.end())).rows;
}

test('the database is created and seeded once; an interrupted seed and --reset start again', async () => {
  const { url, dropDatabase } = await createEmptyDatabase();
  await dropDatabase();
  onTestFinished(dropDatabase);
  const insertRate = (currency) =>
    runStatement(url, "insert into exchange_rates values ($1, '2027-01-04', 1)", [currency]);
  async function seedRate(currency, shouldReset) {
    await prepareDatabase(url, { shouldReset, runSeed: () => insertRate(currency) });
    return runStatement(url, 'select currency from exchange_rates');
  }

  const runSeed = () => insertRate('CHF').then(() => Promise.reject(new Error('interrupted')));
  await expect(prepareDatabase(url, { shouldReset: false, runSeed })).rejects.toThrow('interrupted');
  expect(await seedRate('USD', false)).toEqual([{ currency: 'USD' }]);
  expect(await seedRate('GBP', false)).toEqual([{ currency: 'USD' }]);
  expect(await seedRate('JPY', true)).toEqual([{ currency: 'JPY' }]);
});

test('a database with other data is neither used nor erased', async () => {
  const { url, dropDatabase } = await createEmptyDatabase();
  onTestFinished(dropDatabase);
  await runStatement(url, "create table businesses as select 'Real customer' as name");
  await expect(prepareDatabase(url, { shouldReset: true })).rejects.toThrow(
    'holds data that npm run dev did not create',
  );
  expect(await runStatement(url, 'select name from businesses')).toEqual([{ name: 'Real customer' }]);
});

test('an unreachable server gives one line with the address and DATABASE_URL, without the password', async () => {
  const otherServer = await startMockHttpServer(() => ({ status: 400 }));
  onTestFinished(otherServer.close);
  const { host } = new URL(otherServer.url);
  const message = await prepareDatabase(`postgres://bank:secret@${host}/dev`, {}).catch(describeError);
  expect(message).toMatch(new RegExp(`^cannot use PostgreSQL at postgres://bank@${host}/dev .*DATABASE_URL.*$`));
  expect(describeDatabaseUrl('postgres://bank:p@ss@host:5432/dev?password=secret')).toBe(
    'postgres://bank@host:5432/dev',
  );
});
