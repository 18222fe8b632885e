import { CSRF_HEADER } from '@bank/contract';
import { formatQrCode } from '@bank/domain';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createBrowser, signInOnDesktop } from '../../factories/desktop';
import { signInOnPhone } from '../../factories/phone';
import { createTestBusiness, createTestUser } from '../../factories/users';
import { createBearerClient, createTestApiClient } from '../../support/apiClient';
import { startTestServer } from '../../support/testServer';
import { countConcurrentOutcomes, getOutcome } from '../../support/outcomes';
import { listSecurityEventTypes } from './support';

let server, httpsServer, business, phone, browser, qrCodeId, code;
beforeAll(async () => {
  server = await startTestServer();
  httpsServer = await startTestServer({ peer: server, config: { publicUrl: 'https://bank.example' } });
});
afterAll(async () => {
  await httpsServer.close();
  await server.close();
});
beforeEach(async () => {
  business = await createTestBusiness(server);
  phone = await signInOnPhone(server, await createTestUser(server, business));
  // The browser and the phone always reach different servers.
  browser = createBrowser(httpsServer);
  ({ qrCodeId, code } = await browser.api.qrCodes.createLoginCode());
});
afterEach(() => vi.restoreAllMocks());

function scanCode({ api } = phone) {
  return api.qrCodes.scanCode({ code: `login:${code}` });
}

function confirmLogin({ api, deviceId } = phone) {
  return api.qrCodes.confirmLogin({ code, deviceId });
}

async function claimLogin(knownStatus?) {
  return (await browser.api.qrCodes.claimLogin({ qrCodeId, knownStatus })).status;
}

describe('QR sign-in', () => {
  test('a scan and a confirmation each wake the long poll on another server', async () => {
    const waitForChange = vi.spyOn(httpsServer.dependencies.changes, 'waitForChange');
    for (const [knownStatus, runStep, expectedStatus] of [
      ['pending', scanCode, 'scanned'],
      ['scanned', confirmLogin, 'approved'],
    ]) {
      expect(await getOutcome(browser.api.auth.getProfile())).toBe('UNAUTHORIZED');
      waitForChange.mockClear();
      const claim = claimLogin(knownStatus);
      await vi.waitUntil(() => waitForChange.mock.calls.length > 0, { timeout: 30_000 });
      await runStep();
      expect(await claim).toBe(expectedStatus);
      const [, cursor] = waitForChange.mock.calls[0];
      expect(httpsServer.dependencies.changes.getCursor(qrCodeId)).toBeGreaterThan(cursor);
    }
    expect((await browser.api.auth.getProfile()).user.id).toBe(phone.user.id);
    expect(await getOutcome(scanCode())).toBe('QR_CODE_EXPIRED');
    expect((await listSecurityEventTypes(server, phone.user)).slice(-4)).toEqual([
      'qr_code.scanned',
      'session.created',
      'qr_code.approved',
      'qr_code.refused',
    ]);
  });

  test('a typed code shows the requesting browser and time', async () => {
    expect(await phone.api.qrCodes.scanCode({ code: ` ${formatQrCode(code).toLowerCase()} ` })).toEqual({
      action: 'confirm_login',
      browser: 'Firefox (Windows)',
      requestedAt: expect.stringMatching(/^2027-01-04T/),
    });
  });

  test('concurrent scans and confirmations succeed once', async () => {
    expect(await countConcurrentOutcomes(4, () => scanCode())).toEqual({ OK: 1, QR_CODE_EXPIRED: 3 });
    expect(await countConcurrentOutcomes(4, () => confirmLogin())).toEqual({ OK: 1, QR_CODE_EXPIRED: 3 });
  });

  test('a second browser cannot claim a confirmed sign-in', async () => {
    await scanCode();
    await confirmLogin();
    const { api } = createBrowser(httpsServer);
    expect(await getOutcome(api.qrCodes.claimLogin({ qrCodeId }))).toBe('QR_CODE_FOREIGN');
    await api.qrCodes.createLoginCode();
    expect(await getOutcome(api.qrCodes.claimLogin({ qrCodeId }))).toBe('QR_CODE_FOREIGN');
    expect(await getOutcome(api.auth.getProfile())).toBe('UNAUTHORIZED');
    expect(await claimLogin()).toBe('approved');
  });

  test('a repeated claim opens no second session, and does not undo a sign-out', async () => {
    await scanCode();
    await confirmLogin();
    expect([await claimLogin(), await claimLogin()]).toEqual(['approved', 'approved']);
    expect((await browser.api.auth.getSecurityOverview()).desktopSessions).toHaveLength(1);
    await browser.api.auth.signOut();
    expect(await getOutcome(browser.api.auth.getProfile())).toBe('UNAUTHORIZED');
    await claimLogin();
    expect(await getOutcome(browser.api.auth.getProfile())).toBe('SESSION_REVOKED');
  });

  test('only the phone that scanned the code can confirm it', async () => {
    const otherPhone = await signInOnPhone(server, await createTestUser(server, business));
    expect(await getOutcome(confirmLogin())).toBe('QR_CODE_EXPIRED');
    await scanCode();
    expect(await getOutcome(confirmLogin(otherPhone))).toBe('QR_CODE_EXPIRED');
    expect(await getOutcome(otherPhone.api.qrCodes.declineLogin({ code }))).toBe('QR_CODE_EXPIRED');
    expect(await getOutcome(confirmLogin({ ...phone, deviceId: otherPhone.deviceId }))).toBe('FORBIDDEN');
    expect(await claimLogin()).toBe('scanned');
  });

  test('a declined sign-in opens no session', async () => {
    await scanCode();
    await phone.api.qrCodes.declineLogin({ code });
    expect(await getOutcome(confirmLogin())).toBe('QR_CODE_EXPIRED');
    expect(await claimLogin('scanned')).toBe('rejected');
    expect(await getOutcome(browser.api.auth.getProfile())).toBe('UNAUTHORIZED');
  });

  test('a code expires after 120 seconds', async () => {
    server.clock.advanceSeconds(120);
    expect(await getOutcome(scanCode())).toBe('QR_CODE_EXPIRED');
    expect(await claimLogin('pending')).toBe('expired');
  });

  test.each([
    [31, 'OK'],
    [60, 'QR_CODE_EXPIRED'],
  ])('confirming %i seconds after a scan at 90 seconds gives %s', async (seconds, expectedOutcome) => {
    server.clock.advanceSeconds(90);
    await scanCode();
    server.clock.advanceSeconds(seconds);
    expect(await getOutcome(confirmLogin())).toBe(expectedOutcome);
  });

  test('an unrelated payload, a wrong prefix and a rooted phone do not use up the code', async () => {
    expect(await getOutcome(phone.api.qrCodes.scanCode({ code: 'WIFI:S:Office;;' }))).toBe('QR_CODE_UNRELATED');
    expect(await getOutcome(phone.api.qrCodes.scanCode({ code: `approve:${code}` }))).toBe('QR_CODE_UNKNOWN');
    expect(await getOutcome(scanCode(await signInOnPhone(server, phone.user, { isRooted: true })))).toBe(
      'DEVICE_ROOTED',
    );
    expect(await getOutcome(scanCode())).toBe('OK');
  });
});

