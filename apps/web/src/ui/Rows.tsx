import { useTranslation } from '@bank/client/i18n';
import type { DetailItem } from '@bank/client/presentation';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Card } from './Layout';
import styles from './Rows.module.css';
import { Text } from './Text';

const INITIAL_ITEM_COUNT = 50;
const ADDED_ITEM_COUNT = 250;

export function DetailList({ items }: { items: readonly DetailItem[] }) {
  if (items.length === 0) return null;
  return (
    <dl>
      {items.map(({ label, value, note, tone, isTotal }, index) => (
        <div key={index} className={styles.row} data-total={isTotal}>
          <dt>{label}</dt>
          <dd>
            <Text as="p" tone={tone === 'neutral' ? undefined : tone}>
              {value}
            </Text>
            {note && (
              <Text as="p" variant="caption" tone={tone ?? 'neutral'} isMultiline>
                {note}
              </Text>
            )}
          </dd>
        </div>
      ))}
    </dl>
  );
}

export function DetailCard({ items }: { items: readonly DetailItem[] }) {
  return (
    items.length > 0 && (
      <Card padding="rows">
        <DetailList items={items} />
      </Card>
    )
  );
}

export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card padding="rows">
      <ul>{children}</ul>
    </Card>
  );
}

/** Renders a long list in steps, so that 2,000 invoices open as quickly as 20. */
export function LongListCard<Item>({
  items,
  renderItem,
}: {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
}) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <>
      <ListCard>{items.slice(0, visibleCount).map(renderItem)}</ListCard>
      {items.length > visibleCount && (
        <Button onClick={() => setVisibleCount(visibleCount + ADDED_ITEM_COUNT)}>
          {t('payments.showMore', { remaining: items.length - visibleCount })}
        </Button>
      )}
    </>
  );
}

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Full-width content under the row. */
  footer?: ReactNode;
  /** The trailing content. */
  children?: ReactNode;
}

export function ListRow({ title, subtitle, footer, children }: ListRowProps) {
  return (
    <li className={styles.row}>
      <div className={styles.leading}>
        <Text variant="strong">{title}</Text>
        {subtitle && <Text tone="neutral">{subtitle}</Text>}
      </div>
      {children && <div className={styles.trailing}>{children}</div>}
      {footer && <div className={styles.footer}>{footer}</div>}
    </li>
  );
}
