import { useErrorMessage, useTranslation } from '@bank/client/i18n';
import { usePaymentRunForm, type PaymentRunForm } from '@bank/client/paymentRuns';
import { usePaymentBlock, type OrderTemplate } from '@bank/client/payments';
import { useLocalSearchParams } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { AmountText, Button, DiscardGuard, IconButton, Screen, SplitLine, Text } from '../../ui';
import { TemplateLoader } from '../payments/TemplateLoader';
import { useOpenReview } from '../payments/useOpenReview';
import { RunInvoiceList } from './RunInvoiceList';

export function PaymentRunScreen() {
  const { t } = useTranslation();
  return <TemplateLoader title={t('runs.title')}>{(template) => <RunForm template={template} />}</TemplateLoader>;
}

function RunForm({ template }: { template: OrderTemplate | null }) {
  const { t } = useTranslation();
  const { currency } = useLocalSearchParams<{ currency?: string }>();
  const form = usePaymentRunForm({ currency, template });
  return (
    <Screen
      title={t('runs.title')}
      isScrollable={false}
      actions={
        form.isSelectionEdited && (
          <IconButton icon={RotateCcw} label={t('runs.resetSelection')} onPress={form.resetSelection} />
        )
      }
      footer={form.rows.length > 0 && <RunFooter form={form} />}
    >
      <DiscardGuard hasChanges={form.hasChanges} />
      <RunInvoiceList form={form} />
    </Screen>
  );
}

function RunFooter({ form }: { form: PaymentRunForm }) {
  const { summary, selectionLabel, savingLabel, order, errorCode } = form;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const paymentBlock = usePaymentBlock();
  const openReview = useOpenReview();
  if (!summary) return null;
  return (
    <>
      <View aria-live="polite">
        <SplitLine end={<AmountText amount={summary.total} variant="title" />}>
          <Text variant="secondary" weight="medium" isTabular>
            {selectionLabel}
          </Text>
          {savingLabel !== null && (
            <Text variant="secondary" color="positive" isTabular>
              {savingLabel}
            </Text>
          )}
        </SplitLine>
      </View>
      <Button
        label={t('payments.actions.review')}
        isDisabled={!order}
        disabledReason={paymentBlock ?? (errorCode && getErrorMessage(errorCode))}
        onPress={() => {
          form.rememberCashToKeep();
          if (order) openReview(order);
        }}
      />
    </>
  );
}
