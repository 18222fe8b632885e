import type { Tone } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import type { NoticeContent } from '@bank/client/presentation';
import { CircleAlert, CircleCheck, Info, TriangleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import styles from './Feedback.module.css';
import { Stack } from './Layout';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  positive: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string | null;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone = 'neutral', icon: Icon = TONE_ICONS[tone], title, action, children }: NoticeProps) {
  return (
    <div className={styles.notice} data-tone={tone} role={tone === 'danger' ? 'alert' : undefined}>
      <div className={styles.noticeMessage}>
        <Icon size={20} />
        <div>
          {title && (
            <Text as="p" variant="strong">
              {title}
            </Text>
          )}
          {children}
        </div>
      </div>
      {action}
    </div>
  );
}

export function NoticeList({
  notices,
}: {
  notices: readonly (NoticeContent & { link?: { label: string; path: string } })[];
}) {
  if (notices.length === 0) return null;
  return (
    <Stack gap={8}>
      {notices.map(({ tone, title, message, link }) => (
        <Notice key={message} tone={tone} title={title}>
          <Text as="p" isMultiline>
            {message}
          </Text>
          {link && <Link href={link.path}>{link.label}</Link>}
        </Notice>
      ))}
    </Stack>
  );
}

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string | null;
  action?: ReactNode;
  isCompact?: boolean;
}

export function EmptyState({ icon: Icon, tone = 'neutral', title, message, action, isCompact }: EmptyStateProps) {
  return (
    <div className={styles.state} data-compact={isCompact} role="status">
      {Icon && (
        <div className={styles.stateIcon} data-tone={tone}>
          <Icon size={24} />
        </div>
      )}
      <Text as="p" variant="heading">
        {title}
      </Text>
      {message && (
        <Text as="p" tone="neutral" isMultiline>
          {message}
        </Text>
      )}
      {action && <div className={styles.stateAction}>{action}</div>}
    </div>
  );
}

export function Skeleton({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <div className={styles.skeleton} role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} />
      ))}
    </div>
  );
}
