import { CSRF_HEADER } from '@bank/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInOnPhone } from '../../factories/phone';
import { startTestServer } from '../../support/testServer';
import { isSessionProcedure, procedures, sendRequest } from './procedures';
import { listValidInputs } from './sampleInputs';
import { readRows } from './snapshot';
import { createTenant } from './tenant';

let server, tenant, approverPhone, rootedPhone, signedOutPhone;
beforeAll(async () => {
  server = await startTestServer();
  tenant = await createTenant(server, 'Alpha');
  approverPhone = await signInOnPhone(server, tenant.approver);
  rootedPhone = await signInOnPhone(server, tenant.owner, { isRooted: true });
  signedOutPhone = await signInOnPhone(server, tenant.owner);
  await signedOutPhone.api.auth.signOut();
});
afterAll(() => server.close());

function listProcedureNames(isIncluded) {
  return procedures
    .filter(isIncluded)
    .map(({ name }) => name)
    .toSorted();
}

/** Each entry is whether the case applies, the caller, the request headers and the expected error code. */
function listRefusals(procedure) {
  const { access, role, blocksRootedDevice } = procedure.policy;
  const needsSession = isSessionProcedure(procedure);
  const isCookieWrite = access === 'session' && procedure.method !== 'GET';
  const desktopHeaders = tenant.desktop.getHeaders();
  return [
    [true, 'anonymous', {}, 'UNAUTHORIZED'],
    [true, 'unknown token', { authorization: 'Bearer unknown' }, 'UNAUTHORIZED'],
    [true, 'unknown cookie', { ...desktopHeaders, cookie: 'bank_session=%00' }, 'UNAUTHORIZED'],
    [access !== 'supplier', 'supplier key', tenant.getHeaders('supplier'), 'UNAUTHORIZED'],
    [access !== 'bank', 'bank key', tenant.getHeaders('bank'), 'UNAUTHORIZED'],
    [!needsSession, 'phone', tenant.getHeaders('phone'), 'UNAUTHORIZED'],
    [!needsSession, 'desktop', desktopHeaders, 'UNAUTHORIZED'],
    [needsSession, 'signed-out phone', signedOutPhone.getHeaders(), 'SESSION_REVOKED'],
    [access === 'phone', 'desktop', desktopHeaders, 'PHONE_REQUIRED'],
    [isCookieWrite, 'no CSRF header', { ...desktopHeaders, [CSRF_HEADER]: '' }, 'FORBIDDEN'],
    [isCookieWrite, 'cross-site page', { ...desktopHeaders, 'sec-fetch-site': 'cross-site' }, 'FORBIDDEN'],
    [role === 'payer', 'approver', approverPhone.getHeaders(), 'ROLE_REQUIRED'],
    [role === 'approver', 'payer', tenant.payerPhone.getHeaders(), 'ROLE_REQUIRED'],
    [blocksRootedDevice, 'rooted phone', rootedPhone.getHeaders(), 'DEVICE_ROOTED'],
  ].filter(([isApplicable]) => isApplicable);
}

test.each(procedures.filter(({ policy }) => policy.access !== 'public'))(
  '$name refuses every other caller',
  async (procedure) => {
    const [input] = listValidInputs(procedure, tenant.knownValues);
    const expectedRows = await readRows(server, 'business_id', tenant.business.id);
    for (const [, callerName, headers, expectedCode] of listRefusals(procedure))
      expect((await sendRequest(server, procedure, input, headers)).outcome, callerName).toBe(expectedCode);
    expect(await readRows(server, 'business_id', tenant.business.id)).toEqual(expectedRows);
  },
);

// The cases above trust the declared policies. These lists make a weaker policy a deliberate change.

test('only sign-in procedures are public', () => {
  expect(listProcedureNames(({ policy }) => policy.access === 'public')).toEqual([
    'auth.completePasswordSetup',
    'auth.createNonce',
    'auth.findDesktopSession',
    'auth.linkDevice',
    'auth.refreshTokens',
    'auth.resendSmsCode',
    'auth.signIn',
    'auth.signInWithDeviceKey',
    'auth.startPasswordSetup',
    'qrCodes.claimLogin',
    'qrCodes.createLoginCode',
  ]);
});

test('a desktop session cannot move money or change payees, passwords or devices', () => {
  expect(listProcedureNames(({ policy, method }) => policy.access === 'session' && method !== 'GET')).toEqual([
    'auth.recordActivity',
    'auth.signOut',
    'invoiceQueries.closeQuery',
    'invoiceQueries.createQuery',
    'invoiceQueries.replyToQuery',
    'invoices.findInvoices',
    'payments.discardDraft',
    'payments.reviewOrder',
    'payments.saveDraft',
    'payments.suggestRun',
    'preferences.updatePreferences',
    'qrCodes.createApprovalCode',
  ]);
});

test('a rooted phone cannot pay, approve, edit payees or confirm a desktop sign-in', () => {
  expect(listProcedureNames(({ policy }) => policy.blocksRootedDevice)).toEqual([
    'approvals.approveOrder',
    'invoices.applyCredit',
    'payees.deletePayee',
    'payees.savePayee',
    'payments.submitOrder',
    'qrCodes.confirmLogin',
  ]);
});
