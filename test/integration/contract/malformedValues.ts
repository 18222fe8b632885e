import { MAX_MINOR_UNITS } from '@bank/domain';

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [null], {}];
const MALFORMED_TEXTS = [
  '',
  ' ',
  'a NUL \0 character',
  'a lone \ud800 surrogate',
  'x'.repeat(5000),
  `'"; -- %_\\ 📱`,
  '__proto__',
  'constructor',
];
const EXTREME_NUMBERS = [0, -1, 0.5, 2 ** 31, MAX_MINOR_UNITS, Number.MAX_SAFE_INTEGER, 1e308];
const EXTREME_DECIMALS = [
  '0',
  '-1',
  '100',
  '0.000000000000001',
  '999999999999.99',
  '-999999999999999',
  '999999999999999.999999999999999',
  '1e308',
];
const EXTREME_DATES = ['1900-01-01', '2999-12-31', '0000-01-01', '2027-02-30'];
const UNUSUAL_CURRENCIES = ['XXX', 'JPY', 'BHD', 'IDR', 'GBP'];

const CURSOR_KEYS = ['\0', '\ud800', '2027-01-04', '2027-02-30', -1, 0.5, Number.MAX_SAFE_INTEGER, 1e308];
const MALFORMED_CURSORS = [
  null,
  {},
  ...CURSOR_KEYS,
  ...CURSOR_KEYS.flatMap((first) => CURSOR_KEYS.map((second) => [first, second])),
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

function listExtremeTexts(validText) {
  if (/^\d+$/.test(validText)) return EXTREME_DECIMALS;
  if (/^\d{4}-\d\d-\d\d$/.test(validText)) return EXTREME_DATES;
  return validText === 'EUR' ? UNUSUAL_CURRENCIES : [];
}

/** Lists replacements for the valid `value` at `path`. A schema accepts some of them, which then reach the handler. */
export function listMalformedValues({ path, value }) {
  if (path.at(-1) === 'cursor') return [...MALFORMED_TEXTS, ...MALFORMED_CURSORS];
  if (typeof value === 'number') return [...WRONG_TYPES, ...EXTREME_NUMBERS];
  if (typeof value === 'string' || value === null)
    return [...WRONG_TYPES, ...MALFORMED_TEXTS, ...listExtremeTexts(value)];
  return Array.isArray(value) ? [...WRONG_TYPES, [...value, ...value]] : WRONG_TYPES;
}

/** Each entry is a description, a body and its media type. */
export const MALFORMED_BODIES = [
  ['truncated JSON', '{"a":', 'application/json'],
  ['a JSON string', '"text"', 'application/json'],
  ['a JSON array', '[1]', 'application/json'],
  ['deep nesting', `{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`, 'application/json'],
  ['a prototype member', '{"__proto__":{"roles":["approver"]}}', 'application/json'],
  ['invalid UTF-8', new Uint8Array([0xff, 0xfe, 0x00]), 'application/json'],
  ['a form', 'a=1', 'application/x-www-form-urlencoded'],
  ['plain text', '{}', 'text/plain'],
  ['broken multipart', 'text', 'multipart/form-data; boundary=x'],
];
