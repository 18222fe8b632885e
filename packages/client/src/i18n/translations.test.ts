import { ORPCError } from '@orpc/client';
import { expect, test } from 'vitest';
import { createI18n, selectLanguage } from './createI18n';
import { getErrorMessage } from './errorMessages';
import { importTranslations } from './importTranslations';

/** A singular form may spell out its count, so {{count}} is not compared. */
function listPlaceholders(node, keyPath = '') {
  if (typeof node !== 'string') {
    return Object.entries(node).flatMap(([key, child]) => listPlaceholders(child, `${keyPath}.${key}`));
  }
  return (node.match(/{{(?!count}})[^}]+}}/g) ?? []).map((placeholder) => `${keyPath} ${placeholder}`);
}

test.each(['de', 'fr'])('every %s text has the placeholders of its English text', async (language) => {
  const expected = new Set(listPlaceholders(await importTranslations('en')));
  expect(new Set(listPlaceholders(await importTranslations(language)))).toEqual(expected);
});

test.each([
  [['pl-PL', 'FR-ch', 'de'], 'fr'],
  [['ja'], 'en'],
])('the language tags %j select %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});

test.each([
  ['INSUFFICIENT_FUNDS', 'Insufficient funds'],
  [new ORPCError('QR_CODE_EXPIRED', { status: 410 }), 'Code expired, refresh on the other screen'],
  [
    new ORPCError('SIGN_IN_LOCKED', { status: 429, data: { retryAfterSeconds: 20 } }),
    'Too many failed attempts. Sign-in is locked for 1 minute.',
  ],
  [new TypeError('internal detail'), 'Something went wrong. Try again.'],
])('the error %s reads "%s"', async (error, expected) => {
  const t = await createI18n(importTranslations).changeLanguage('en');
  expect(getErrorMessage(t, error)).toBe(expected);
});
