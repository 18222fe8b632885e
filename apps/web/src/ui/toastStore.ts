interface Toast {
  tone: 'success' | 'error' | 'info';
  text: string;
}

const DURATIONS_MS: Record<Toast['tone'], number> = { success: 4000, info: 6000, error: 8000 };

const listeners = new Set<() => void>();
let currentToast: Toast | null = null;
let timer: number | undefined;

function setToast(toast: Toast | null): void {
  currentToast = toast;
  for (const listener of listeners) listener();
}

export function showToast(toast: Toast): void {
  window.clearTimeout(timer);
  timer = window.setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
  setToast(toast);
}

export function getToast(): Toast | null {
  return currentToast;
}

export function subscribeToToasts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
