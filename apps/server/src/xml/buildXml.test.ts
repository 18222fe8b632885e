import { expect, test } from 'vitest';
import { buildXml } from './buildXml';
import { parseXml } from './parseXml';

test('text and attributes stay text, and characters that XML forbids become spaces', () => {
  const text = `</a><b c="d">&amp; ']]> Żółć 😀`;
  const root = parseXml(buildXml({ root: { '@value': text, omitted: undefined, item: [text, 'a\u0001b\uffffc'] } }));
  expect(root).toMatchObject({ attributes: { value: text }, children: [{ text }, { text: 'a b c' }] });
});
