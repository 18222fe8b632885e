import { loadEcbRates } from '@bank/server/features/exchangeRates/loadEcbRates';
import { exchangeRateTasks } from '@bank/server/features/exchangeRates/tasks';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInOnPhone } from '../factories/phone';
import { createSoleUser } from '../factories/users';
import { startMockHttpServer, withholdResponse } from '../support/mockHttpServer';
import { startTestServer } from '../support/testServer';

let ecb, server, phone;
beforeAll(async () => {
  ecb = await startMockHttpServer(() => ({ status: 503 }));
  server = await startTestServer({ config: { ratesUrl: ecb.url }, startTime: '2027-01-06T16:00:00Z' });
  phone = await signInOnPhone(server, await createSoleUser(server));
});
afterAll(() => Promise.all([server.close(), ecb.close()]));

function runDailyImport(body, status = 200) {
  ecb.queuedResponses.push({ status, body });
  return exchangeRateTasks[0].runTask(server.dependencies, {});
}

async function getRate(currency) {
  return (await phone.api.pricing.getPricing()).rates.find((rate) => rate.currency === currency);
}

test('the daily task replaces older rates only, and keeps currencies that a file omits', async () => {
  await runDailyImport('Date,USD\n2027-01-05,1.07');
  await runDailyImport('Date,USD,CHF\n2027-01-04,1.01,0.95');
  await runDailyImport('Date,GBP\n2026-06-01,0.5');
  expect(await getRate('USD')).toEqual({ currency: 'USD', date: '2027-01-05', rate: '1.07' });
  expect(await getRate('CHF')).toMatchObject({ date: '2027-01-04', rate: '0.95' });
  expect(await getRate('GBP')).toMatchObject({ date: '2026-12-31', rate: '0.833' });
});

test.each([
  ['an HTTP error', 'Date,PLN\n2027-01-06,9', 500, /HTTP status 500/],
  ['one invalid rate', 'Date,PLN,SEK\n2027-01-06,9,x', 200, /SEK at line 2/],
  ['a future date', 'Date,PLN\n2027-01-07,9', 200, /2027-01-07 is after today/],
  ['an oversized response', Buffer.alloc(21 * 2 ** 20), 200, /exceeds \d+ bytes/],
])('%s stores nothing', async (_name, body, status, message) => {
  await expect(runDailyImport(body, status)).rejects.toThrow(message);
  expect(await getRate('PLN')).toMatchObject({ date: '2026-12-31' });
});

test('a download that is never answered times out', async () => {
  ecb.queuedResponses.push(withholdResponse);
  await expect(loadEcbRates(ecb.url, 50)).rejects.toMatchObject({ name: 'TimeoutError' });
});
