import type { PlatformAdapters } from '@bank/client/session';
import { create } from 'zustand';

type Toast = Parameters<PlatformAdapters['showToast']>[0];

const DURATIONS_MS: Record<Toast['tone'], number> = { success: 4000, info: 6000, error: 8000 };

export const useCurrentToast = create<Toast | null>(() => null);
let timer: number | undefined;

export function dismissToast(): void {
  useCurrentToast.setState(null, true);
}

export function showToast(toast: Toast): void {
  window.clearTimeout(timer);
  timer = window.setTimeout(dismissToast, DURATIONS_MS[toast.tone]);
  useCurrentToast.setState(toast, true);
}
