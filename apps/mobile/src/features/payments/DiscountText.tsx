import { usePresentation } from '@bank/client/presentation';
import type { Money } from '@bank/domain';
import { Text } from '../../ui';

export function DiscountText({ discount }: { discount: Money }) {
  const { t, format } = usePresentation();
  if (discount.minorUnits === 0) return null;
  return (
    <Text variant="secondary" color="positive" align="right" isTabular>
      {t('payments.discountAmount', { amount: format.formatMoney(discount) })}
    </Text>
  );
}
