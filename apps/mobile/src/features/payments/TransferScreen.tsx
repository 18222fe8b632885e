import { spacing } from '@bank/client/design';
import { useErrorMessage, useTranslation } from '@bank/client/i18n';
import { usePaymentBlock, useTransferForm, type OrderTemplate } from '@bank/client/payments';
import { useLocalSearchParams } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import {
  AmountField,
  Button,
  DetailList,
  DiscardGuard,
  IconButton,
  Notice,
  QueryView,
  Screen,
  TextField,
} from '../../ui';
import { CurrencyRow } from './CurrencyRow';
import { ExecutionDateField, SourceAccountField } from './OrderFields';
import { openNewPayee, PayeeSelect } from './PayeeSelect';
import { SaveDraftButton } from './SaveDraftButton';
import { TemplateLoader } from './TemplateLoader';
import { useOpenReview } from './useOpenReview';

export function TransferScreen() {
  const { t } = useTranslation();
  return (
    <TemplateLoader title={t('payments.newPayment')}>
      {(template) => <TransferForm template={template} />}
    </TemplateLoader>
  );
}

function TransferForm({ template }: { template: OrderTemplate | null }) {
  const { t } = useTranslation();
  const { payeeId } = useLocalSearchParams<{ payeeId?: string }>();
  const form = useTransferForm({ payeeId, template });
  const getErrorMessage = useErrorMessage();
  const paymentBlock = usePaymentBlock();
  const openReview = useOpenReview();

  function reviewOrder() {
    const order = form.validateForm();
    if (order) openReview(order);
  }

  const sourceCurrencyAction = {
    label: t('payments.transfer.sendInCurrency', { currency: form.sourceCurrency }),
    onPress: form.sendInSourceCurrency,
  };
  return (
    <Screen
      title={t('payments.newPayment')}
      actions={
        form.payees.length > 0 && (
          <IconButton icon={UserPlus} label={t('payees.add')} isFilled onPress={() => openNewPayee(form)} />
        )
      }
      footer={<Button label={t('payments.actions.review')} disabledReason={paymentBlock} onPress={reviewOrder} />}
    >
      <DiscardGuard hasChanges={form.hasTypedInput} />
      <QueryView query={form.query}>
        {() => (
          <>
            <View style={styles.fields}>
              <PayeeSelect form={form} />
              <SourceAccountField form={form} />
              <CurrencyRow currency={form.currency} onChange={form.setCurrency}>
                <AmountField
                  label={t('payments.fields.amount')}
                  currency=""
                  value={form.amountText}
                  onChangeText={form.setAmountText}
                  error={form.getFieldError('amount')}
                />
              </CurrencyRow>
              {form.isRateUnavailable && (
                <View style={styles.notice}>
                  <Notice
                    tone="warning"
                    message={getErrorMessage('RATE_UNAVAILABLE')}
                    action={form.currency === form.sourceCurrency ? null : sourceCurrencyAction}
                  />
                </View>
              )}

              <TextField
                label={t('payments.fields.reference')}
                value={form.reference}
                onChangeText={form.setReference}
                counter={form.referenceCounter}
                error={form.getFieldError('reference')}
                returnKeyType="done"
              />
            </View>
            <DetailList items={form.summaryItems} />
            <ExecutionDateField form={form} />
            {form.order && <SaveDraftButton order={form.order} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.xs }, notice: { marginBottom: spacing.md } });
