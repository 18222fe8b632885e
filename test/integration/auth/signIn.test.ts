import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { buildSignInSigningPayload } from '@bank/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createDeviceKey, signInOnPhone } from '../../factories/phone';
import { createSoleUser } from '../../factories/users';
import { createBearerClient } from '../../support/apiClient';
import { startTestServer } from '../../support/testServer';
import { countConcurrentOutcomes, getOutcome } from '../../support/outcomes';
import { buildLinkInput, listSecurityEventTypes, submitPassword } from './support';

let server, auth, user;
beforeAll(async () => {
  server = await startTestServer();
  auth = server.publicClient.auth;
});
afterAll(() => server.close());
beforeEach(async () => {
  server.smsSender.isFailing = false;
  user = await createSoleUser(server);
});

async function startLinking() {
  return buildLinkInput(server, user, await submitPassword(server, user));
}

describe('device linking', () => {
  test('the first sign-in needs the SMS code, and later ones do not', async () => {
    const challenge = await submitPassword(server, user, { username: ` ${user.username.toUpperCase()} ` });
    expect(challenge).toEqual({
      status: 'sms_code_required',
      challengeId: expect.any(String),
      maskedPhone: `•••• ${user.phone.slice(-3)}`,
      isSmsSent: true,
      resendAfterSeconds: 60,
    });
    const { device } = await auth.linkDevice(buildLinkInput(server, user, challenge));

    const { tokens } = await submitPassword(server, user, { device });
    expect(await createBearerClient(server.url, tokens.accessToken).auth.getProfile()).toMatchObject({
      user: { id: user.id, roles: ['payer', 'approver'], approvalLimit: { minorUnits: 500_000, currency: 'EUR' } },
      business: { id: user.businessId, timeZone: 'Europe/Berlin' },
    });
    expect(server.smsSender.listTexts(user.phone)).toHaveLength(1);
    expect(await listSecurityEventTypes(server, user)).toEqual([
      'user.created',
      'user.sms_code_issued',
      'device.linked',
      'session.created',
      'session.created',
    ]);
  });

  test("a wrong device secret or another user's device does not replace the SMS code", async () => {
    const { device } = await signInOnPhone(server, user);
    const otherPhone = await signInOnPhone(server, await createSoleUser(server));
    for (const credential of [{ ...device, deviceSecret: 'guess' }, otherPhone.device])
      expect((await submitPassword(server, user, { device: credential })).status).toBe('sms_code_required');
  });

  test.each([' ', '-', '\u00a0'])('accepts a code grouped with %j', async (separator) => {
    const input = await startLinking();
    const smsCode = ` ${input.smsCode.slice(0, 3)}${separator}${input.smsCode.slice(3)}\n`;
    expect(await getOutcome(auth.linkDevice({ ...input, smsCode }))).toBe('OK');
  });

  test('a code links one device, also under concurrent requests', async () => {
    const input = await startLinking();
    expect(await countConcurrentOutcomes(4, () => auth.linkDevice(input))).toEqual({ OK: 1, SMS_CODE_EXPIRED: 3 });
  });

  test('a code expires after 5 minutes and can be resent for 15', async () => {
    const input = await startLinking();
    server.clock.advanceSeconds(300);
    expect(await getOutcome(auth.linkDevice(input))).toBe('SMS_CODE_EXPIRED');
    expect(await getOutcome(auth.resendSmsCode(input))).toBe('OK');
    server.clock.advanceSeconds(600);
    expect(await getOutcome(auth.resendSmsCode(input))).toBe('SMS_CODE_EXPIRED');
  });

  test('a failed SMS is reported and can be retried once after 60 seconds', async () => {
    server.smsSender.isFailing = true;
    const challenge = await submitPassword(server, user);
    expect(challenge).toMatchObject({ isSmsSent: false, resendAfterSeconds: 60 });
    server.smsSender.isFailing = false;
    await expect(auth.resendSmsCode(challenge)).rejects.toMatchObject({
      code: 'TOO_MANY_REQUESTS',
      data: { retryAfterSeconds: expect.any(Number) },
    });

    server.clock.advanceSeconds(60);
    expect(await countConcurrentOutcomes(4, () => auth.resendSmsCode(challenge))).toEqual({
      OK: 1,
      TOO_MANY_REQUESTS: 3,
    });
    expect(await getOutcome(auth.linkDevice(buildLinkInput(server, user, challenge)))).toBe('OK');
  });

  test('only a P-256 key is accepted, and a refused key does not use up the code', async () => {
    const input = await startLinking();
    const ed25519Key = generateKeyPairSync('ed25519').publicKey.export({ format: 'der', type: 'spki' });
    const pointAtInfinity = Buffer.from('3019301306072a8648ce3d020106082a8648ce3d03010703020000', 'hex');
    const invalidKeys = [
      createDeviceKey('P-384').publicKey,
      createDeviceKey('secp256k1').publicKey,
      ...[ed25519Key, pointAtInfinity, Buffer.from('not a key')].map((key) => key.toString('base64')),
    ];
    for (const publicKey of invalidKeys)
      expect(await getOutcome(auth.linkDevice({ ...input, publicKey }))).toBe('BAD_REQUEST');
    expect(await getOutcome(auth.linkDevice(input))).toBe('OK');
  });
});

