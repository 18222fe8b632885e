import { randomUUID } from 'node:crypto';
import * as passwords from '@bank/server/features/auth/passwords';
import { consumeRateLimit } from '@bank/server/features/auth/rateLimits';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { signInOnPhone } from '../../factories/phone';
import { createSoleUser } from '../../factories/users';
import { createTestApiClient } from '../../support/apiClient';
import { startTestServer } from '../../support/testServer';
import { countConcurrentOutcomes, getOutcome } from '../../support/outcomes';
import { advanceToNextHour, buildLinkInput, listSecurityEventTypes, submitPassword } from './support';

let server, peerServer, user;
beforeAll(async () => {
  server = await startTestServer();
  peerServer = await startTestServer({ peer: server });
});
afterAll(async () => {
  await peerServer.close();
  await server.close();
});
beforeEach(async () => {
  user = await createSoleUser(server);
  advanceToNextHour(server.clock);
});

function selectServer(requestIndex) {
  return requestIndex % 2 === 0 ? server : peerServer;
}

function submitWrongPasswords(attemptCount) {
  return countConcurrentOutcomes(attemptCount, (index) =>
    submitPassword(selectServer(index), user, { password: 'wrong' }),
  );
}

/** Counts `requestCount` requests without sending them. */
async function fillRateLimit(name, subject, requestCount) {
  await server.database.transaction().execute(async (transaction) => {
    for (let index = 0; index < requestCount; index++)
      await consumeRateLimit(transaction, name, subject, server.clock.getNow());
  });
}

describe('lockout across two servers', () => {
  test('lockout race: 50 concurrent wrong passwords cause 5 password checks', async () => {
    const verifyPassword = vi.spyOn(passwords, 'verifyPassword');
    expect(await submitWrongPasswords(50)).toEqual({ INVALID_CREDENTIALS: 5, SIGN_IN_LOCKED: 45 });
    expect(verifyPassword).toHaveBeenCalledTimes(5);
    const eventTypes = await listSecurityEventTypes(server, user);
    expect(eventTypes.toSorted()).toEqual(['user.created', 'user.locked', ...Array(5).fill('user.sign_in_failed')]);
  });

  test('the lockout refuses the right password and the device key for 15 minutes', async () => {
    const phone = await signInOnPhone(server, user);
    await submitWrongPasswords(5);
    server.clock.advanceSeconds(14 * 60);
    const error = await submitPassword(server, user).catch((reason) => reason);
    expect(error).toMatchObject({ code: 'SIGN_IN_LOCKED', status: 429 });
    expect(error.data.retryAfterSeconds).toBeLessThanOrEqual(60);
    expect(await getOutcome(phone.signInAgain())).toBe('SIGN_IN_LOCKED');

    server.clock.advanceSeconds(60);
    expect(await getOutcome(submitPassword(server, user))).toBe('OK');
    expect(await submitWrongPasswords(6)).toEqual({ INVALID_CREDENTIALS: 5, SIGN_IN_LOCKED: 1 });
  });

  test('an unknown username receives the same responses', async () => {
    async function listErrors(username) {
      const errors = [];
      for (let index = 0; index < 6; index++) {
        const { code, status, message } = await submitPassword(server, { username, password: 'wrong' }).catch(
          (error) => error,
        );
        errors.push({ code, status, message });
      }
      return errors;
    }
    const expectedErrors = await listErrors(user.username);
    expect(expectedErrors.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403, 429]);
    expect(await listErrors(randomUUID())).toEqual(expectedErrors);
  });

  test('wrong SMS codes count, and neither the right password nor time resets the counter', async () => {
    await submitWrongPasswords(3);
    server.clock.advanceSeconds(3600);
    const input = buildLinkInput(server, user, await submitPassword(server, user));
    const { auth } = server.publicClient;
    expect(await countConcurrentOutcomes(3, () => auth.linkDevice({ ...input, smsCode: '0' }))).toEqual({
      INVALID_SMS_CODE: 2,
      SIGN_IN_LOCKED: 1,
    });
    expect(await getOutcome(auth.linkDevice(input))).toBe('SIGN_IN_LOCKED');
  });

  test('a completed sign-in on the last attempt resets the counter', async () => {
    await submitWrongPasswords(4);
    await signInOnPhone(server, user);
    expect(await submitWrongPasswords(5)).toEqual({ INVALID_CREDENTIALS: 5 });
  });

  test('a wrong current password counts when changing the password', async () => {
    const { api } = await signInOnPhone(server, user);
    const input = { currentPassword: 'wrong', newPassword: 'another long password' };
    expect(await countConcurrentOutcomes(6, () => api.auth.changePassword(input))).toEqual({
      INVALID_CREDENTIALS: 5,
      SIGN_IN_LOCKED: 1,
    });
  });
});

describe('rate limits across two servers', () => {
  test('an address has 500 failed sign-ins in 15 minutes, and successful ones do not count', async () => {
    await fillRateLimit('failedSignInsPerAddress', '127.0.0.1', 498);
    await signInOnPhone(server, user);
    expect(await submitWrongPasswords(4)).toEqual({ INVALID_CREDENTIALS: 2, TOO_MANY_REQUESTS: 2 });
    server.clock.advanceSeconds(900);
    expect(await getOutcome(submitPassword(server, user))).toBe('OK');
  });

  test('a user receives 10 unconfirmed SMS codes an hour', async () => {
    await signInOnPhone(server, user);
    for (let index = 0; index < 10; index++) await submitPassword(selectServer(index), user);
    expect(await getOutcome(submitPassword(server, user))).toBe('TOO_MANY_REQUESTS');
    expect(server.smsSender.listTexts(user.phone)).toHaveLength(11);
  });

  test('a device receives 60 nonces a minute', async () => {
    const { deviceId } = await signInOnPhone(server, user);
    const outcomes = await countConcurrentOutcomes(62, (index) =>
      selectServer(index).publicClient.auth.createNonce({ deviceId }),
    );
    expect(outcomes).toEqual({ OK: 60, TOO_MANY_REQUESTS: 2 });
  });

  test('an address receives 300 sign-in QR codes a minute', async () => {
    await fillRateLimit('loginCodesPerAddress', '127.0.0.1', 296);
    const outcomes = await countConcurrentOutcomes(6, (index) =>
      selectServer(index).publicClient.qrCodes.createLoginCode(),
    );
    expect(outcomes).toEqual({ OK: 4, TOO_MANY_REQUESTS: 2 });
  });

  test('a user has 10 failed scans in 5 minutes, after which a valid code is refused too', async () => {
    const phone = await signInOnPhone(server, user);
    const outcomes = await countConcurrentOutcomes(14, (index) =>
      createTestApiClient(selectServer(index).url, phone.getHeaders).qrCodes.scanCode({ code: 'ZZZZ-ZZZZ' }),
    );
    expect(outcomes).toEqual({ QR_CODE_UNKNOWN: 10, TOO_MANY_REQUESTS: 4 });
    const { code } = await server.publicClient.qrCodes.createLoginCode();
    expect(await getOutcome(phone.api.qrCodes.scanCode({ code }))).toBe('TOO_MANY_REQUESTS');
  });
});
