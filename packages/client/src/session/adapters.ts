import type { DownloadedFile } from '../api';

export interface ToastMessage {
  tone: 'success' | 'error' | 'info';
  text: string;
}

/** What both the phone and the desktop provide. */
export interface PlatformAdapters {
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  /** Returns a random UUID. */
  createId: () => string;
  /** The device counts as online until `listener` is called. Returns the function that unsubscribes. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  saveFile: (file: DownloadedFile) => void | Promise<void>;
  showToast: (message: ToastMessage) => void;
}
