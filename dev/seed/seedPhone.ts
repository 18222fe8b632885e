import { generateKeyPairSync, sign } from 'node:crypto';
import { buildSignInSigningPayload } from '@bank/domain';
import { createApiClient, type ApiClient } from '../apiClient';
import { DEMO_PASSWORD, type DemoUser } from './demoBusinesses';
import type { SeedServer } from './seedServer';

export interface SeedPhone {
  /** Starts a new session, because the clock has moved past the idle timeout of the last one. */
  signIn(): Promise<ApiClient>;
  signPayload(payload: string): { signedPayload: string; signature: string };
  unlinkDevice(): Promise<void>;
}

export async function linkSeedPhone(server: SeedServer, { username }: DemoUser): Promise<SeedPhone> {
  const { auth } = createApiClient(server.url);
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const challenge = await auth.signIn({ username, password: DEMO_PASSWORD });
  if (challenge.status !== 'sms_code_required') throw new Error(`sign-in of ${username} returned no SMS challenge`);
  const { device } = await auth.linkDevice({
    challengeId: challenge.challengeId,
    smsCode: /\b\d{6}\b/.exec(server.smsSender.messages.at(-1)?.text ?? '')?.[0] ?? '',
    publicKey: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
    deviceName: 'Previous phone',
  });
  const { deviceId } = device;

  function signPayload(signedPayload: string) {
    return { signedPayload, signature: sign('sha256', Buffer.from(signedPayload), privateKey).toString('base64') };
  }

  async function signIn(): Promise<ApiClient> {
    const { nonce } = await auth.createNonce({ deviceId });
    const { signature } = signPayload(buildSignInSigningPayload(deviceId, nonce));
    const { tokens } = await auth.signInWithDeviceKey({ deviceId, nonce, signature });
    return createApiClient(server.url, tokens.accessToken);
  }

  return {
    signIn,
    signPayload,
    async unlinkDevice() {
      await (await signIn()).auth.revokeDevice({ deviceId });
    },
  };
}
