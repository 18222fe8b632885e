import { useTranslation } from '@bank/client/i18n';
import { listLanguageOptions } from '@bank/client/preferences';
import type { Language } from '@bank/contract';
import { PillGroup } from '../../ui/Choices';

export function LanguagePicker(props: { value: Language; onChange: (language: Language) => void }) {
  const { t } = useTranslation();
  return <PillGroup {...props} label={t('settings.language')} options={listLanguageOptions(t)} />;
}
