import { useFormat } from '@bank/client/format';
import type { Money } from '@bank/domain';
import { memo } from 'react';
import { Text, type TextProps } from './Text';

interface AmountTextProps extends Omit<TextProps, 'children'> {
  amount: Money;
  /** Marks a positive amount as money received: a plus sign, in green. */
  isSigned?: boolean;
}

export const AmountText = memo(function AmountText({ amount, isSigned = false, ...props }: AmountTextProps) {
  const { formatMoney, formatSpokenMoney } = useFormat();
  const sign = isSigned && amount.minorUnits > 0 ? '+' : '';
  return (
    <Text
      isTabular
      align="right"
      weight={props.variant === 'figure' || props.variant === 'title' ? 'semibold' : 'medium'}
      color={sign ? 'positive' : 'text'}
      aria-label={sign + formatSpokenMoney(amount)}
      {...props}
    >
      {sign + formatMoney(amount)}
    </Text>
  );
});
