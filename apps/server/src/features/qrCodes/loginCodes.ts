import type { QrCode, ScanResult } from '@bank/contract';
import { QR_CODE_LIFETIME_SECONDS } from '@bank/domain';
import { ApiError } from '../../errors/apiError';
import type { CoreDependencies } from '../../dependencies';
import type { Session } from '../../scope';
import { consumeRateLimit } from '../auth/rateLimits';
import { createToken, hashSecret } from '../auth/secrets';
import { createSession } from '../auth/sessions';
import { addSeconds } from '../auth/time';
import { describeBrowser } from './describeBrowser';
import { insertQrCode } from './insertQrCode';
import { createExpiredCodeError, transitionQrCode, type QrCodeRecord, type QrCodeTransition } from './transitionQrCode';

/** The least time left to confirm after a scan, and to claim the session after a confirmation. */
const STEP_TIMEOUT_SECONDS = 60;
export const MAX_LOGIN_DURATION_SECONDS = QR_CODE_LIFETIME_SECONDS + 2 * STEP_TIMEOUT_SECONDS;

function extendExpiry({ expiresAt }: QrCodeRecord, now: Date): Date {
  const stepDeadline = addSeconds(now, STEP_TIMEOUT_SECONDS);
  return expiresAt > stepDeadline ? expiresAt : stepDeadline;
}

function getBrowser({ id, browser }: QrCodeRecord): string {
  if (browser === null) throw new Error(`sign-in code ${id} has no browser`);
  return browser;
}

/** Only the holder of `browserSecret` can claim the session. */
export async function createLoginCode(
  { database, clock }: CoreDependencies,
  client: { address: string; userAgent: string | undefined },
): Promise<{ qrCode: QrCode; browserSecret: string }> {
  const now = clock.getNow();
  await consumeRateLimit(database, 'loginCodesPerAddress', client.address, now);
  const browserSecret = createToken();
  const browser = describeBrowser(client.userAgent);
  const qrCode = await insertQrCode(
    database,
    { kind: 'login', browser, browserSecretHash: hashSecret(browserSecret) },
    now,
  );
  return { qrCode, browserSecret };
}

export function decideLoginScan(
  { businessId, sessionId, now }: Session,
  record: QrCodeRecord,
): QrCodeTransition<ScanResult> {
  return {
    changes: { status: 'scanned', businessId, scanningSessionId: sessionId, expiresAt: extendExpiry(record, now) },
    result: { action: 'confirm_login', browser: getBrowser(record), requestedAt: record.createdAt.toISOString() },
  };
}

function assertScannedBy(session: Session, record: QrCodeRecord): void {
  if (record.scanningSessionId !== session.sessionId) throw createExpiredCodeError();
}

/** The desktop session exists from here on, so a revocation before the claim covers it. */
export async function confirmLogin(
  dependencies: CoreDependencies,
  session: Session,
  { code, deviceId }: { code: string; deviceId: string },
): Promise<void> {
  if (deviceId !== session.device?.id)
    throw new ApiError('FORBIDDEN', `deviceId ${deviceId} is not the device of this session`);
  await transitionQrCode(dependencies, session, code, 'scanned', async (record, transaction) => {
    assertScannedBy(session, record);
    const fields = { userId: session.user.id, deviceId, browser: getBrowser(record), isRooted: false };
    const desktopSessionId = await createSession(transaction, session, fields, { method: 'qr_code' });
    return {
      changes: { status: 'approved', desktopSessionId, expiresAt: extendExpiry(record, session.now) },
      result: null,
    };
  });
}

export async function declineLogin(dependencies: CoreDependencies, session: Session, code: string): Promise<void> {
  await transitionQrCode(dependencies, session, code, 'scanned', (record) => {
    assertScannedBy(session, record);
    return { changes: { status: 'rejected' }, result: null };
  });
}
