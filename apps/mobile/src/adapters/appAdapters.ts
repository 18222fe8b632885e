import type { PhoneAdapters } from '@bank/client/auth';
import { createContext, use } from 'react';

/** Everything that an entry point passes to the app. */
export interface AppAdapters extends Omit<PhoneAdapters, 'showToast'> {
  openSystemSettings: () => Promise<void>;
}

export const AdaptersContext = createContext<AppAdapters | null>(null);

export function useAdapters(): AppAdapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AppProviders ancestor');
  return adapters;
}
