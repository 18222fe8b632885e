import { useState } from 'react';
import { useStore } from 'zustand';
import { isServerRefusal } from '../api';
import { usePhoneClient } from '../auth/usePhoneClient';
import { useErrorMessage } from '../i18n';
import { createScanFlow } from './scanFlow';

export function useScanFlow() {
  const client = usePhoneClient();
  const getErrorMessage = useErrorMessage();
  const [{ store, ...actions }] = useState(() => createScanFlow(client.getApi(), client.getDeviceId));
  const { step, pendingRequest, error } = useStore(store);
  return {
    ...actions,
    step,
    pendingRequest,
    errorMessage: error ? getErrorMessage(error) : null,
    /** True when the same code may still work. */
    isRetryable: error instanceof Error && !isServerRefusal(error),
  };
}

export type ScanFlow = ReturnType<typeof useScanFlow>;
