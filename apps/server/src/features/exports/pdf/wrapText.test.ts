import { expect, test } from 'vitest';
import { wrapText } from './wrapText';

test.each([
  ['', []],
  ['one two three', ['one two', 'three']],
  ['a\r\n\r\nb\tc', ['a', 'b c']],
  ['abcdefghijklmnopqr s', ['abcdefgh', 'ijklmnop', 'qr s']],
  ['due 1\u202f000\u00a0€', ['due', '1\u202f000\u00a0€']],
])('wraps %j at 8 characters', (text, expectedLines) => {
  expect(wrapText(text, 8, ({ length }) => length)).toEqual(expectedLines);
});
