import { useErrorMessage, useTranslation } from '@bank/client/i18n';
import { usePaymentRunForm, type PaymentRunForm } from '@bank/client/paymentRuns';
import { usePaymentBlock, type OrderTemplate } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { AmountText, Button, DiscardGuard, EmptyState, IconButton, PagedList, Screen, SplitLine, Text } from '../../ui';
import { NoticeList } from '../payments/NoticeList';
import { TemplateLoader } from '../payments/TemplateLoader';
import { useOpenReview } from '../payments/useOpenReview';
import { RunInvoiceRow } from './RunInvoiceRow';
import { RunSettings } from './RunSettings';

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
      <DiscardGuard hasChanges={form.isSelectionEdited} />
      <PagedList
        query={form.query}
        items={form.rows}
        getKey={({ invoice }) => invoice.id}
        renderItem={(row) => <RunInvoiceRow row={row} isSelected={form.isSelected(row)} onChange={form.setSelected} />}
        header={
          <>
            <RunSettings form={form} />
            <NoticeList notices={form.notices} />
          </>
        }
        emptyState={<EmptyState icon={CircleCheck} title={t('runs.empty')} message={t('runs.emptyHint')} />}
      />
    </Screen>
  );
}

function RunFooter({ form: { summary, rows, order, errorCode } }: { form: PaymentRunForm }) {
  const { t, format } = usePresentation();
  const getErrorMessage = useErrorMessage();
  const paymentBlock = usePaymentBlock();
  const openReview = useOpenReview();
  if (!summary) return null;
  return (
    <>
      <View aria-live="polite">
        <SplitLine end={<AmountText amount={summary.total} variant="title" />}>
          <Text variant="secondary" weight="medium" isTabular>
            {t('runs.selectedCount', {
              selected: format.formatCount(summary.selectedRows.length),
              total: format.formatCount(rows.length),
            })}
          </Text>
          {summary.discount.minorUnits > 0 && (
            <Text variant="secondary" color="positive" isTabular>
              {t('runs.saves', { amount: format.formatMoney(summary.discount) })}
            </Text>
          )}
        </SplitLine>
      </View>
      <Button
        label={t('payments.actions.review')}
        isDisabled={!order}
        disabledReason={paymentBlock ?? (errorCode && getErrorMessage(errorCode))}
        onPress={() => {
          if (order) openReview(order);
        }}
      />
    </>
  );
}
