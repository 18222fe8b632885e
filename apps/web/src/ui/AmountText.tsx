import { useFormat } from '@bank/client/format';
import type { Money } from '@bank/domain';
import { Text, type TextProps } from './Text';
import styles from './Text.module.css';

interface AmountTextProps extends Pick<TextProps, 'variant' | 'tone'> {
  amount: Money;
  /** Shows money received in green, with a plus sign. */
  isSigned?: boolean;
}

export function AmountText({ amount, isSigned, ...textProps }: AmountTextProps) {
  const format = useFormat();
  return (
    <Text tone={isSigned && amount.minorUnits > 0 ? 'positive' : undefined} {...textProps}>
      {/* The img role lets the spoken label replace the symbols without duplicating them in copied text. */}
      <span role="img" aria-label={format.formatSpokenMoney(amount)} className={styles.amount}>
        {isSigned ? format.formatSignedMoney(amount) : format.formatMoney(amount)}
      </span>
    </Text>
  );
}
