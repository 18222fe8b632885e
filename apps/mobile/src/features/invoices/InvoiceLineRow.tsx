import { spacing } from '@bank/client/design';
import { describeInvoiceLine } from '@bank/client/invoices';
import { compactItems, usePresentation } from '@bank/client/presentation';
import type { InvoiceLine } from '@bank/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ListRow, Notice, Text } from '../../ui';

interface InvoiceLineRowProps {
  invoiceId: string;
  line: InvoiceLine;
  index: number;
  canQuery: boolean;
}

export function InvoiceLineRow({ invoiceId, line, index, canQuery }: InvoiceLineRowProps) {
  const presentation = usePresentation();
  const { quantity, unitPrice, discount, priceIncrease } = describeInvoiceLine(presentation, line);
  const subtitle = compactItems([compactItems([quantity, unitPrice]).join(' × '), line.sku]).join(' · ');
  const queryAction = {
    label: presentation.t('invoices.lines.queryPrice'),
    onPress: () => router.push(`/invoices/${invoiceId}/query?lineIndex=${index}`),
  };
  return (
    <View>
      <ListRow title={line.description} subtitle={subtitle} amount={line.total}>
        {discount !== null && (
          <Text variant="caption" weight="medium" color="positive">
            {discount}
          </Text>
        )}
      </ListRow>
      {priceIncrease !== null && (
        <View style={styles.notice}>
          <Notice tone="warning" message={priceIncrease} action={canQuery ? queryAction : null} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
