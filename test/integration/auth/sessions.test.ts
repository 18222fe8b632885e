import { randomUUID } from 'node:crypto';
import { SESSION } from '@bank/contract';
import { authorizeRequest } from '@bank/server/features/auth/authorizeRequest';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { signInOnDesktop } from '../../factories/desktop';
import { signInOnPhone } from '../../factories/phone';
import { createSoleUser } from '../../factories/users';
import { createBearerClient } from '../../support/apiClient';
import { startTestServer } from '../../support/testServer';
import { countConcurrentOutcomes, getOutcome } from '../../support/outcomes';
import { buildLinkInput, listSecurityEventTypes, submitPassword } from './support';

let server, user, phone;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  user = await createSoleUser(server);
  phone = await signInOnPhone(server, user);
});

function getSessionOutcome({ api } = phone) {
  return getOutcome(api.auth.getProfile());
}

function refreshTokens({ refreshToken } = phone.tokens, refreshRequestId = randomUUID()) {
  return server.publicClient.auth.refreshTokens({ refreshToken, refreshRequestId });
}

describe('token rotation', () => {
  test('the replaced access token asks for a refresh instead of ending the session', async () => {
    const tokens = await refreshTokens();
    expect(await getSessionOutcome()).toBe('ACCESS_TOKEN_EXPIRED');
    phone.tokens = tokens;
    expect(await getSessionOutcome()).toBe('OK');
  });

  test('refresh token race: 10 concurrent retries receive one valid successor', async () => {
    const refreshRequestId = randomUUID();
    const results = await Promise.all(Array.from({ length: 10 }, () => refreshTokens(phone.tokens, refreshRequestId)));
    expect(results).toEqual(Array(10).fill(results[0]));
    expect(results[0].refreshToken).not.toBe(phone.tokens.refreshToken);
    phone.tokens = await refreshTokens(results[0]);
    expect(await getSessionOutcome()).toBe('OK');
  });

  test('refresh token race: 10 concurrent uses with different ids issue one successor and revoke the session', async () => {
    expect(await countConcurrentOutcomes(10, () => refreshTokens())).toEqual({ OK: 1, SESSION_REVOKED: 9 });
    expect(await getSessionOutcome()).toBe('SESSION_REVOKED');
  });

  test('the reuse of a token from several rotations ago revokes the session', async () => {
    const firstTokens = phone.tokens;
    phone.tokens = await refreshTokens(await refreshTokens());
    expect(await getOutcome(refreshTokens(firstTokens))).toBe('SESSION_REVOKED');
    expect(await getSessionOutcome()).toBe('SESSION_REVOKED');
    expect((await listSecurityEventTypes(server, user)).at(-1)).toBe('session.revoked');
  });

  test('the two tokens are not interchangeable', async () => {
    const { accessToken, refreshToken } = phone.tokens;
    expect(await getOutcome(refreshTokens({ refreshToken: accessToken }))).toBe('UNAUTHORIZED');
    expect(await getSessionOutcome({ api: createBearerClient(server.url, refreshToken) })).toBe('UNAUTHORIZED');
  });
});

describe('timeouts', () => {
  test('reads and refreshes do not prevent the idle timeout on phone or desktop', async () => {
    const desktop = await signInOnDesktop(server, phone);
    server.clock.advanceSeconds(200);
    phone.tokens = await refreshTokens();
    for (const { api } of [phone, desktop])
      await Promise.all([api.auth.getProfile(), api.invoices.findInvoices({ invoiceIds: [] })]);
    server.clock.advanceSeconds(100);
    for (const client of [phone, desktop]) expect(await getSessionOutcome(client)).toBe('SESSION_EXPIRED');
    expect(await getOutcome(refreshTokens())).toBe('SESSION_EXPIRED');
    expect(await getOutcome(phone.api.auth.recordActivity({}))).toBe('SESSION_EXPIRED');
  });

  test('writes are activity, and the access token expires after 10 minutes', async () => {
    const desktop = await signInOnDesktop(server, phone);
    for (let index = 0; index < 2; index++) {
      server.clock.advanceSeconds(200);
      for (const { api } of [phone, desktop]) await api.preferences.updatePreferences({ theme: 'dark' });
    }
    server.clock.advanceSeconds(200);
    expect(await getSessionOutcome()).toBe('ACCESS_TOKEN_EXPIRED');
    phone.tokens = await refreshTokens();
    for (const client of [phone, desktop]) expect(await getSessionOutcome(client)).toBe('OK');
  });

  test('recordActivity dates the activity back by idleSeconds, but never before recorded activity', async () => {
    server.clock.advanceSeconds(200);
    await phone.api.auth.recordActivity({ idleSeconds: 100 });
    await phone.api.auth.recordActivity({ idleSeconds: 3600 });
    server.clock.advanceSeconds(120);
    expect(await getSessionOutcome()).toBe('OK');
    server.clock.advanceSeconds(80);
    expect(await getSessionOutcome()).toBe('SESSION_EXPIRED');
  });

  test('an active session ends after 12 hours', async () => {
    await server.pool.query("update sessions set created_at = created_at - interval '12 hours' where user_id = $1", [
      user.id,
    ]);
    expect(await getSessionOutcome()).toBe('SESSION_EXPIRED');
    expect(await getOutcome(refreshTokens())).toBe('SESSION_EXPIRED');
  });

  test('authorizing a read takes one statement', async () => {
    server.clock.advanceSeconds(60);
    const plugin = { transformQuery: ({ node }) => node, transformResult: vi.fn(async ({ result }) => result) };
    const dependencies = { ...server.dependencies, database: server.database.withPlugin(plugin) };
    const principal = await authorizeRequest(dependencies, { method: 'GET', headers: phone.getHeaders() }, SESSION);
    expect(principal.scope.user.id).toBe(user.id);
    expect(plugin.transformResult).toHaveBeenCalledTimes(1);
  });

  test('the periodic task deletes expired rows and keeps valid ones', async () => {
    await signInOnDesktop(server, phone);
    await submitPassword(server, user);
    await server.publicClient.auth.createNonce({ deviceId: phone.deviceId });
    await server.runPeriodicTasks();
    expect(await getSessionOutcome()).toBe('OK');

    server.clock.advanceSeconds(31 * 86_400);
    await server.runPeriodicTasks();
    const tables = [
      'sessions',
      'sessionTokens',
      'smsChallenges',
      'signInNonces',
      'signInAttempts',
      'rateLimitCounters',
      'qrCodes',
    ];
    for (const table of tables)
      expect(await server.database.selectFrom(table).selectAll().execute(), table).toEqual([]);
    expect(await getOutcome(phone.signInAgain())).toBe('OK');
  });
});

