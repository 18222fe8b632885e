import { spacing } from '@bank/client/design';
import type { InvoiceView } from '@bank/client/invoices';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { LeadingFigure, Notice, StatusChip } from '../../ui';

export function InvoiceHeadline({ view }: { view: InvoiceView }) {
  return (
    <>
      <LeadingFigure {...view.headline}>
        <View style={styles.chips}>
          <StatusChip {...view.status} />
          {view.discount && <StatusChip {...view.discount} />}
          {view.priceIncreases && <StatusChip {...view.priceIncreases} />}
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
