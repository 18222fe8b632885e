import { useLanguage, useTranslation } from '@bank/client/i18n';
import { listLanguageOptions } from '@bank/client/preferences';
import { useSetLanguage } from '@bank/client/session';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { IconButton, OptionSheet } from '../../ui';

export function LanguageButton() {
  const { t } = useTranslation();
  const language = useLanguage();
  const setLanguage = useSetLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('settings.language');
  return (
    <>
      <IconButton icon={Globe} label={label} isFilled onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          label={label}
          options={listLanguageOptions(t)}
          value={language}
          onChange={setLanguage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