describe('stored credentials', () => {
  test('a password matches in any Unicode normalization form', async () => {
    const accentedUser = await createSoleUser(server, { password: 'Gerüstbau Köln 7'.normalize('NFC') });
    const password = accentedUser.password.normalize('NFD');
    expect(await getOutcome(submitPassword(server, accentedUser, { password }))).toBe('OK');
  });

  test('the database holds an Argon2id hash and no secret in plain text', async () => {
    const { tokens, device } = await signInOnPhone(server, user);
    const { rows } = await server.pool.query(
      `select password_hash, row(users, devices, session_tokens)::text as content
       from users join devices using (business_id) join session_tokens using (business_id) where users.id = $1`,
      [user.id],
    );
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    for (const secret of [user.password, tokens.accessToken, tokens.refreshToken, device.deviceSecret]) {
      expect(rows[0].content).not.toContain(secret);
      expect(rows[0].content).not.toContain(Buffer.from(secret).toString('hex'));
    }
  });
});

describe('sign-in by device key', () => {
  async function signNonce({ deviceId, signPayload }, nonceDeviceId = deviceId) {
    const { nonce } = await auth.createNonce({ deviceId: nonceDeviceId });
    return { deviceId, nonce, signature: signPayload(buildSignInSigningPayload(deviceId, nonce)) };
  }

  test('a nonce signs in once', async () => {
    const input = await signNonce(await signInOnPhone(server, user));
    expect(await countConcurrentOutcomes(4, () => auth.signInWithDeviceKey(input))).toEqual({
      OK: 1,
      INVALID_SIGNATURE: 3,
    });
  });

  test("refuses another key, another device's nonce and an expired nonce", async () => {
    const phone = await signInOnPhone(server, user);
    const otherPhone = await signInOnPhone(server, user);
    const expiredInput = await signNonce(phone);
    server.clock.advanceSeconds(120);
    const inputs = [
      expiredInput,
      await signNonce({ deviceId: phone.deviceId, signPayload: otherPhone.signPayload }),
      await signNonce({ deviceId: phone.deviceId, signPayload: () => 'AAAA' }),
      await signNonce(phone, otherPhone.deviceId),
    ];
    for (const input of inputs) expect(await getOutcome(auth.signInWithDeviceKey(input))).toBe('INVALID_SIGNATURE');
  });

  test('an unlinked phone receives no nonce', async () => {
    expect(await getOutcome(auth.createNonce({ deviceId: randomUUID() }))).toBe('DEVICE_NOT_LINKED');
  });
});
