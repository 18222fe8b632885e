import { verifyLedger } from '@bank/server/features/ledger/verifyLedger';
import { verifyPayments } from '@bank/server/features/payments/verifyPayments';
import { afterAll, afterEach, expect } from 'vitest';
import { START_TIME, startTestServer } from './testServer';

const SECONDS_PER_DAY = 86_400;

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

/** Counts settled calls by outcome: "fulfilled" or the error code. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? result.status : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
