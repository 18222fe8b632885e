import { useTranslation } from '@bank/client/i18n';
import type { Account } from '@bank/contract';
import { maskIban } from '@bank/domain';
import { Link } from 'wouter';
import { AmountText } from '../../ui/AmountText';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import styles from './AccountCards.module.css';

export function AccountCards({ accounts, currentAccountId }: { accounts: Account[]; currentAccountId: string }) {
  const { t } = useTranslation();
  return (
    <nav className={styles.cards} aria-label={t('common.sections.accounts')}>
      {accounts.map(({ id, name, iban, currency, available, booked }) => (
        <Link
          key={id}
          href={`/accounts/${id}`}
          className={styles.card}
          aria-current={id === currentAccountId || undefined}
        >
          <Stack gap={0}>
            <Text variant="strong">{name}</Text>
            <Text variant="caption" tone="neutral">
              {maskIban(iban)} · {currency}
            </Text>
          </Stack>
          <Stack gap={0}>
            <Text variant="caption" tone="neutral">
              {t('accounts.available')}
            </Text>
            <AmountText amount={available} variant="title" />
            <Text variant="caption" tone="neutral">
              {t('accounts.booked')} <AmountText amount={booked} />
            </Text>
          </Stack>
        </Link>
      ))}
    </nav>
  );
}
