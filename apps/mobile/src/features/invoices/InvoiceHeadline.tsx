import { spacing } from '@bank/client/design';
import type { InvoiceView } from '@bank/client/invoices';
import type { InvoiceDetail } from '@bank/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LeadingFigure, Notice, StatusChip } from '../../ui';

export function InvoiceHeadline({ invoice, view }: { invoice: InvoiceDetail; view: InvoiceView }) {
  const { t } = useTranslation();
  const priceIncreaseCount = invoice.lines.filter(({ priceIncrease }) => priceIncrease).length;
  return (
    <>
      <LeadingFigure {...view.headline}>
        <View style={styles.chips}>
          <StatusChip {...view.status} />
          {view.discount && <StatusChip {...view.discount} />}
          {priceIncreaseCount > 0 && (
            <StatusChip label={t('invoices.lines.priceIncreaseCount', { count: priceIncreaseCount })} tone="warning" />
          )}
        </View>
      </LeadingFigure>
      {view.notices.map(({ link, ...notice }) => (
        <Notice
          key={notice.message}
          {...notice}
          action={link && { label: link.label, onPress: () => router.push(link.path) }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
