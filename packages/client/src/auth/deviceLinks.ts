import type { DeviceCredential } from '@bank/contract';
import { createStore } from 'zustand/vanilla';
import { getErrorCode } from '../api';
import { createSecureRecord } from '../cache';
import type { PhoneAdapters } from './adapters';

// Four links fit the size limit of secure storage.
const MAX_LINK_COUNT = 4;

export interface DeviceLink extends DeviceCredential {
  userId: string;
  username: string;
  keyAlias: string;
}

/** The users that this phone is linked to, most recently signed in first. Each link has its own device key. */
export function createDeviceLinks({ secureStorage, deviceKeyStore }: PhoneAdapters) {
  const record = createSecureRecord<DeviceLink[]>(secureStorage, 'deviceLinks');
  const store = createStore<{ links: DeviceLink[] }>(() => ({ links: [] }));

  function listOtherLinks(userId: string): DeviceLink[] {
    return store.getState().links.filter((link) => link.userId !== userId);
  }

  async function replaceLinks(links: DeviceLink[]): Promise<void> {
    const removedLinks = store.getState().links.filter((link) => !links.includes(link));
    store.setState({ links });
    await record.writeValue(links);
    await Promise.allSettled(removedLinks.map(({ keyAlias }) => deviceKeyStore.deleteKey(keyAlias)));
  }

  function removeLink(userId: string): Promise<void> {
    return replaceLinks(listOtherLinks(userId));
  }

  return {
    store,
    removeLink,
    loadLinks: async () => store.setState({ links: (await record.readValue()) ?? [] }),
    findLink: (isMatch: (link: DeviceLink) => boolean) => store.getState().links.find(isMatch),
    saveLink: (link: DeviceLink) => replaceLinks([link, ...listOtherLinks(link.userId)].slice(0, MAX_LINK_COUNT)),
    removeAllLinks: () => replaceLinks([]),
    async signPayload({ keyAlias, userId }: DeviceLink, payload: string, promptText: string): Promise<string> {
      try {
        return await deviceKeyStore.signPayload(keyAlias, payload, promptText);
      } catch (error) {
        // Without its link, the next password sign-in registers a new key.
        if (getErrorCode(error) === 'DEVICE_KEY_MISSING') await removeLink(userId);
        throw error;
      }
    },
  };
}

export type DeviceLinks = ReturnType<typeof createDeviceLinks>;
