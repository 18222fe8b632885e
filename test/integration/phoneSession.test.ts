import { getErrorCode, isServerRefusal } from '@bank/client/api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { signInOnPhone } from '../factories/phone';
import { createSoleUser } from '../factories/users';
import { advanceDeviceClock, interceptRequests, restartPhoneClient, startSignedInClient } from '../support/phoneClient';
import { startTestServer } from '../support/testServer';

const POLL_OPTIONS = { timeout: 20_000 };
let server;

beforeAll(async () => {
  // 00:30 on 8 January in the business's time zone, Europe/Berlin.
  server = await startTestServer({ startTime: '2031-01-07T23:30:00Z' });
});
afterAll(() => server.close());

async function signInNewUser() {
  const user = await createSoleUser(server);
  const client = await startSignedInClient(server, user);
  return { user, client, auth: client.getApi().auth };
}

/** Moves only the server's clock past the lifetime of the access token, without an idle timeout. */
async function expireAccessToken(client) {
  for (const seconds of [250, 250, 110]) {
    await client.getApi().auth.recordActivity.call({});
    server.clock.advanceSeconds(seconds);
  }
}

describe('token refresh', () => {
  test('concurrent requests share one refresh', async () => {
    const { user, client, auth } = await signInNewUser();
    const refreshBodies = interceptRequests('/auth/refresh');
    await expireAccessToken(client);

    const profiles = await Promise.all(Array.from({ length: 10 }, () => auth.getProfile.call()));

    expect(profiles.map((profile) => profile.user.id)).toEqual(Array(10).fill(user.id));
    expect(refreshBodies).toHaveLength(1);
  });

  test('a refresh whose response was lost is retried with the same id after a restart', async () => {
    const { user, client, auth } = await signInNewUser();
    client.stop();
    await expireAccessToken(client);
    const lostBodies = interceptRequests('/auth/refresh', (sendRequest) =>
      sendRequest().then(() => Promise.reject(new TypeError('connection reset'))),
    );
    await expect(auth.getProfile.call()).rejects.toMatchObject({ code: 'NO_RESPONSE' });

    const retryBodies = interceptRequests('/auth/refresh');
    const restartedClient = await restartPhoneClient(server, client);

    expect((await restartedClient.getApi().auth.getProfile.call()).user.id).toBe(user.id);
    expect(retryBodies).toEqual([lostBodies[0]]);
  });
});

describe('session end', () => {
  test('a session that the server expired clears the tokens and keeps the device link', async () => {
    const { client, auth } = await signInNewUser();
    server.clock.advanceSeconds(360);

    await expect(auth.getProfile.call()).rejects.toMatchObject({ status: 401 });

    expect(client.store.getState()).toMatchObject({ status: 'signed_out', endReason: 'expired' });
    expect(client.adapters.secureItems.has('session')).toBe(false);
    await client.signInWithDeviceKey(client.deviceLinkStore.getState().links[0], 'Sign in');
    expect(client.store.getState().status).toBe('signed_in');
  });

  test.each([
    [240, 'signed_in'],
    [300, 'signed_out'],
    [-120, 'signed_out'],
  ])(
    'offline, %i seconds after the last input, the next input and a restart are %s',
    async (seconds, expectedStatus) => {
      const [{ client }, { client: closedClient }] = await Promise.all([signInNewUser(), signInNewUser()]);
      closedClient.stop();
      for (const { adapters } of [client, closedClient]) adapters.setOnline(false);
      advanceDeviceClock(seconds);

      client.recordActivity();

      expect(client.store.getState().status).toBe(expectedStatus);
      expect((await restartPhoneClient(server, closedClient)).store.getState().status).toBe(expectedStatus);
    },
  );

  test('revocation from another phone signs out without any request by the user, and deletes the key', async () => {
    const { user, client } = await signInNewUser();
    const otherPhone = await signInOnPhone(server, user);

    await otherPhone.api.auth.revokeDevice({ deviceId: client.getDeviceId() });

    await expect.poll(() => client.adapters.privateKeys.size, POLL_OPTIONS).toBe(0);
    expect(client.store.getState().endReason).toBe('revoked');
    expect(client.adapters.secureItems.has(`cache-${user.id}`)).toBe(false);
  });

  test('sign-out ends the session on the server', async () => {
    const { client } = await signInNewUser();
    const { accessToken } = JSON.parse(client.adapters.secureItems.get('session'));

    await client.signOut();

    const response = await fetch(`${server.url}/auth/profile`, { headers: { authorization: `Bearer ${accessToken}` } });
    expect(response.status).toBe(401);
    expect(client.store.getState().endReason).toBe('signed_out');
    expect(client.adapters.privateKeys.size).toBe(1);
  });

  test('a late 401 of the previous session does not end the next one', async () => {
    const { user, client, auth } = await signInNewUser();
    interceptRequests('/auth/security', async (sendRequest) => {
      await client.signOut();
      await client.signInWithPassword(user.username, user.password);
      return sendRequest();
    });

    await expect(auth.getSecurityOverview.call()).rejects.toMatchObject({ status: 401 });

    expect(client.store.getState().status).toBe('signed_in');
  });
});

