import type { TranslationLoader } from './createI18n';

const importers = {
  en: () => import('./locales/en'),
  de: () => import('./locales/de'),
  fr: () => import('./locales/fr'),
};

/** Loads one language as a separate chunk. */
export const importTranslations: TranslationLoader = async (language) => (await importers[language]()).translations;
