import { useTranslation } from '@bank/client/i18n';
import type { OrderDescription } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { AmountText } from '../../ui/AmountText';
import { Section, Stack } from '../../ui/Layout';
import { DetailCard, ListRow, LongListCard } from '../../ui/Rows';
import { Text } from '../../ui/Text';

export function OrderTotal({
  order,
  children,
}: {
  order: Pick<OrderDescription, 'total' | 'recipientName'>;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Stack gap={4} align="start">
      <AmountText amount={order.total} variant="figure" />
      <Text variant="body" tone="neutral">
        {t('payments.toRecipient', { name: order.recipientName })}
      </Text>
      {children}
    </Stack>
  );
}

export function OrderDetails({ order, headingLevel }: { order: OrderDescription; headingLevel: 2 | 3 }) {
  const { t, format } = usePresentation();
  return (
    <>
      <Stack gap={12}>
        <DetailCard items={order.termItems} />
        <DetailCard items={order.chargeItems} />
      </Stack>
      {order.allocations.length > 0 && (
        <Section headingLevel={headingLevel} title={t('invoices.count', { count: order.allocations.length })}>
          <LongListCard
            items={order.allocations}
            renderItem={({ invoiceId, invoiceNumber, amount, discount }) => (
              <ListRow key={invoiceId} title={<Link href={`/invoices/${invoiceId}`}>{invoiceNumber}</Link>}>
                <AmountText amount={amount} />
                {discount.minorUnits > 0 && (
                  <Text variant="caption" tone="positive">
                    {t('payments.discountAmount', { amount: format.formatMoney(discount) })}
                  </Text>
                )}
              </ListRow>
            )}
          />
        </Section>
      )}
    </>
  );
}
