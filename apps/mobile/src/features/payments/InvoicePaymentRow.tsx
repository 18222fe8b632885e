import { spacing } from '@bank/client/design';
import { useErrorMessage } from '@bank/client/i18n';
import type { InvoicePaymentLine } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountField, IconButton, ListRow, SplitLine, Text } from '../../ui';
import { DiscountText } from './DiscountText';

interface InvoicePaymentRowProps {
  line: InvoicePaymentLine;
  onChangeAmount: (invoiceId: string, amountText: string | null) => void;
  onRemove: (invoiceId: string) => void;
}

function LineContent({ line, onChangeAmount, onRemove }: InvoicePaymentRowProps) {
  const { t, format } = usePresentation();
  const getErrorMessage = useErrorMessage();
  const { invoice, amountDue, amountText, amountErrorCode, discount, remainder } = line;
  const { id, number } = invoice;

  if (line.blockCode) {
    return (
      <ListRow
        title={number}
        trailingControl={
          <IconButton icon={X} label={t('payments.payInvoices.remove', { number })} onPress={() => onRemove(id)} />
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
        onPress={() => onChangeAmount(id, '')}
      />
    ) : (
      <IconButton
        icon={RotateCcw}
        label={t('payments.payInvoices.payInFull', { number })}
        onPress={() => onChangeAmount(id, null)}
      />
    );
  const remainderKey = discount.minorUnits > 0 ? 'remainderWithoutDiscount' : 'remainder';
  return (
    <>
      <ListRow title={number} amount={line.amount ?? amountDue} trailingControl={amountButton}>
        <SplitLine end={!remainder && <DiscountText discount={discount} />}>
          <Text variant="secondary" color="textMuted">
            {t('invoices.dueOn', { date: format.formatDayMonth(invoice.dueDate) })}
          </Text>
        </SplitLine>
      </ListRow>
      {amountText !== null && (
        <View style={styles.field}>
          <AmountField
            label={t('payments.payInvoices.amountFor', { number })}
            currency={amountDue.currency}
            value={amountText}
            onChangeText={(text) => onChangeAmount(id, text)}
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

/** Every keystroke rebuilds all lines. The rest of a line follows from the compared members, and the callbacks are stable. */
export const InvoicePaymentRow = memo(
  LineContent,
  ({ line: previous }, { line: next }) =>
    previous.invoice === next.invoice &&
    previous.amountText === next.amountText &&
    previous.amountDue.minorUnits === next.amountDue.minorUnits,
);

const styles = StyleSheet.create({ field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
