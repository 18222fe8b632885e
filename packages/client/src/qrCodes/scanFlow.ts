import type { ScanResult } from '@bank/contract';
import { parseQrPayload } from '@bank/domain';
import { createStore } from 'zustand/vanilla';
import { isServerRefusal, type Api } from '../api';

type ScanStep = { action: 'scan' | 'signed_in' | 'declined' } | (ScanResult & { code: string });

interface ScanState {
  step: ScanStep;
  pendingRequest: 'scan' | 'confirm' | 'decline' | null;
  /** A thrown value or an error code. */
  error: unknown;
}

/** One instance serves one visit to QR Scan, so de-duplication starts afresh when the screen reopens. */
export function createScanFlow({ qrCodes }: Api, getDeviceId: () => string) {
  const store = createStore<ScanState>(() => ({ step: { action: 'scan' }, pendingRequest: null, error: null }));
  const scannedPayloads = new Set<string>();

  function isScanning(): boolean {
    const { step, pendingRequest } = store.getState();
    return step.action === 'scan' && pendingRequest === null;
  }

  async function runRequest(pendingRequest: ScanState['pendingRequest'], sendRequest: () => Promise<ScanStep>) {
    store.setState({ pendingRequest, error: null });
    try {
      store.setState({ step: await sendRequest(), pendingRequest: null });
    } catch (error) {
      // After a lost response the step stays, so that the user can repeat the request.
      store.setState(({ step }) => ({
        step: isServerRefusal(error) ? { action: 'scan' } : step,
        pendingRequest: null,
        error,
      }));
    }
  }

  async function submitCode(code: string): Promise<void> {
    if (!isScanning()) return;
    if (!parseQrPayload(code).ok) store.setState({ error: 'QR_CODE_UNKNOWN' });
    else await runRequest('scan', async () => ({ ...(await qrCodes.scanCode.call({ code })), code }));
  }

  /** The camera reports a code in every frame that shows it. */
  async function handleScanEvent(payload: string): Promise<void> {
    if (!isScanning() || scannedPayloads.has(payload)) return;
    scannedPayloads.add(payload);
    const result = parseQrPayload(payload);
    if (result.ok && result.value.kind !== null) await submitCode(payload);
    else store.setState({ error: 'QR_CODE_UNRELATED' });
  }

  async function decideLogin(decision: 'confirm' | 'decline'): Promise<void> {
    const { step, pendingRequest } = store.getState();
    if (step.action !== 'confirm_login' || pendingRequest !== null) return;
    await runRequest(decision, async () => {
      if (decision === 'confirm') await qrCodes.confirmLogin.call({ code: step.code, deviceId: getDeviceId() });
      else await qrCodes.declineLogin.call({ code: step.code });
      return { action: decision === 'confirm' ? 'signed_in' : 'declined' };
    });
  }

  function restartScan(): void {
    scannedPayloads.clear();
    store.setState(store.getInitialState());
  }

  return { store, handleScanEvent, submitCode, decideLogin, restartScan };
}
