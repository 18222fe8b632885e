import { countMessageCharacters, MAX_QUERY_MESSAGE_LENGTH } from '@bank/domain';
import type { Translate } from '../i18n';

export function checkMessage(t: Translate, message: string, minLength: number) {
  const characterCount = countMessageCharacters(message);
  const isTooShort = characterCount < minLength;
  const isTooLong = characterCount > MAX_QUERY_MESSAGE_LENGTH;
  return {
    isValid: !isTooShort && !isTooLong,
    counter: `${characterCount}/${MAX_QUERY_MESSAGE_LENGTH}`,
    tooShortError: isTooShort ? t('queries.form.tooShort', { count: minLength }) : null,
    tooLongError: isTooLong ? t('queries.form.tooLong', { maxLength: MAX_QUERY_MESSAGE_LENGTH }) : null,
  };
}
