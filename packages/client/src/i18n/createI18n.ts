import { DEFAULT_PREFERENCES, LANGUAGES, type Language } from '@bank/contract';
import { createInstance, type BackendModule, type i18n as I18n, type TFunction } from 'i18next';
import type { translations as english } from './locales/en';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type Translate = TFunction;

export type TranslationLoader = (language: Language) => Promise<Translation<typeof english>>;

/** Returns the first supported language among BCP 47 `languageTags`. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const [language] = languageTags.flatMap((tag) =>
    LANGUAGES.filter((code) => code === tag.toLowerCase().split('-')[0]),
  );
  return language ?? DEFAULT_PREFERENCES.language;
}

/** The instance has no language until its first `changeLanguage` call. */
export function createI18n(loadTranslations: TranslationLoader): I18n {
  const backend: BackendModule = {
    type: 'backend',
    init: () => undefined,
    read(language, _namespace, callback) {
      loadTranslations(selectLanguage([language])).then(
        (translations) => callback(null, translations),
        // The second argument makes i18next retry.
        (error: unknown) => callback(String(error), true),
      );
    },
  };
  const i18n = createInstance().use(backend);
  // React escapes text when it renders.
  void i18n.init({ fallbackLng: false, initAsync: false, interpolation: { escapeValue: false } });
  return i18n;
}
