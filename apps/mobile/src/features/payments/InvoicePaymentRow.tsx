import { spacing } from '@bank/client/design';
import { useErrorMessage } from '@bank/client/i18n';
import type { InvoicePaymentLine } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AmountField, IconButton, ListRow, SplitLine, Text } from '../../ui';
import { DiscountText } from './DiscountText';

interface InvoicePaymentRowProps {
  line: InvoicePaymentLine;
  onChangeAmount: (amountText: string | null) => void;
  onRemove: () => void;
}

export function InvoicePaymentRow({ line, onChangeAmount, onRemove }: InvoicePaymentRowProps) {
  const { t, format } = usePresentation();
  const getErrorMessage = useErrorMessage();
  const { invoice, amountDue, amountText, amountErrorCode, discount, remainder } = line;
  const { number } = invoice;

  if (line.blockCode) {
    return (
      <ListRow
        title={number}
        trailingControl={
          <IconButton icon={X} label={t('payments.payInvoices.remove', { number })} onPress={onRemove} />
        }
      >
        <Text variant="secondary" color="danger">
          {getErrorMessage(line.blockCode)}
        </Text>
      </ListRow>
    );
  }

  const amountButton =
    amountText === null ? (
      <IconButton
        icon={Pencil}
        label={t('payments.payInvoices.payPart', { number })}
        onPress={() => onChangeAmount('')}
      />
    ) : (
      <IconButton
        icon={RotateCcw}
        label={t('payments.payInvoices.payInFull', { number })}
        onPress={() => onChangeAmount(null)}
      />
    );
  const remainderKey = discount.minorUnits > 0 ? 'remainderWithoutDiscount' : 'remainder';
  return (
    <>
      <ListRow title={number} amount={line.amount ?? amountDue} trailingControl={amountButton}>
        <SplitLine end={!remainder && <DiscountText discount={discount} />}>
          <Text variant="secondary" color="textMuted">
            {t('payments.payInvoices.dueOn', { date: format.formatDayMonth(invoice.dueDate) })}
          </Text>
        </SplitLine>
      </ListRow>
      {amountText !== null && (
        <View style={styles.field}>
          <AmountField
            label={t('payments.payInvoices.amountFor', { number })}
            currency={amountDue.currency}
            value={amountText}
            onChangeText={onChangeAmount}
            autoFocus={amountText === ''}
            error={amountText && amountErrorCode && getErrorMessage(amountErrorCode)}
            hint={
              remainder
                ? t(`payments.payInvoices.${remainderKey}`, { amount: format.formatMoney(remainder) })
                : t('payments.payInvoices.maximum', { amount: format.formatMoney(amountDue) })
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
