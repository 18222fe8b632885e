import { expect, test } from 'vitest';
import { parseQrPayload } from './payload';

test.each([
  ['login:AB10CD34', 'login'],
  ['approve:AB10CD34', 'approve'],
  [' ablo-cd34 ', null],
  ['Login: AB10 CD34', 'login'],
])('%j is a code of kind %s', (text, kind) => {
  expect(parseQrPayload(text)).toEqual({ ok: true, value: { kind, code: 'AB10CD34' } });
});

test.each(['', 'https://example.com', 'login:', 'pay:AB10CD34', 'login:AB10CD345'])('%j is unrelated', (text) => {
  expect(parseQrPayload(text).errorCode).toBe('QR_CODE_UNRELATED');
});
