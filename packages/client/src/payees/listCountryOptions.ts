import type { Language } from '@bank/contract';
import { listCountryCodes } from '@bank/domain';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';

// Hermes has no Intl.DisplayNames. A country with several names lists the official one first.
const countryNames: Record<Language, { countries: Record<string, string | string[]> }> = { en, de, fr };

export function listCountryOptions(language: Language): { value: string; label: string }[] {
  const collator = new Intl.Collator(language);
  return listCountryCodes()
    .map((code) => ({ value: code, label: [countryNames[language].countries[code]].flat()[0] ?? code }))
    .sort((left, right) => collator.compare(left.label, right.label));
}
