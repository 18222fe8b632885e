import type { QrCode } from '@bank/contract';
import { buildQrPayload, QR_CODE_ALPHABET, QR_CODE_LENGTH, QR_CODE_LIFETIME_SECONDS } from '@bank/domain';
import type { Database } from '../../database/schema';
import { createRandomCode, hashSecret } from '../auth/secrets';
import { addSeconds } from '../auth/time';

type QrCodeSubject =
  | { kind: 'login'; browser: string; browserSecretHash: Buffer }
  | { kind: 'approve'; businessId: string; orderId: string };

export async function insertQrCode(database: Database, subject: QrCodeSubject, now: Date): Promise<QrCode> {
  const code = createRandomCode(QR_CODE_LENGTH, QR_CODE_ALPHABET);
  const row = await database
    .insertInto('qrCodes')
    .values({
      ...subject,
      codeHash: hashSecret(code),
      createdAt: now,
      expiresAt: addSeconds(now, QR_CODE_LIFETIME_SECONDS),
    })
    .onConflict((conflict) => conflict.column('codeHash').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!row) return insertQrCode(database, subject, now);
  return {
    qrCodeId: row.id,
    code,
    payload: buildQrPayload(subject.kind, code),
    expiresInSeconds: QR_CODE_LIFETIME_SECONDS,
  };
}
