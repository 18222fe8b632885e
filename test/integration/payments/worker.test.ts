import { expect, onTestFinished, test } from 'vitest';
import { createSignedInFirm } from '../../factories/firm';
import { buildTransferOrder, createPayee, submitOrder } from '../../factories/payments';
import { startTestServer } from '../../support/testServer';

const POLL_OPTIONS = { timeout: 30_000 };

test('the worker recovers from a connection lost while it completes a job', async () => {
  const server = await startTestServer({ hasWorker: true, config: { logLevel: 'silent' } });
  onTestFinished(() => server.close());
  await server.pool.query(`
    create sequence completion_count;
    create function disconnect_once() returns trigger language plpgsql as $$
    begin
      if nextval('completion_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
      return null;
    end $$;
    create trigger disconnect_once after delete on graphile_worker._private_jobs execute function disconnect_once()`);
  const firm = await createSignedInFirm(server);
  await expect
    .poll(async () => (await server.pool.query('select is_called from completion_count')).rows, POLL_OPTIONS)
    .toEqual([{ is_called: true }]);

  await submitOrder(firm.phone, buildTransferOrder(firm, await createPayee(firm.phone), 100));
  await expect.poll(() => firm.getBalances(), POLL_OPTIONS).toEqual({ available: 9_999_900, booked: 9_999_900 });
});
