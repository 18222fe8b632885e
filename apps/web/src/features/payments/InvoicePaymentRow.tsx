import { useErrorMessage } from '@bank/client/i18n';
import type { InvoicePaymentLine, PayInvoicesForm } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import { X } from 'lucide-react';
import { useState } from 'react';
import { AmountText } from '../../ui/AmountText';
import { Button, IconButton } from '../../ui/Button';
import { TextField } from '../../ui/Fields';
import { Inline } from '../../ui/Layout';
import { ListRow } from '../../ui/Rows';
import { Text } from '../../ui/Text';
import styles from './InvoicePaymentRow.module.css';

export function InvoicePaymentRow({ line, form }: { line: InvoicePaymentLine; form: PayInvoicesForm }) {
  const { t, format } = usePresentation();
  const getErrorMessage = useErrorMessage();
  const [isToggledByUser, setIsToggledByUser] = useState(false);
  const { invoice, amountDue, discount, amountText, amount, remainder, blockCode, amountErrorCode } = line;
  const { number } = invoice;
  const hasDiscount = discount.minorUnits > 0;

  function togglePartPayment(): void {
    setIsToggledByUser(true);
    form.setAmountText(invoice.id, amountText === null ? format.formatAmountInput(amountDue) : null);
  }

  const amountField = amountText !== null && (
    <div className={styles.amountField}>
      <TextField
        label={`${t('payments.payInvoices.amountFor', { number })} (${amountDue.currency})`}
        inputMode="decimal"
        autoFocus={isToggledByUser}
        value={amountText}
        hint={
          remainder &&
          t(`payments.payInvoices.${hasDiscount ? 'remainderWithoutDiscount' : 'remainder'}`, {
            amount: format.formatMoney(remainder),
          })
        }
        error={amountErrorCode && getErrorMessage(amountErrorCode)}
        onFocus={(event) => event.target.select()}
        onChange={(text) => form.setAmountText(invoice.id, text)}
      />
    </div>
  );

  return (
    <ListRow
      title={number}
      subtitle={
        blockCode ? (
          <Text tone="danger">{getErrorMessage(blockCode)}</Text>
        ) : (
          t('invoices.dueOn', { date: format.formatDate(invoice.dueDate) })
        )
      }
      footer={amountField}
    >
      <Inline>
        {!blockCode && (
          <Button aria-description={number} onClick={togglePartPayment}>
            {t(amountText === null ? 'desktop.payPart' : 'desktop.payInFull')}
          </Button>
        )}
        <div className={styles.amount}>
          {!amountErrorCode && <AmountText amount={amount ?? amountDue} variant="strong" />}
          {hasDiscount && !remainder && !amountErrorCode && (
            <Text variant="caption" tone="positive">
              {t('payments.discountAmount', { amount: format.formatMoney(discount) })}
            </Text>
          )}
        </div>
        {form.lines.length > 1 && (
          <IconButton
            icon={X}
            label={t('payments.payInvoices.remove', { number })}
            onClick={() => form.removeInvoice(invoice.id)}
          />
        )}
      </Inline>
    </ListRow>
  );
}