describe('revocation', () => {
  test('signing out ends the session and keeps the device linked', async () => {
    await phone.api.auth.signOut();
    expect(await getSessionOutcome()).toBe('SESSION_REVOKED');
    expect(await getOutcome(refreshTokens())).toBe('SESSION_REVOKED');
    await phone.signInAgain();
    expect(await getSessionOutcome()).toBe('OK');
  });

  test('revoking a lost phone ends its session and the desktop session that it confirmed', async () => {
    const lostPhone = await signInOnPhone(server, user, { deviceName: 'Lost phone' });
    const desktop = await signInOnDesktop(server, lostPhone);
    expect(await phone.api.auth.getSecurityOverview()).toMatchObject({
      devices: [
        { name: 'Lost phone', isCurrent: false },
        { id: phone.deviceId, isCurrent: true },
      ],
      desktopSessions: [{ browser: 'Firefox (Windows)', isCurrent: false }],
    });

    await phone.api.auth.revokeDevice({ deviceId: lostPhone.deviceId });
    for (const client of [lostPhone, desktop]) expect(await getSessionOutcome(client)).toBe('SESSION_REVOKED');
    expect(await getOutcome(lostPhone.signInAgain())).toBe('DEVICE_NOT_LINKED');
    expect((await submitPassword(server, user, { device: lostPhone.device })).status).toBe('sms_code_required');
    expect(await phone.api.auth.getSecurityOverview()).toMatchObject({
      devices: [{ id: phone.deviceId }],
      desktopSessions: [],
    });
  });

  test('the phone revokes one desktop session', async () => {
    const revokedDesktop = await signInOnDesktop(server, phone);
    const otherDesktop = await signInOnDesktop(server, phone);
    const { desktopSessions } = await revokedDesktop.api.auth.getSecurityOverview();
    await phone.api.auth.revokeSession({ sessionId: desktopSessions.find(({ isCurrent }) => isCurrent).id });
    expect(await getSessionOutcome(revokedDesktop)).toBe('SESSION_REVOKED');
    expect(await getSessionOutcome(otherDesktop)).toBe('OK');
  });

  test('changing the password revokes every other device, session and pending sign-in', async () => {
    const otherPhone = await signInOnPhone(server, user);
    const desktop = await signInOnDesktop(server, phone);
    const pendingLink = buildLinkInput(server, user, await submitPassword(server, user));

    const newPassword = 'another long password';
    await phone.api.auth.changePassword({ currentPassword: user.password, newPassword });
    expect(await getSessionOutcome()).toBe('OK');
    for (const client of [otherPhone, desktop]) expect(await getSessionOutcome(client)).toBe('SESSION_REVOKED');
    expect(await getOutcome(otherPhone.signInAgain())).toBe('DEVICE_NOT_LINKED');
    expect(await getOutcome(server.publicClient.auth.linkDevice(pendingLink))).toBe('SMS_CODE_EXPIRED');
    expect(await getOutcome(submitPassword(server, user))).toBe('INVALID_CREDENTIALS');
    expect((await submitPassword(server, user, { password: newPassword, device: phone.device })).status).toBe(
      'signed_in',
    );
  });
});
