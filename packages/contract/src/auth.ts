import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, USER_ROLES } from '@bank/domain';
import * as v from 'valibot';
import { createStringSchema, createTextSchema, emptySchema, idSchema, moneySchema, signatureSchema } from './common';
import { LANGUAGES } from './preferences';
import { defineProcedure, PHONE_WRITE, PUBLIC, SESSION, SESSION_WRITE } from './procedure';

export const usernameSchema = v.pipe(createTextSchema(1, 100), v.toLowerCase());
const passwordSchema = v.pipe(createStringSchema(MAX_PASSWORD_LENGTH), v.minLength(1));
export const newPasswordSchema = v.pipe(passwordSchema, v.minLength(MIN_PASSWORD_LENGTH));
const secretSchema = createTextSchema(1, 200);
const isRootedSchema = v.optional(v.boolean(), false);
/** The phone's language. It becomes the preference of a user who has none yet. */
const initialLanguageSchema = v.optional(v.picklist(LANGUAGES));

export const profileSchema = v.object({
  user: v.object({
    id: v.string(),
    username: v.string(),
    displayName: v.string(),
    maskedPhone: v.string(),
    roles: v.array(v.picklist(USER_ROLES)),
    approvalLimit: moneySchema,
  }),
  business: v.object({ id: v.string(), name: v.string(), timeZone: v.string() }),
  /** Clients derive "today" and countdowns from this instant, never from their own clock alone. */
  serverTime: v.string(),
});
export type Profile = v.InferOutput<typeof profileSchema>;

const tokensSchema = v.object({ accessToken: v.string(), refreshToken: v.string(), expiresInSeconds: v.number() });
export type Tokens = v.InferOutput<typeof tokensSchema>;

const signedInSchema = v.object({ status: v.literal('signed_in'), tokens: tokensSchema, profile: profileSchema });
export type SignedIn = v.InferOutput<typeof signedInSchema>;

const smsChallengeSchema = v.object({
  status: v.literal('sms_code_required'),
  challengeId: v.string(),
  maskedPhone: v.string(),
  isSmsSent: v.boolean(),
  resendAfterSeconds: v.number(),
});
export type SmsChallenge = v.InferOutput<typeof smsChallengeSchema>;

/** Proves possession of a linked phone during a password sign-in. */
const deviceCredentialSchema = v.object({ deviceId: idSchema, deviceSecret: secretSchema });
export type DeviceCredential = v.InferOutput<typeof deviceCredentialSchema>;

const deviceLinkEntries = {
  challengeId: secretSchema,
  smsCode: createTextSchema(1, 20),
  publicKey: v.pipe(v.string(), v.maxLength(256), v.base64(), v.description('P-256 key, base64 SPKI DER')),
  deviceName: createTextSchema(1, 100),
  isRooted: isRootedSchema,
};
const deviceLinkedSchema = v.object({ ...signedInSchema.entries, device: deviceCredentialSchema });

const securityOverviewSchema = v.object({
  devices: v.array(
    v.object({ id: v.string(), name: v.string(), linkedAt: v.string(), lastSeen: v.string(), isCurrent: v.boolean() }),
  ),
  desktopSessions: v.array(
    v.object({
      id: v.string(),
      browser: v.string(),
      createdAt: v.string(),
      lastSeen: v.string(),
      isCurrent: v.boolean(),
    }),
  ),
});
export type SecurityOverview = v.InferOutput<typeof securityOverviewSchema>;

export const authContract = {
  signIn: defineProcedure(
    'POST',
    '/auth/sign-in',
    PUBLIC,
    'Sign in with a password; an unlinked phone receives an SMS code',
  )
    .input(
      v.object({
        username: usernameSchema,
        password: passwordSchema,
        device: v.nullish(deviceCredentialSchema, null),
        isRooted: isRootedSchema,
        language: initialLanguageSchema,
      }),
    )
    .output(v.variant('status', [signedInSchema, smsChallengeSchema])),
  resendSmsCode: defineProcedure('POST', '/auth/resend-code', PUBLIC, 'Send a new SMS code for a challenge')
    .input(v.object({ challengeId: secretSchema }))
    .output(smsChallengeSchema),
  linkDevice: defineProcedure(
    'POST',
    '/auth/link-device',
    PUBLIC,
    'Confirm the SMS code, register the device key and sign in',
  )
    .input(v.object(deviceLinkEntries))
    .output(deviceLinkedSchema),
  createNonce: defineProcedure('POST', '/auth/nonce', PUBLIC, 'Create a single-use nonce for sign-in by device key')
    .input(v.object({ deviceId: idSchema }))
    .output(v.object({ nonce: v.string() })),
  signInWithDeviceKey: defineProcedure('POST', '/auth/device-sign-in', PUBLIC, 'Sign in with a signed nonce')
    .input(v.object({ deviceId: idSchema, nonce: secretSchema, signature: signatureSchema, isRooted: isRootedSchema }))
    .output(signedInSchema),
  refreshTokens: defineProcedure('POST', '/auth/refresh', PUBLIC, 'Rotate the tokens')
    .input(v.object({ refreshToken: secretSchema, refreshRequestId: idSchema }))
    .output(tokensSchema),
  startPasswordSetup: defineProcedure(
    'POST',
    '/auth/password-setup',
    PUBLIC,
    "Exchange the operator's one-time code for an SMS code",
  )
    .input(v.object({ username: usernameSchema, setupCode: secretSchema, language: initialLanguageSchema }))
    .output(smsChallengeSchema),
  completePasswordSetup: defineProcedure(
    'POST',
    '/auth/password-setup/complete',
    PUBLIC,
    'Set the password, link this phone and sign in',
  )
    .input(v.object({ ...deviceLinkEntries, newPassword: newPasswordSchema }))
    .output(deviceLinkedSchema),
  getProfile: defineProcedure('GET', '/auth/profile', SESSION, 'Get the signed-in user').output(profileSchema),
  findDesktopSession: defineProcedure(
    'GET',
    '/auth/desktop-session',
    PUBLIC,
    'Get the user of the session cookie, or null without a valid one',
  ).output(v.object({ profile: v.nullable(profileSchema) })),
  recordActivity: defineProcedure('POST', '/auth/activity', SESSION, 'Restart the idle timeout; GET requests never do')
    .input(v.object({ idleSeconds: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(3600)), 0) }))
    .output(emptySchema),
  signOut: defineProcedure('POST', '/auth/sign-out', SESSION_WRITE, 'End the session').output(emptySchema),
  changePassword: defineProcedure(
    'POST',
    '/auth/password',
    PHONE_WRITE,
    'Change the password and revoke all other devices and sessions',
  )
    .input(v.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema }))
    .output(emptySchema),
  getSecurityOverview: defineProcedure(
    'GET',
    '/auth/security',
    SESSION,
    'List linked devices and desktop sessions',
  ).output(securityOverviewSchema),
  revokeDevice: defineProcedure(
    'DELETE',
    '/auth/devices/{deviceId}',
    PHONE_WRITE,
    'Unlink a device and end its sessions',
  )
    .input(v.object({ deviceId: idSchema }))
    .output(emptySchema),
  revokeSession: defineProcedure('DELETE', '/auth/sessions/{sessionId}', PHONE_WRITE, 'End a desktop session')
    .input(v.object({ sessionId: idSchema }))
    .output(emptySchema),
};
