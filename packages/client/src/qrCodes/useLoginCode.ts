import type { QrCodeStatus } from '@bank/contract';
import { useEffect, useState } from 'react';
import { isServerRefusal } from '../api';
import { useClient, waitForDelay, type DesktopClient } from '../session';
import { useDisplayedCode, type DisplayedCode } from './useDisplayedCode';

const RETRY_DELAY_MS = 1000;

async function claimLogin(
  client: DesktopClient,
  qrCodeId: string,
  signal: AbortSignal,
  onStatus: (status: QrCodeStatus) => void,
): Promise<void> {
  let status = 'pending' as QrCodeStatus;
  while (!signal.aborted && (status === 'pending' || status === 'scanned')) {
    try {
      const claim = await client.getApi().qrCodes.claimLogin.call({ qrCodeId, knownStatus: status }, { signal });
      status = claim.status;
      if (claim.profile) client.signIn(claim.profile);
      else onStatus(status);
    } catch (error) {
      if (isServerRefusal(error)) throw error;
      await waitForDelay(RETRY_DELAY_MS, signal);
    }
  }
}

/** Shows a sign-in code on the desktop, and signs in when a phone confirms it. */
export function useLoginCode(): DisplayedCode {
  const client = useClient() as DesktopClient;
  const { qrCodeId, describeCode } = useDisplayedCode('login', () => client.getApi().qrCodes.createLoginCode.call());
  const [claim, setClaim] = useState<{ qrCodeId: string; status?: QrCodeStatus; error?: unknown }>();

  useEffect(() => {
    if (!qrCodeId) return;
    const controller = new AbortController();
    claimLogin(client, qrCodeId, controller.signal, (status) => setClaim({ qrCodeId, status })).catch(
      (error: unknown) => setClaim({ qrCodeId, error }),
    );
    return () => controller.abort();
  }, [client, qrCodeId]);

  return claim && claim.qrCodeId === qrCodeId ? describeCode(claim.status, claim.error) : describeCode();
}
