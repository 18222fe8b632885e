import { useErrorMessage, useTranslation } from '@bank/client/i18n';
import { useDeletePayee, usePayeeBlock, usePayeeForm, usePayees } from '@bank/client/payees';
import type { Payee } from '@bank/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Button, DiscardGuard, EmptyState, navigateBack, QueryView, Screen } from '../../ui';
import { ConfirmedButton } from '../payments/ConfirmedButton';
import { PayeeFields } from './PayeeFields';

export function NewPayeeScreen() {
  const { newPayeeId } = useLocalSearchParams<{ newPayeeId?: string }>();
  return <PayeeForm payee={null} newPayeeId={newPayeeId} />;
}

export function EditPayeeScreen() {
  const { t } = useTranslation();
  const { payeeId } = useLocalSearchParams<{ payeeId: string }>();
  const getErrorMessage = useErrorMessage();
  const query = usePayees();
  const payeeBlock = usePayeeBlock();
  const deleteMutation = useDeletePayee();
  useCloseWhen(deleteMutation.isSuccess);
  const payee = query.data?.find(({ id }) => id === payeeId);
  if (!payee || deleteMutation.isSuccess) {
    return (
      <Screen title={t('payees.edit')}>
        <QueryView query={query}>
          {() => deleteMutation.isIdle && <EmptyState title={getErrorMessage('PAYEE_NOT_FOUND')} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <PayeeForm key={payeeId} payee={payee}>
      <ConfirmedButton
        label={t('payees.delete')}
        question={t('payees.deleteQuestion', { name: payee.name })}
        message={t('payees.deleteMessage')}
        disabledReason={payeeBlock}
        isLoading={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate({ payeeId })}
      />
    </PayeeForm>
  );
}

/** Navigates in an effect, after the render that has released the discard guard. */
function useCloseWhen(isDone: boolean): void {
  useEffect(() => {
    if (isDone) navigateBack();
  }, [isDone]);
}

function PayeeForm({
  payee,
  newPayeeId,
  children,
}: {
  payee: Payee | null;
  newPayeeId?: string;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const form = usePayeeForm({ payee, newPayeeId });
  useCloseWhen(form.isSaved);
  return (
    <Screen
      title={t(payee ? 'payees.edit' : 'payees.add')}
      footer={
        <Button
          label={t('common.save')}
          disabledReason={form.saveBlock}
          isLoading={form.isSaving}
          onPress={form.savePayee}
        />
      }
    >
      <DiscardGuard hasChanges={form.hasChanges && !form.isSaved} />
      <PayeeFields form={form} />
      {children}
    </Screen>
  );
}
