import type { QrCodeStatus } from '@bank/contract';
import type { QrCodeKind } from '@bank/domain';
import type { Generated, JSONColumnType } from 'kysely';

export interface AuthTables {
  devices: {
    id: Generated<string>;
    businessId: string;
    userId: string;
    name: string;
    /** P-256 key, base64 SPKI DER. */
    publicKey: string;
    secretHash: Buffer;
    linkedAt: Date;
    lastSignInAt: Date;
    revokedAt: Date | null;
  };
  sessions: {
    id: Generated<string>;
    businessId: string;
    userId: string;
    deviceId: string;
    /** Null for a phone session. */
    browser: string | null;
    isRooted: boolean;
    createdAt: Date;
    lastActiveAt: Date;
    revokedAt: Date | null;
  };
  sessionTokens: {
    accessTokenHash: Buffer;
    /** Null for the cookie of a desktop session. */
    refreshTokenHash: Buffer | null;
    businessId: string;
    sessionId: string;
    issuedAt: Date;
    /** The request that replaced these tokens. */
    refreshRequestId: string | null;
    successorSeed: string | null;
  };
  smsChallenges: {
    userId: string;
    businessId: string;
    challengeHash: Buffer;
    purpose: 'link_device' | 'set_password';
    credentialFingerprint: Buffer;
    codeHash: Buffer;
    createdAt: Date;
    sentAt: Date;
  };
  passwordSetupCodes: { userId: string; businessId: string; codeHash: string; expiresAt: Date };
  signInNonces: { nonceHash: Buffer; deviceId: string; expiresAt: Date };
  signInAttempts: { usernameHash: Buffer; attemptCount: number; lastAttemptAt: Date };
  rateLimitCounters: { key: string; expiresAt: Date; requestCount: number };
  apiKeys: {
    id: Generated<string>;
    kind: 'supplier' | 'bank';
    businessId: string | null;
    name: string;
    keyHash: Buffer;
    createdAt: Date;
    revokedAt: Date | null;
  };
  qrCodes: {
    id: Generated<string>;
    kind: QrCodeKind;
    codeHash: Buffer;
    status: Generated<Exclude<QrCodeStatus, 'expired'>>;
    businessId: string | null;
    orderId: string | null;
    browser: string | null;
    browserSecretHash: Buffer | null;
    scanningSessionId: string | null;
    desktopSessionId: string | null;
    createdAt: Date;
    expiresAt: Date;
  };
  preferences: { userId: string; businessId: string; settings: JSONColumnType<Record<string, unknown>> };
}
