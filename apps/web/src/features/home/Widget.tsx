import type { Home } from '@bank/client/home';
import { useTranslation } from '@bank/client/i18n';
import type { WidgetKey } from '@bank/contract';
import { ChevronRight } from 'lucide-react';
import { Link } from 'wouter';
import { AmountText } from '../../ui/AmountText';
import { Inline } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Chip, Text } from '../../ui/Text';
import styles from './Widget.module.css';

export function Widget({ widgetKey, home }: { widgetKey: WidgetKey; home: Home }) {
  const { t } = useTranslation();
  const title = t(`home.widgets.${widgetKey}`);
  const { error, fetchStatus, refetch } = home.widgetQueries[widgetKey];
  return (
    <section className={styles.widget} aria-label={title}>
      <Text as="h2" variant="heading">
        <Link href={widgetKey === 'balances' ? '/accounts' : `/${widgetKey}`} className={styles.link}>
          {title}
          <ChevronRight size={20} />
        </Link>
      </Text>
      <QueryState query={{ data: home.widgets[widgetKey], error, fetchStatus, refetch }} isCompact>
        {({ rows, chips }) => (
          <>
            <ul className={styles.rows}>
              {rows.map(({ label, amount }, index) => (
                <li key={index}>
                  <Text tone="neutral">{label}</Text>
                  {amount && <AmountText amount={amount} variant="title" />}
                </li>
              ))}
            </ul>
            {chips.length > 0 && (
              <Inline gap={4}>
                {chips.map((chip) => (
                  <Chip key={chip.label} {...chip} />
                ))}
              </Inline>
            )}
          </>
        )}
      </QueryState>
    </section>
  );
}
