import { createHttpPayeeVerifier } from '@bank/server/adapters/httpPayeeVerifier';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createJsonResponse, startMockHttpServer, withholdResponse } from '../../support/mockHttpServer';

const IBAN = 'DE89370400440532013000';
const NOW = '2027-01-04T09:00:00.123Z';
let gateway;

beforeEach(async () => {
  gateway = await startMockHttpServer(() => createJsonResponse(200, { partyNameMatch: 'MTCH' }));
});
afterEach(() => gateway.close());

function verifyPayee(timeoutMs = 20_000) {
  const config = { url: `${gateway.url}/vop/v1/payee-verifications`, apiKey: 'key', bic: 'COBADEFFXXX', timeoutMs };
  return createHttpPayeeVerifier(config, { getNow: () => new Date(NOW) }).verifyPayee({
    name: 'Jörg Weiß',
    iban: IBAN,
  });
}

test('sends the name as the payment will carry it', async () => {
  expect(await verifyPayee()).toEqual({ result: 'match', accountHolderName: null });
  const [request] = gateway.requests;
  expect(request).toMatchObject({
    path: '/vop/v1/payee-verifications',
    headers: {
      authorization: 'Bearer key',
      'x-request-id': expect.stringMatching(/^[\da-f-]{36}$/),
      'x-request-timestamp': NOW,
    },
  });
  expect(JSON.parse(request.body)).toEqual({
    party: { name: 'Joerg Weiss' },
    partyAccount: { iban: IBAN },
    requestingAgent: { financialInstitutionId: { bicfi: 'COBADEFFXXX' } },
  });
});

test.each([
  ['CMTC', { result: 'close_match', accountHolderName: 'Jörg Weiß GmbH' }],
  ['NMTC', { result: 'no_match', accountHolderName: null }],
  ['NOAP', { result: 'not_possible', accountHolderName: null }],
])('%s is %j', async (partyNameMatch, expected) => {
  gateway.queuedResponses.push(createJsonResponse(200, { partyNameMatch, matchedName: 'Jörg Weiß GmbH' }));
  expect(await verifyPayee()).toEqual(expected);
});

test.each([
  [429, { partyNameMatch: 'MTCH' }],
  [500, { partyNameMatch: 'MTCH' }],
  [200, { partyIdMatch: 'MTCH' }],
  [200, { partyNameMatch: 'CMTC' }],
])('HTTP %i with %j is never a match', async (status, body) => {
  gateway.queuedResponses.push(createJsonResponse(status, body));
  await expect(verifyPayee()).rejects.toThrow('payee verification');
});

test('rejects after the timeout', async () => {
  gateway.queuedResponses.push(withholdResponse);
  await expect(verifyPayee(100)).rejects.toThrow(/timeout/);
});
