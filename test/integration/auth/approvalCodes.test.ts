import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { signInOnDesktop } from '../../factories/desktop';
import { createSignedInFirm } from '../../factories/firm';
import { buildTransferOrder, createPayee, submitOrder } from '../../factories/payments';
import { signInOnPhone } from '../../factories/phone';
import { createSoleUser } from '../../factories/users';
import { startTestServer } from '../../support/testServer';
import { getOutcome } from '../../support/outcomes';

let server, firm, approverPhone, desktop, order;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  firm = await createSignedInFirm(server);
  approverPhone = await signInOnPhone(server, firm.approver);
  desktop = await signInOnDesktop(server, firm.phone);
  order = buildTransferOrder(firm, await createPayee(firm.phone), 600_000);
  await desktop.api.payments.saveDraft(order);
});

function createCode() {
  return desktop.api.qrCodes.createApprovalCode({ orderId: order.orderId });
}

function scanCode({ api }, { payload }) {
  return api.qrCodes.scanCode({ code: payload });
}

async function getCodeStatus({ qrCodeId }) {
  return (await desktop.api.qrCodes.getApprovalCodeStatus({ qrCodeId })).status;
}

test("a draft's code opens Review for its creator only", async () => {
  const qrCode = await createCode();
  expect(qrCode).toMatchObject({ payload: `approve:${qrCode.code}`, expiresInSeconds: 120 });
  expect(await getOutcome(scanCode(approverPhone, qrCode))).toBe('NOT_DRAFT_CREATOR');
  expect(await scanCode(firm.phone, qrCode)).toEqual({ action: 'sign_draft', orderId: order.orderId });
});

test("refused scans leave a pending order's code for an approver, who can use it once", async () => {
  await submitOrder(firm.phone, order);
  const qrCode = await createCode();
  const refusals = [
    [await signInOnPhone(server, await createSoleUser(server)), 'QR_CODE_FOREIGN'],
    [await signInOnPhone(server, firm.payer), 'ROLE_REQUIRED'],
    [await signInOnPhone(server, firm.approver, { isRooted: true }), 'DEVICE_ROOTED'],
    [firm.phone, 'OWN_PAYMENT'],
  ];
  for (const [phone, expectedCode] of refusals) expect(await getOutcome(scanCode(phone, qrCode))).toBe(expectedCode);
  expect(await getCodeStatus(qrCode)).toBe('pending');

  expect(await scanCode(approverPhone, qrCode)).toEqual({ action: 'decide_order', orderId: order.orderId });
  expect(await getCodeStatus(qrCode)).toBe('scanned');
  expect(await getOutcome(scanCode(approverPhone, qrCode))).toBe('QR_CODE_EXPIRED');
});

test('the code expires after 120 seconds, and the payment does not', async () => {
  await submitOrder(firm.phone, order);
  const qrCode = await createCode();
  server.clock.advanceSeconds(120);
  expect(await getOutcome(scanCode(approverPhone, qrCode))).toBe('QR_CODE_EXPIRED');
  expect(await getCodeStatus(qrCode)).toBe('expired');
  expect(await getOutcome(scanCode(approverPhone, await createCode()))).toBe('OK');
});

test('a decided order has no usable code', async () => {
  await submitOrder(firm.phone, order);
  const qrCode = await createCode();
  await approverPhone.api.approvals.rejectOrder({ orderId: order.orderId });
  expect(await getOutcome(scanCode(approverPhone, qrCode))).toBe('PAYMENT_NOT_PENDING');
  expect(await getOutcome(createCode())).toBe('PAYMENT_NOT_PENDING');
});

test('a scanned approval code cannot be confirmed as a sign-in', async () => {
  const qrCode = await createCode();
  await scanCode(firm.phone, qrCode);
  const { api, deviceId } = firm.phone;
  expect(await getOutcome(api.qrCodes.confirmLogin({ code: qrCode.code, deviceId }))).toBe('QR_CODE_EXPIRED');
});
