import { ORPCError } from '@orpc/client';
import { expect, test, vi } from 'vitest';
import { ClientError } from '../api';
import { createScanFlow } from './scanFlow';

const PAYLOAD = 'login:7K2M9QXA';

/** As on the server, the code works once. */
function createSingleUseApi() {
  const scanCode = vi
    .fn()
    .mockRejectedValue(new ORPCError('QR_CODE_EXPIRED', { status: 410 }))
    .mockResolvedValueOnce({ action: 'confirm_login', browser: 'Firefox', requestedAt: '2027-01-04T09:00:00Z' });
  const confirmLogin = vi.fn().mockResolvedValue({});
  const api = { qrCodes: { scanCode: { call: scanCode }, confirmLogin: { call: confirmLogin } } };
  return { scanCode, confirmLogin, openFlow: () => createScanFlow(api, () => 'device-id') };
}

test('five scan events for one code send one request and show no error', async () => {
  const { scanCode, openFlow } = createSingleUseApi();
  const flow = openFlow();

  await Promise.all([1, 2, 3].map(() => flow.handleScanEvent(PAYLOAD)));
  await flow.handleScanEvent(PAYLOAD);
  await flow.handleScanEvent(PAYLOAD);

  expect(scanCode).toHaveBeenCalledOnce();
  expect(flow.store.getState()).toMatchObject({ step: { action: 'confirm_login' }, error: null });
});

test('reopening the screen sends a used code again, once', async () => {
  const { scanCode, openFlow } = createSingleUseApi();
  await openFlow().handleScanEvent(PAYLOAD);

  const flow = openFlow();
  await flow.handleScanEvent(PAYLOAD);
  await flow.handleScanEvent(PAYLOAD);

  expect(scanCode).toHaveBeenCalledTimes(2);
  expect(flow.store.getState().error).toMatchObject({ code: 'QR_CODE_EXPIRED' });
});

test.each(['https://example.com', '7K2M9QXA', 'login:', ''])(
  'the scanned payload "%s" is never sent',
  async (payload) => {
    const { scanCode, openFlow } = createSingleUseApi();
    const flow = openFlow();

    await flow.handleScanEvent(payload);

    expect(scanCode).not.toHaveBeenCalled();
    expect(flow.store.getState().error).toBe('QR_CODE_UNRELATED');
  },
);

test('a confirmation that received no response can be repeated', async () => {
  const { confirmLogin, openFlow } = createSingleUseApi();
  const flow = openFlow();
  await flow.submitCode('7k2m-9qxa');
  confirmLogin.mockRejectedValueOnce(new ClientError('NO_RESPONSE'));

  await flow.decideLogin('confirm');
  expect(flow.store.getState().step.action).toBe('confirm_login');
  await flow.decideLogin('confirm');

  expect(confirmLogin).toHaveBeenLastCalledWith({ code: '7k2m-9qxa', deviceId: 'device-id' });
  expect(flow.store.getState()).toMatchObject({ step: { action: 'signed_in' }, error: null });
});
