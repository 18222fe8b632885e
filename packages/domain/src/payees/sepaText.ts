import transliterate from '@sindresorhus/transliterate';
import { createFailure, createSuccess, type ParseResult } from '../parseResult';

export const MAX_NAME_LENGTH = 70;
export const MAX_TOWN_LENGTH = 35;
export const MAX_REFERENCE_LENGTH = 140;

export type SepaTextErrorCode = 'TEXT_TOO_LONG' | 'TEXT_UNSUPPORTED_CHARACTERS';

const NON_SEPA_CHARACTERS = /[^A-Za-z0-9/\-?:().,'+ ]/gu;
const symbolReplacements: readonly (readonly [RegExp, string])[] = [
  [/&/g, '+'],
  [/€/g, 'EUR'],
  [/£/g, 'GBP'],
  [/@/g, '(at)'],
  [/%/g, 'pct'],
  [/[_~=−]/g, '-'],
  [/[\\|]/g, '/'],
  [/[[{<]/g, '('],
  [/[\]}>]/g, ')'],
  [/["`´‘’‚“”„«»]/g, "'"],
  [/;/g, ','],
  [/¼/g, ' 1/4'],
  [/½/g, ' 1/2'],
  [/¾/g, ' 3/4'],
  [/×/g, 'x'],
  [/[!#$*^§°·•]/g, '.'],
  [/[\u00ad\u200b-\u200f\u202a-\u202e\u2060®™©]/g, ''],
];

function isSepaText(text: string): boolean {
  return text.search(NON_SEPA_CHARACTERS) === -1;
}

function transliterateText(text: string): string {
  const latinText = isSepaText(text)
    ? text
    : transliterate(
        symbolReplacements
          .reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
          .normalize('NFKC'),
      );
  return latinText.replace(/\s+/g, ' ').trim();
}

/** Transliterates `text` to the SEPA Latin character set. A character with no equivalent becomes ".". */
export function toSepaText(text: string): string {
  return transliterateText(text).replace(NON_SEPA_CHARACTERS, '.');
}

/** Like `toSepaText`, but refuses text that has no equivalent or exceeds `maxLength` after transliteration. */
export function parseSepaText(text: string, maxLength: number): ParseResult<string, SepaTextErrorCode> {
  const latinText = transliterateText(text);
  if (!isSepaText(latinText)) return createFailure('TEXT_UNSUPPORTED_CHARACTERS');
  return latinText.length > maxLength ? createFailure('TEXT_TOO_LONG') : createSuccess(latinText);
}
