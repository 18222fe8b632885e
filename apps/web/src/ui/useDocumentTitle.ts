import { useTranslation } from '@bank/client/i18n';
import { useEffect } from 'react';

export function useDocumentTitle(title: string): void {
  const { t } = useTranslation();
  const documentTitle = `${title} · ${t('common.appName')}`;
  useEffect(() => {
    document.title = documentTitle;
  }, [documentTitle]);
}
