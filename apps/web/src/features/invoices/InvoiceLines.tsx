import { describeInvoiceLine } from '@bank/client/invoices';
import { usePresentation } from '@bank/client/presentation';
import type { InvoiceLine } from '@bank/contract';
import { TrendingUp } from 'lucide-react';
import { AmountText } from '../../ui/AmountText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Feedback';
import { Section, Stack } from '../../ui/Layout';
import { ListRow, LongListCard } from '../../ui/Rows';
import { Text } from '../../ui/Text';

interface InvoiceLinesProps {
  lines: InvoiceLine[];
  /** Absent when the invoice cannot be queried. */
  onQueryLine?: (lineIndex: number) => void;
}

export function InvoiceLines({ lines, onQueryLine }: InvoiceLinesProps) {
  const presentation = usePresentation();
  const { t } = presentation;

  function renderLine(line: InvoiceLine, index: number) {
    const { quantity, unitPrice, discount, priceIncrease } = describeInvoiceLine(presentation, line);
    const priceNotice = priceIncrease && (
      <Notice tone="warning" icon={TrendingUp}>
        <Stack gap={8} align="start">
          {priceIncrease}
          {onQueryLine && <Button onClick={() => onQueryLine(index)}>{t('invoices.lines.queryPrice')}</Button>}
        </Stack>
      </Notice>
    );
    return (
      <ListRow
        key={index}
        title={line.description}
        subtitle={[line.sku, unitPrice ? `${quantity} × ${unitPrice}` : quantity].filter(Boolean).join(' · ')}
        footer={priceNotice}
      >
        <AmountText amount={line.total} />
        {discount && (
          <Text variant="caption" tone="positive">
            {discount}
          </Text>
        )}
      </ListRow>
    );
  }

  return (
    <Section headingLevel={3} title={t('invoices.lines.title', { count: lines.length })}>
      <LongListCard items={lines} renderItem={renderLine} />
    </Section>
  );
}
