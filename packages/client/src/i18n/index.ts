export { useTranslation } from 'react-i18next';
export { createI18n, selectLanguage, type Translate, type TranslationLoader } from './createI18n';
export { getErrorMessage, useErrorMessage } from './errorMessages';
export { importTranslations } from './importTranslations';
export { useLanguage } from './useLanguage';
