import { useAccounts } from '@bank/client/accounts';
import { spacing } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import { useInvoiceOverview } from '@bank/client/invoices';
import { usePayInvoicesForm, type OrderTemplate } from '@bank/client/payments';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { DetailList, DiscardGuard, NoticeList, Panel, QueryView, Screen, type QueryState } from '../../ui';
import { CreditOffer } from '../invoices/CreditOffer';
import { InvoicePaymentRow } from './InvoicePaymentRow';
import { ExecutionDateField, SourceAccountField } from './OrderFields';
import { OrderHeadline } from './OrderHeadline';
import { PayButton } from './PayButton';
import { SaveDraftButton } from './SaveDraftButton';
import { TemplateLoader } from './TemplateLoader';
import { useOpenReview } from './useOpenReview';

export function PayInvoicesScreen() {
  const { t } = useTranslation();
  return (
    <TemplateLoader title={t('payments.payInvoices.title')}>
      {(template) => <PayInvoicesForm template={template} />}
    </TemplateLoader>
  );
}

/** The form shows everything that is signed, so Review opens only when the server disagrees with it. */
function PayInvoicesForm({ template }: { template: OrderTemplate | null }) {
  const { t } = useTranslation();
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  const form = usePayInvoicesForm({ invoiceIds: ids?.split(','), template });
  const openReview = useOpenReview();
  const { order, quote, headline } = form;
  // Without the accounts or the supplier, the form has no quote and Pay would be disabled without a reason.
  const failedQuery: QueryState | undefined = [useAccounts(), useInvoiceOverview()].find(
    ({ isLoadingError }) => isLoadingError,
  );
  const payButton = (
    <PayButton
      request={order && quote && { order, quote, isPreview: true }}
      errorCode={form.query.data ? form.errorCode : null}
      onReviewRequired={(request, haveTermsChanged) => openReview(request.order, haveTermsChanged)}
    />
  );
  return (
    <Screen title={t('payments.payInvoices.title')} footer={payButton}>
      <DiscardGuard hasChanges={form.hasTypedInput} />
      <QueryView query={failedQuery ?? form.query}>
        {() => (
          <>
            {headline && <OrderHeadline {...headline} />}
            <View style={styles.fields}>
              <SourceAccountField form={form} hint={form.conversionHint} />
              <ExecutionDateField form={form} />
            </View>
            <NoticeList notices={form.notices} />
            {form.creditInvoice && <CreditOffer invoice={form.creditInvoice} />}
            <Panel>
              {form.lines.map((line) => (
                <InvoicePaymentRow
                  key={line.invoice.id}
                  line={line}
                  onChangeAmount={form.setAmountText}
                  onRemove={form.removeInvoice}
                />
              ))}
            </Panel>
            <DetailList items={form.chargeItems} />
            <DetailList items={form.termItems} />
            {order && <SaveDraftButton order={order} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

// The reserved error line of the last field already separates it from what follows.
const styles = StyleSheet.create({ fields: { gap: spacing.xs, marginBottom: -spacing.lg } });
