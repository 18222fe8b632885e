import { useTranslation } from '@bank/client/i18n';
import { useIsRooted } from '@bank/client/session';
import { Notice } from '../../ui';

export function RootedWarning() {
  const { t } = useTranslation();
  if (!useIsRooted()) return null;
  return <Notice tone="warning" title={t('auth.rooted.title')} message={t('auth.rooted.message')} />;
}
