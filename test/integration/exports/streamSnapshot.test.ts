import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { streamDiscounts } from '@bank/server/features/discounts/listDiscounts';
import { loadStatement } from '@bank/server/features/exports/statement';
import { streamSnapshot } from '@bank/server/features/exports/streamSnapshot';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { createSignedInFirm } from '../../factories/firm';
import { postEntry } from '../../factories/statements';
import { startTestServer } from '../../support/testServer';

const RANGE = { from: '2027-01-01', to: '2027-01-31' };
const TIMEOUTS = { queueMs: 50_000, stallMs: 50_000, totalMs: 50_000 };
// About 30 MB, which exceeds the socket buffers.
const ROW_COUNT = 15_000;

let server, firm;
beforeAll(async () => {
  server = await startTestServer({ config: { databasePoolSize: 6, logLevel: 'silent' } });
  firm = await createSignedInFirm(server);
  await server.pool.query(
    `insert into discounts (business_id, type, amount, currency, earned_at, description)
     select $1, 'volume', 100, 'EUR', '2027-01-02', repeat('x', 2000) from generate_series(1, $2)`,
    [firm.business.id, ROW_COUNT],
  );
});
afterEach(() => expect.poll(countBusyConnections, { timeout: 20_000 }).toBe(0));
afterAll(() => server.close());

function countBusyConnections() {
  return server.pool.totalCount - server.pool.idleCount;
}

/** Resolves to the paused response. */
async function requestExport() {
  const request = get(`${server.url}/api/exports/discounts?${new URLSearchParams(RANGE)}`, {
    headers: firm.phone.getHeaders(),
  });
  return (await once(request, 'response'))[0];
}

function openUnreadExport(slotKey, timeouts) {
  async function* generateChunks(transaction) {
    for await (const { description } of streamDiscounts(transaction, firm.business.id, RANGE)) yield description;
  }
  return streamSnapshot(server.dependencies, slotKey, generateChunks, { ...TIMEOUTS, ...timeouts });
}

test('a client that disconnects frees the slot for the next export, which is complete', async () => {
  const firstResponse = await requestExport();
  const secondResponse = requestExport();
  firstResponse.destroy();
  expect((await text(await secondResponse)).trimEnd().split('\r\n')).toHaveLength(ROW_COUNT + 1);
});

test('a lost database connection aborts the download instead of ending it', async () => {
  const response = await requestExport();
  const terminateExport = async () =>
    (
      await server.pool.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and xact_start is not null and query like 'select * from "discounts"%'`,
      )
    ).rowCount;
  await expect.poll(terminateExport, { timeout: 20_000 }).toBe(1);
  await expect(text(response)).rejects.toThrow('aborted');
});

test.each([
  [{ stallMs: 100 }, /stalled/],
  [{ totalMs: 100 }, /exceeded/],
])('a consumer that does not read is cut off by %j', async (timeouts, message) => {
  const [error] = await once(await openUnreadExport('a', timeouts), 'error');
  expect(error.message).toMatch(message);
});

test('exports take one connection per business and a third of the pool', async () => {
  const refusal = { code: 'TOO_MANY_REQUESTS' };
  const streams = [await openUnreadExport('a', {})];
  await expect(openUnreadExport('a', { queueMs: 1 })).rejects.toMatchObject(refusal);
  streams.push(await openUnreadExport('b', {}));
  await expect(openUnreadExport('c', { queueMs: 1 })).rejects.toMatchObject(refusal);
  expect(await firm.phone.api.accounts.listAccounts()).toHaveLength(1);
  for (const stream of streams) stream.destroy();
});

test('an entry booked between the balances and the entries is in neither', async () => {
  const account = firm.accounts.EUR;
  const stream = await streamSnapshot(server.dependencies, firm.business.id, async function* (transaction) {
    const statement = await loadStatement(transaction, firm.getScope(), account, RANGE);
    await postEntry(server, firm, account, { date: '2027-01-04', minorUnits: 1 });
    for await (const { balance } of statement.entries) yield `${balance.minorUnits} `;
    yield String(statement.closing.minorUnits);
  });
  expect(await text(stream)).toBe('10000000 10000000');
});
