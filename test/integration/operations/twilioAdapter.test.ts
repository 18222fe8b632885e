import { createTwilioSmsSender } from '@bank/server/adapters/twilioSmsSender';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createJsonResponse, withholdResponse } from '../../support/mockHttpServer';
import { startMockTwilio } from '../../support/mockTwilio';

const PHONE = '+4915112345678';
const TEXT = 'Freigabe nötig: 6.000 € an Müller & Söhne + Co';
let twilio;

beforeEach(async () => {
  twilio = await startMockTwilio();
});
afterEach(() => twilio.close());

function sendMessage(overrides = {}) {
  return createTwilioSmsSender({ ...twilio, from: 'Bank', timeoutMs: 20_000, ...overrides }).send(PHONE, TEXT);
}

test.each([
  ['From', '+15005550006'],
  ['MessagingServiceSid', `MG${'a'.repeat(32)}`],
])('posts a form with the sender in %s', async (parameterName, from) => {
  await sendMessage({ from });
  const [{ headers, body }] = twilio.requests;
  expect(headers['content-type']).toContain('application/x-www-form-urlencoded');
  expect(Object.fromEntries(new URLSearchParams(body))).toEqual({ To: PHONE, [parameterName]: from, Body: TEXT });
});

test.each([
  [
    createJsonResponse(400, { code: 21211, message: `Invalid 'To' Phone Number: ${PHONE}` }),
    'HTTP 400, error code 21211',
  ],
  [createJsonResponse(429, { code: 20429, message: 'Too Many Requests' }), 'HTTP 429, error code 20429'],
  [{ status: 503, body: 'Service Unavailable' }, 'HTTP 503, error code none'],
  [createJsonResponse(201, { sid: 'SM1', status: 'failed' }), 'HTTP 201, error code none'],
])('rejects response %# without quoting the phone number', async (response, expectedDetail) => {
  twilio.queuedResponses.push(response);
  await expect(sendMessage()).rejects.toEqual(new Error(`Twilio did not accept the message: ${expectedDetail}`));
  expect(twilio.requests).toHaveLength(1);
});

test('rejects wrong credentials', async () => {
  await expect(sendMessage({ authToken: 'wrong' })).rejects.toThrow('HTTP 401, error code 20003');
});

test('rejects after the timeout', async () => {
  twilio.queuedResponses.push(withholdResponse);
  await expect(sendMessage({ timeoutMs: 100 })).rejects.toThrow(/timeout/);
});
