import { spacing } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import { formatDestinationAccount } from '@bank/client/payees';
import type { TransferForm } from '@bank/client/payments';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Notice, SelectField } from '../../ui';

/** The payee form opens above the payment form, which stays mounted and selects the new payee. */
export function openNewPayee(form: TransferForm): void {
  router.push({ pathname: '/payees/new', params: { newPayeeId: form.reservePayeeId() } });
}

export function PayeeSelect({ form }: { form: TransferForm }) {
  const { t } = useTranslation();
  const { payee, payees } = form;
  const error = form.getFieldError('payee');
  if (payees.length === 0) {
    return (
      <View style={styles.notice}>
        <Notice
          tone={error ? 'danger' : 'neutral'}
          message={t('payees.empty')}
          action={{ label: t('payees.add'), onPress: () => openNewPayee(form) }}
        />
      </View>
    );
  }
  return (
    <>
      <SelectField
        label={t('payments.fields.payee')}
        placeholder={t('payments.transfer.choosePayee')}
        options={payees.map((option) => ({
          value: option.id,
          label: option.name,
          description: formatDestinationAccount(option),
        }))}
        value={payee?.id}
        onChange={form.setPayeeId}
        error={payee ? null : error}
      />
      {payee && error ? (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            message={error}
            action={{ label: t('payees.edit'), onPress: () => router.push(`/payees/${payee.id}`) }}
          />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