describe('session cookie', () => {
  test('it is HttpOnly and SameSite=Strict, and host-locked over HTTPS', async () => {
    const { setCookies } = await signInOnDesktop(httpsServer, phone);
    expect(setCookies.get('__Host-bank_session').split('; ').slice(1).toSorted()).toEqual([
      'HttpOnly',
      'Path=/',
      'SameSite=Strict',
      'Secure',
    ]);
  });

  test('a page load finds its session, or none, without an error', async () => {
    expect(await browser.api.auth.findDesktopSession()).toEqual({ profile: null });
    const { api } = await signInOnDesktop(server, phone);
    expect((await api.auth.findDesktopSession()).profile.user.id).toBe(phone.user.id);
    server.clock.advanceSeconds(300);
    expect(await api.auth.findDesktopSession()).toEqual({ profile: null });
  });

  test('it is not a bearer token, and a bearer token is not a cookie', async () => {
    const { setCookies } = await signInOnDesktop(server, phone);
    const [, cookieValue] = /=([^;]+)/.exec(setCookies.get('bank_session'));
    expect(await getOutcome(createBearerClient(server.url, cookieValue).auth.getProfile())).toBe('UNAUTHORIZED');
    const cookieClient = createTestApiClient(server.url, () => ({
      cookie: `bank_session=${phone.tokens.accessToken}`,
    }));
    expect(await getOutcome(cookieClient.auth.getProfile())).toBe('UNAUTHORIZED');
  });

  test('a write needs the CSRF header and the same origin', async () => {
    const { cookie } = (await signInOnDesktop(httpsServer, phone)).getHeaders();
    const cases = [
      [{ [CSRF_HEADER]: undefined, 'sec-fetch-site': 'same-origin' }, 'FORBIDDEN'],
      [{ 'sec-fetch-site': 'cross-site' }, 'FORBIDDEN'],
      [{ 'sec-fetch-site': 'same-site', origin: 'https://blog.bank.example' }, 'FORBIDDEN'],
      [{ origin: 'https://bank.example.other.example' }, 'FORBIDDEN'],
      [{ origin: 'http://bank.example' }, 'FORBIDDEN'],
      [{ origin: 'null' }, 'FORBIDDEN'],
      [{ 'sec-fetch-site': 'same-origin' }, 'OK'],
      [{ origin: 'https://bank.example' }, 'OK'],
      [{ origin: httpsServer.url }, 'OK'],
    ];
    for (const [headers, expectedOutcome] of cases) {
      const api = createTestApiClient(httpsServer.url, () => ({ cookie, [CSRF_HEADER]: '1', ...headers }));
      expect(await getOutcome(api.preferences.updatePreferences({ theme: 'dark' })), JSON.stringify(headers)).toBe(
        expectedOutcome,
      );
    }
  });

  test('a claim needs the CSRF header', async () => {
    const api = createTestApiClient(httpsServer.url, () => ({ cookie: browser.getHeaders().cookie }));
    expect(await getOutcome(api.qrCodes.claimLogin({ qrCodeId }))).toBe('FORBIDDEN');
  });
});
