import { buildSignInSigningPayload } from '@bank/domain';
import { createApiClient } from './apiClient';
import { createDeviceKey } from './deviceKey';
import type { FakeSmsSender } from './fakeSmsSender';

export type HeadlessPhone = Awaited<ReturnType<typeof signInOnPhone>>;

/**
 * Links a new phone through the HTTP API. After the clock has moved past the idle timeout,
 * `signInAgain` renews `tokens`, which `api` reads for each request.
 */
export async function signInOnPhone(
  server: { url: string; smsSender: Pick<FakeSmsSender, 'findLatestCode'> },
  user: { username: string; password: string; phone: string },
  { isRooted = false, deviceName = 'Test phone' } = {},
) {
  const { auth } = createApiClient(server.url);
  const { publicKey, signPayload } = createDeviceKey();
  const challenge = await auth.signIn({ username: user.username, password: user.password, isRooted });
  if (challenge.status !== 'sms_code_required') throw new Error(`sign-in of ${user.username} returned no challenge`);
  const { challengeId } = challenge;
  const smsCode = server.smsSender.findLatestCode(user.phone) ?? '';
  const { tokens, device } = await auth.linkDevice({ challengeId, smsCode, publicKey, deviceName, isRooted });
  const { deviceId } = device;

  function getHeaders(): Record<string, string> {
    return { authorization: `Bearer ${phone.tokens.accessToken}` };
  }

  async function signInAgain(): Promise<void> {
    const { nonce } = await auth.createNonce({ deviceId });
    const signature = signPayload(buildSignInSigningPayload(deviceId, nonce));
    phone.tokens = (await auth.signInWithDeviceKey({ deviceId, nonce, signature, isRooted })).tokens;
  }

  const api = createApiClient(server.url, { headers: getHeaders });
  const phone = { api, user, deviceId, device, tokens, getHeaders, signPayload, signInAgain };
  return phone;
}
