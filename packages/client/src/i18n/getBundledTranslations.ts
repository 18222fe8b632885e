import type { TranslationLoader } from './createI18n';
import { translations as de } from './locales/de';
import { translations as en } from './locales/en';
import { translations as fr } from './locales/fr';

/** Not exported by index.ts, which would put every language into the desktop's first load. */
export const getBundledTranslations: TranslationLoader = (language) => Promise.resolve({ en, de, fr }[language]);
