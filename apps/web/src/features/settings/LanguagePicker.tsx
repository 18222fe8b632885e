import { useTranslation } from '@bank/client/i18n';
import { LANGUAGES, type Language } from '@bank/contract';
import { PillGroup } from '../../ui/Choices';

export function LanguagePicker(props: { value: Language; onChange: (language: Language) => void }) {
  const { t } = useTranslation();
  const options = LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }));
  return <PillGroup {...props} label={t('settings.language')} options={options} />;
}
