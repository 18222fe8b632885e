import { useErrorMessage } from '@bank/client/i18n';
import { useQueryForm } from '@bank/client/invoiceQueries';
import { useInvoice } from '@bank/client/invoices';
import type { InvoiceDetail } from '@bank/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ChoiceField,
  ConfirmDialog,
  DiscardGuard,
  Notice,
  PendingScreen,
  Screen,
  SelectField,
  TextField,
} from '../../ui';

export function QueryScreen() {
  const { invoiceId, lineIndex } = useLocalSearchParams<{ invoiceId: string; lineIndex?: string }>();
  const { t } = useTranslation();
  const query = useInvoice(invoiceId);
  if (query.data) return <QueryForm invoice={query.data} initialLineIndex={lineIndex ? Number(lineIndex) : null} />;
  return <PendingScreen title={t('invoices.actions.query')} query={query} />;
}

function QueryForm({ invoice, initialLineIndex }: { invoice: InvoiceDetail; initialLineIndex: number | null }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useQueryForm({ invoice, initialLineIndex, onSent: () => router.dismissTo(`/invoices/${invoice.id}`) });
  const { values, updateValues, conflict } = form;
  const sendButton = (
    <Button
      label={t('queries.form.send')}
      isLoading={form.isSending}
      disabledReason={form.blockReason}
      onPress={form.sendQuery}
    />
  );
  return (
    <Screen title={t('queries.form.title', { number: invoice.number })} footer={sendButton}>
      <View>
        <ChoiceField
          label={t('queries.form.reason')}
          options={form.reasonOptions}
          value={values.reason}
          onChange={(reason) => updateValues({ reason })}
          error={form.reasonError}
        />
        {invoice.lines.length > 0 && (
          <SelectField
            label={t('queries.form.line')}
            options={form.lineOptions}
            value={values.lineIndex}
            onChange={(lineIndex) => updateValues({ lineIndex })}
          />
        )}
        <TextField
          label={t('queries.form.message')}
          multiline
          value={values.message}
          onChangeText={(message) => updateValues({ message })}
          counter={form.counter}
          error={form.messageError}
        />
      </View>
      {invoice.outstanding.minorUnits > 0 && <Notice message={t('queries.form.explanation')} />}
      {conflict && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={conflict.title}
          message={conflict.message}
          confirmLabel={conflict.actionLabel}
          cancelLabel={t('queries.conflict.keep')}
          isLoading={conflict.isCancelling}
          error={conflict.error && getErrorMessage(conflict.error)}
          onConfirm={conflict.cancelPaymentAndSend}
          onCancel={conflict.dismissConflict}
        />
      )}
      <DiscardGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
