import type { Language } from '@bank/contract';
import { useTranslation } from 'react-i18next';
import { selectLanguage } from './createI18n';

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
