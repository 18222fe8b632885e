import { generateKeyPairSync, sign } from 'node:crypto';
import { buildSignInSigningPayload } from '@bank/domain';
import { createTestApiClient } from '../support/apiClient';

export function createDeviceKey(namedCurve = 'P-256') {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve });
  return {
    publicKey: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    signPayload: (text) => sign('sha256', Buffer.from(text), privateKey).toString('base64'),
  };
}

/**
 * Links a new phone through the HTTP API. Of `server`, only `url` and `smsSender.findLatestCode` are used.
 * After the clock has moved past the idle timeout, `signInAgain` renews `tokens`, which `api` reads for each request.
 */
export async function signInOnPhone(server, user, { isRooted = false, deviceName = 'Test phone' } = {}) {
  const { auth } = createTestApiClient(server.url);
  const { publicKey, signPayload } = createDeviceKey();
  const { challengeId } = await auth.signIn({ username: user.username, password: user.password, isRooted });
  const smsCode = await server.smsSender.findLatestCode(user.phone);
  const { tokens, device } = await auth.linkDevice({ challengeId, smsCode, publicKey, deviceName, isRooted });
  const { deviceId } = device;

  function getHeaders() {
    return { authorization: `Bearer ${phone.tokens.accessToken}` };
  }

  async function signInAgain() {
    const { nonce } = await auth.createNonce({ deviceId });
    const signature = signPayload(buildSignInSigningPayload(deviceId, nonce));
    phone.tokens = (await auth.signInWithDeviceKey({ deviceId, nonce, signature, isRooted })).tokens;
  }

  const api = createTestApiClient(server.url, getHeaders);
  const phone = { api, user, deviceId, device, tokens, getHeaders, signPayload, signInAgain };
  return phone;
}
