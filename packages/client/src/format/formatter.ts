import { LOCALES, type Language } from '@bank/contract';
import { useLanguage } from '../i18n';
import { createDateFormats } from './dateFormats';
import { createNumberFormats } from './numberFormats';

/** 65 becomes "1:05". */
function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function createFormatter(language: Language) {
  const locale = LOCALES[language];
  return { locale, ...createNumberFormats(locale), ...createDateFormats(locale), formatCountdown };
}

export type Formatter = ReturnType<typeof createFormatter>;

const formatters: Partial<Record<Language, Formatter>> = {};

function getFormatter(language: Language): Formatter {
  return (formatters[language] ??= createFormatter(language));
}

export function useFormat(): Formatter {
  return getFormatter(useLanguage());
}
