import { createPhoneClient } from '@bank/client/auth';
import type { Tone } from '@bank/client/design';
import type { ToastMessage } from '@bank/client/session';
import type { AppAdapters } from './adapters/appAdapters';
import { showToast } from './ui';

const toastTones: Record<ToastMessage['tone'], Tone> = { success: 'positive', error: 'danger', info: 'neutral' };

export function createAppClient(apiUrl: string, adapters: AppAdapters) {
  return createPhoneClient({
    apiUrl,
    adapters: { ...adapters, showToast: ({ tone, text }) => showToast({ tone: toastTones[tone], message: text }) },
  });
}
