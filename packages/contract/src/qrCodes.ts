import * as v from 'valibot';
import { profileSchema } from './auth';
import { createTextSchema, emptySchema, idSchema } from './common';
import { defineProcedure, PHONE, PHONE_WRITE, PUBLIC, SESSION, TRUSTED_PHONE_WRITE } from './procedure';

/** A scanned payload or a typed code. */
const codeSchema = createTextSchema(1, 100);

const qrCodeSchema = v.object({
  qrCodeId: v.string(),
  code: v.string(),
  payload: v.string(),
  expiresInSeconds: v.number(),
});
export type QrCode = v.InferOutput<typeof qrCodeSchema>;

const qrCodeStatusSchema = v.picklist(['pending', 'scanned', 'approved', 'rejected', 'expired']);
export type QrCodeStatus = v.InferOutput<typeof qrCodeStatusSchema>;

const scanResultSchema = v.variant('action', [
  v.object({ action: v.literal('confirm_login'), browser: v.string(), requestedAt: v.string() }),
  v.object({ action: v.picklist(['decide_order', 'sign_draft']), orderId: v.string() }),
]);
export type ScanResult = v.InferOutput<typeof scanResultSchema>;

export const qrCodesContract = {
  createLoginCode: defineProcedure(
    'POST',
    '/auth/qr-logins',
    PUBLIC,
    'Create a sign-in code, bound to this browser by a cookie',
  ).output(qrCodeSchema),
  claimLogin: defineProcedure(
    'POST',
    '/auth/qr-logins/{qrCodeId}/claim',
    PUBLIC,
    'Wait up to 25 seconds for a status other than knownStatus; "approved" sets the session cookie and returns the profile',
  )
    .input(v.object({ qrCodeId: idSchema, knownStatus: v.optional(qrCodeStatusSchema) }))
    .output(v.object({ status: qrCodeStatusSchema, profile: v.optional(profileSchema) })),
  confirmLogin: defineProcedure(
    'POST',
    '/auth/qr-logins/confirm',
    TRUSTED_PHONE_WRITE,
    'Sign in the browser that requested a scanned code',
  )
    .input(v.object({ code: codeSchema, deviceId: idSchema }))
    .output(emptySchema),
  declineLogin: defineProcedure('POST', '/auth/qr-logins/decline', PHONE, 'Decline a scanned sign-in code')
    .input(v.object({ code: codeSchema }))
    .output(emptySchema),
  createApprovalCode: defineProcedure('POST', '/api/qr-codes', SESSION, 'Create a code for a pending order or a draft')
    .input(v.object({ orderId: idSchema }))
    .output(qrCodeSchema),
  getApprovalCodeStatus: defineProcedure(
    'GET',
    '/api/qr-codes/{qrCodeId}',
    SESSION,
    'Get the status of an approval code',
  )
    .input(v.object({ qrCodeId: idSchema }))
    .output(v.object({ status: qrCodeStatusSchema })),
  scanCode: defineProcedure('POST', '/api/qr-codes/scan', PHONE_WRITE, 'Use a code, once')
    .input(v.object({ code: codeSchema }))
    .output(scanResultSchema),
};
