import * as v from 'valibot';
import { createFailure, createSuccess, type ParseResult } from '../parseResult';

const QR_CODE_KINDS = ['login', 'approve'] as const;
export type QrCodeKind = (typeof QR_CODE_KINDS)[number];

export const QR_CODE_LIFETIME_SECONDS = 120;
/** Crockford's Base32, which omits the letters that resemble digits. */
export const QR_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const QR_CODE_LENGTH = 8;

const codeSchema = v.pipe(
  v.string(),
  v.transform((text) =>
    text
      .replace(/[\s\-–—]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  ),
  v.regex(new RegExp(`^[${QR_CODE_ALPHABET}]{${QR_CODE_LENGTH}}$`)),
);

export function buildQrPayload(kind: QrCodeKind, code: string): string {
  return `${kind}:${code}`;
}

export function formatQrCode(code: string): string {
  return `${code.slice(0, QR_CODE_LENGTH / 2)}-${code.slice(QR_CODE_LENGTH / 2)}`;
}

/** Parses a scanned payload or a typed code. `kind` is null when `text` has no prefix. */
export function parseQrPayload(
  text: string,
): ParseResult<{ kind: QrCodeKind | null; code: string }, 'QR_CODE_UNRELATED'> {
  const upperCaseText = text.trim().toUpperCase();
  const kind = QR_CODE_KINDS.find((candidate) => upperCaseText.startsWith(`${candidate.toUpperCase()}:`)) ?? null;
  const result = v.safeParse(codeSchema, upperCaseText.slice(kind ? kind.length + 1 : 0));
  return result.success ? createSuccess({ kind, code: result.output }) : createFailure('QR_CODE_UNRELATED');
}
