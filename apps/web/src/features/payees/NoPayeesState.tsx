import { useTranslation } from '@bank/client/i18n';
import { Users } from 'lucide-react';
import { EmptyState } from '../../ui/Feedback';

export function NoPayeesState() {
  const { t } = useTranslation();
  return <EmptyState icon={Users} title={t('payees.empty')} message={t('desktop.phoneOnly.firstPayee')} />;
}
