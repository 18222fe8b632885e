import type { QrCode, QrCodeStatus } from '@bank/contract';
import { formatQrCode } from '@bank/domain';
import { useQuery } from '@tanstack/react-query';
import { useId, useReducer } from 'react';
import { useSecondsLeft } from '../session';

export interface DisplayedCode {
  status: 'loading' | 'error' | QrCodeStatus;
  /** The text to encode. It and `displayCode` are empty until a code exists. */
  payload: string;
  /** The code for typing, such as "7K2M-9QXA". */
  displayCode: string;
  secondsLeft: number;
  error: unknown;
  refreshCode: () => void;
}

/** Creates one code per mount, per `subject` and per `refreshCode` call. */
export function useDisplayedCode(subject: string, createCode: () => Promise<QrCode>) {
  const instanceId = useId();
  const [refreshCount, refreshCode] = useReducer((count: number) => count + 1, 0);
  const { data, dataUpdatedAt, error } = useQuery({
    queryKey: ['qrCode', instanceId, subject, refreshCount],
    queryFn: createCode,
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    meta: { isLive: false },
  });
  const secondsLeft = useSecondsLeft(data ? dataUpdatedAt + data.expiresInSeconds * 1000 : 0);

  function describeCode(serverStatus: QrCodeStatus = 'pending', statusError: unknown = null): DisplayedCode {
    const code = {
      payload: data?.payload ?? '',
      displayCode: data ? formatQrCode(data.code) : '',
      secondsLeft,
      error: error ?? statusError,
      refreshCode,
    };
    if (code.error) return { ...code, status: 'error' };
    if (!data) return { ...code, status: 'loading' };
    return { ...code, status: serverStatus === 'pending' && secondsLeft === 0 ? 'expired' : serverStatus };
  }

  return { qrCodeId: data?.qrCodeId, describeCode };
}
