import { useMemo } from 'react';
import { getErrorCode } from '../api';
import { getErrorMessage } from '../i18n';
import { useClient } from './useClient';

// The user cancelled, or the sign-in screen already explains the error.
const SILENT_ERROR_CODES = new Set(['SIGNATURE_CANCELLED', 'SESSION_EXPIRED', 'SESSION_REVOKED', 'UNAUTHORIZED']);

export function useToast() {
  const { adapters, i18n } = useClient();
  return useMemo(
    () => ({
      showSuccess: (text: string) => adapters.showToast({ tone: 'success', text }),
      showInfo: (text: string) => adapters.showToast({ tone: 'info', text }),
      showErrorText: (text: string) => adapters.showToast({ tone: 'error', text }),
      /** `error` is a thrown value or an error code. */
      showError: (error: unknown) => {
        if (SILENT_ERROR_CODES.has(getErrorCode(error))) return;
        adapters.showToast({ tone: 'error', text: getErrorMessage(i18n.t, error) });
      },
    }),
    [adapters, i18n],
  );
}
