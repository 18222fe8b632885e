import { useApprovalCounts } from '@bank/client/approvals';
import { useTranslation } from '@bank/client/i18n';
import { useProfile, useSignOut } from '@bank/client/session';
import {
  ArrowLeftRight,
  BadgePercent,
  Download,
  FileText,
  House,
  LogOut,
  Settings,
  ShieldCheck,
  Users,
  Wallet,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import styles from './Sidebar.module.css';

const SECTIONS = [
  { name: 'home', Icon: House },
  { name: 'accounts', Icon: Wallet },
  { name: 'invoices', Icon: FileText },
  { name: 'payments', Icon: ArrowLeftRight },
  { name: 'approvals', Icon: ShieldCheck },
  { name: 'discounts', Icon: BadgePercent },
  { name: 'payees', Icon: Users },
  { name: 'exports', Icon: Download },
  { name: 'settings', Icon: Settings },
] as const;

function getSectionName(path: string): string {
  const segment = path.split('/')[1];
  if (!segment) return 'home';
  return segment === 'pay' || segment === 'orders' ? 'payments' : segment;
}

export function Sidebar({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { user, business } = useProfile();
  const signOut = useSignOut();
  const [path] = useLocation();
  const pendingCount = useApprovalCounts().data?.pendingCount ?? 0;
  return (
    <header className={styles.sidebar}>
      {children}
      <div className={styles.business}>
        <img src="/icon.svg" alt="" width={28} height={28} />
        <div className={styles.label}>
          <Text variant="strong">{business.name}</Text>
        </div>
      </div>
      <nav className={styles.navigation} aria-label={t('desktop.navigation.label')}>
        {SECTIONS.map(({ name, Icon }) => (
          <Link
            key={name}
            href={name === 'home' ? '/' : `/${name}`}
            className={styles.link}
            title={t(`common.sections.${name}`)}
            aria-current={name === getSectionName(path) ? 'page' : undefined}
          >
            <Icon size={20} strokeWidth={1.75} />
            <span className={styles.label}>{t(`common.sections.${name}`)}</span>
            {name === 'approvals' && pendingCount > 0 && <span className={styles.badge}>{pendingCount}</span>}
          </Link>
        ))}
      </nav>
      <div className={styles.user}>
        <div className={styles.label}>
          <Text variant="strong">{user.displayName}</Text>
          <Text variant="caption" tone="neutral">
            {user.roles.map((role) => t(`settings.roles.${role}`)).join(' · ')}
          </Text>
        </div>
        <IconButton icon={LogOut} label={t('common.signOut')} onClick={() => void signOut()} />
      </div>
    </header>
  );
}
