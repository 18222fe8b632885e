import type { PlatformAdapters } from '@bank/client/session';
import { showToast } from '../ui/toastStore';

/** Safari reads the blob asynchronously after the click. */
const OBJECT_URL_LIFETIME_MS = 30_000;

export const browserAdapters: PlatformAdapters = {
  languageTags: navigator.languages,
  createId: () => crypto.randomUUID(),
  showToast,

  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },

  saveFile({ fileName, mediaType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
    link.download = fileName;
    link.click();
    window.setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  },
};
