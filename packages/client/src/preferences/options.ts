import { DEFAULT_PREFERENCES, LANGUAGES, THEMES, type Preferences } from '@bank/contract';
import type { Translate } from '../i18n';

export const NOTIFICATION_KEYS = Object.keys(
  DEFAULT_PREFERENCES.notifications,
) as (keyof Preferences['notifications'])[];

export function listLanguageOptions(t: Translate) {
  return LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }));
}

export function listThemeOptions(t: Translate) {
  return THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }));
}
