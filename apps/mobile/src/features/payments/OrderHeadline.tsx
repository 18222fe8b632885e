import { spacing, type TonedLabel } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import type { Money } from '@bank/domain';
import { StyleSheet, View } from 'react-native';
import { AmountText, StatusChip, Text } from '../../ui';

interface OrderHeadlineProps {
  total: Money;
  recipientName: string;
  status?: TonedLabel | null;
}

export function OrderHeadline({ total, recipientName, status }: OrderHeadlineProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.headline}>
      <AmountText amount={total} variant="figure" align="center" />
      <Text color="textMuted" align="center">
        {t('payments.toRecipient', { name: recipientName })}
      </Text>
      {status && (
        <View style={styles.status}>
          <StatusChip {...status} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  status: { marginTop: spacing.xs, maxWidth: '100%' },
});
