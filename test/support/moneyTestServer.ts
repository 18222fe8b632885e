import { SECONDS_PER_DAY } from '@bank/server/features/auth/time';
import { verifyLedger } from '@bank/server/features/ledger/verifyLedger';
import { verifyPayments } from '@bank/server/features/payments/verifyPayments';
import { afterAll, afterEach, expect } from 'vitest';
import { START_TIME, startTestServer } from './testServer';

/** Runs the checks of the verify-ledger command. */
export async function listIntegrityProblems(database) {
  return [...(await verifyLedger(database)), ...(await verifyPayments(database))];
}

/** Starts a server for one test file. After every test the books must be consistent, and the clock is reset. */
export async function startMoneyTestServer() {
  const server = await startTestServer();
  afterAll(() => server.close());
  afterEach(async () => {
    expect(await listIntegrityProblems(server.database)).toEqual([]);
    server.clock.setTime(START_TIME);
  });
  return {
    ...server,
    async advanceDays(dayCount, ...phones) {
      server.clock.advanceSeconds(dayCount * SECONDS_PER_DAY);
      for (const phone of phones) await phone.signInAgain();
    },
    listSubmissions: (paymentId) => server.paymentProcessor.submittedPayments.filter(({ id }) => id === paymentId),
  };
}
