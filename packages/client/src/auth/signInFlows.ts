import type { ApiInputs, ApiOutputs, SignedIn, SmsChallenge } from '@bank/contract';
import { buildSignInSigningPayload } from '@bank/domain';
import { getErrorCode } from '../api';
import type { ClientCore } from '../session';
import type { PhoneAdapters } from './adapters';
import type { DeviceLink, DeviceLinks } from './deviceLinks';

interface SignInDependencies {
  core: ClientCore;
  adapters: PhoneAdapters;
  deviceLinks: DeviceLinks;
  openSession: (signedIn: SignedIn) => Promise<void>;
  /** Erases the link and the cache of a user whose device was revoked. */
  eraseUser: (userId: string) => Promise<void>;
}

export interface SmsConfirmation {
  challengeId: string;
  smsCode: string;
}

type LinkRequest = (input: ApiInputs['auth']['linkDevice']) => Promise<ApiOutputs['auth']['linkDevice']>;

export function createSignInFlows({ core, adapters, deviceLinks, openSession, eraseUser }: SignInDependencies) {
  const { auth } = core.getApi();
  const { isRooted, deviceName, deviceKeyStore } = adapters;

  async function completeSignIn(link: DeviceLink | undefined, signedIn: SignedIn): Promise<void> {
    if (link) await deviceLinks.saveLink(link);
    await openSession(signedIn);
  }

  async function registerDeviceKey(confirmation: SmsConfirmation, sendLinkRequest: LinkRequest): Promise<void> {
    // A new alias keeps the key of an existing link intact when this attempt fails.
    const keyAlias = adapters.createId();
    const publicKey = await deviceKeyStore.createKey(keyAlias);
    const response = await sendLinkRequest({ ...confirmation, publicKey, deviceName, isRooted }).catch(
      async (error: unknown) => {
        await deviceKeyStore.deleteKey(keyAlias);
        throw error;
      },
    );
    const { id: userId, username } = response.profile.user;
    await completeSignIn({ ...response.device, userId, username, keyAlias }, response);
  }

  /** Returns null when the user is signed in, and a challenge when this phone must be linked first. */
  async function signInWithPassword(username: string, password: string): Promise<SmsChallenge | null> {
    const link = deviceLinks.findLink((candidate) => candidate.username === username.trim().toLowerCase());
    const device = link && { deviceId: link.deviceId, deviceSecret: link.deviceSecret };
    const { language } = core.store.getState();
    const response = await auth.signIn.call({ username, password, device, isRooted, language });
    if (response.status === 'sms_code_required') {
      if (link) await eraseUser(link.userId);
      return response;
    }
    await completeSignIn(link, response);
    return null;
  }

  async function signInWithDeviceKey(link: DeviceLink, promptText: string): Promise<void> {
    const { deviceId } = link;
    try {
      const { nonce } = await auth.createNonce.call({ deviceId });
      const signature = await deviceLinks.signPayload(link, buildSignInSigningPayload(deviceId, nonce), promptText);
      await completeSignIn(link, await auth.signInWithDeviceKey.call({ deviceId, nonce, signature, isRooted }));
    } catch (error) {
      if (getErrorCode(error) === 'DEVICE_NOT_LINKED') await eraseUser(link.userId);
      throw error;
    }
  }

  return {
    signInWithPassword,
    signInWithDeviceKey,
    linkDevice: (confirmation: SmsConfirmation) =>
      registerDeviceKey(confirmation, (input) => auth.linkDevice.call(input)),
    completePasswordSetup: (confirmation: SmsConfirmation, newPassword: string) =>
      registerDeviceKey(confirmation, (input) => auth.completePasswordSetup.call({ ...input, newPassword })),
  };
}

export type SignInFlows = ReturnType<typeof createSignInFlows>;