describe('device link', () => {
  test('a reinstall, which keeps the iOS keychain, starts signed out and unlinked', async () => {
    const { user, client } = await signInNewUser();
    client.adapters.files.clear();

    const reinstalledClient = await restartPhoneClient(server, client);

    expect(reinstalledClient.store.getState().status).toBe('signed_out');
    server.clock.advanceSeconds(60);
    expect(await reinstalledClient.signInWithPassword(user.username, user.password)).toHaveProperty('challengeId');
  });

  test('after the system deletes the device key, a password sign-in links the phone again', async () => {
    const { user, client } = await signInNewUser();
    client.adapters.privateKeys.clear();

    await expect(client.signPayload('payload', 'Pay')).rejects.toMatchObject({ code: 'DEVICE_KEY_MISSING' });

    await client.signOut();
    server.clock.advanceSeconds(60);
    expect(await client.signInWithPassword(user.username, user.password)).toHaveProperty('challengeId');
  });
});

test('"today" follows the server clock and the time zone of the business, also after an offline restart', async () => {
  const { client } = await signInNewUser();
  client.adapters.setOnline(false);
  expect(client.store.getState().today).toBe('2031-01-08');
  expect((await restartPhoneClient(server, client)).store.getState().today).toBe('2031-01-08');
});

test.each([
  ['a refusal by the server', (sendRequest) => sendRequest(), 'INVALID_CREDENTIALS', true],
  ['a dropped connection', () => Promise.reject(new TypeError('connection reset')), 'NO_RESPONSE', false],
  ['the error page of a proxy', async () => new Response('<h1>Timeout</h1>', { status: 408 }), 'NO_RESPONSE', false],
  ['a JSON error of a proxy', async () => Response.json({ error: 'denied' }, { status: 403 }), 'NO_RESPONSE', false],
  ['a captive portal', async () => new Response('<h1>Hotel Wi-Fi</h1>'), 'NO_RESPONSE', false],
])('%s is classified', async (_description, handleRequest, expectedCode, expectedIsRefusal) => {
  const { auth } = await signInNewUser();
  interceptRequests('/auth/password', handleRequest);

  const input = { currentPassword: 'wrong', newPassword: 'a long new password' };
  const error = await auth.changePassword.call(input).catch((reason) => reason);

  expect([getErrorCode(error), isServerRefusal(error)]).toEqual([expectedCode, expectedIsRefusal]);
});

test('a download arrives as bytes with its file name and media type', async () => {
  const { client } = await signInNewUser();

  const input = { dataset: 'invoices', from: '2031-01-01', to: '2031-01-31' };
  const { body } = await client.getApi().exports.downloadCsv.call(input);

  expect(body).toMatchObject({ fileName: 'Invoices-2031-01-01-2031-01-31.csv', mediaType: 'text/csv' });
  expect(new TextDecoder().decode(body.content)).toContain('Currency');
});
