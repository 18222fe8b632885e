import { expect, test } from 'vitest';
import { describeBrowser } from './describeBrowser';

test.each([
  [
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36 Edg/140.0.0.0',
    'Microsoft Edge (Windows)',
  ],
  [
    'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15',
    'Safari (macOS)',
  ],
  ['Your bank asks you to confirm/1.0 (now)', 'Browser'],
  ['', 'Browser'],
  [undefined, 'Browser'],
])('describes %j as %j', (userAgent, expectedLabel) => {
  expect(describeBrowser(userAgent)).toBe(expectedLabel);
});
