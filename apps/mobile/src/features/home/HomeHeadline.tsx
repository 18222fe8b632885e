import { spacing } from '@bank/client/design';
import type { Home } from '@bank/client/home';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText, Button, Text } from '../../ui';

export function HomeHeadline({ home: { headline, widgetQueries } }: { home: Home }) {
  const { t } = useTranslation();
  if (!headline) return null;
  const { amount, tone, actionLabel } = headline;
  const decidableCount = widgetQueries.approvals.data?.decidableCount ?? 0;
  return (
    <>
      <View accessible style={styles.headline}>
        <AmountText amount={amount} variant="figure" align="left" color={tone === 'neutral' ? 'text' : tone} />
        <Text weight="medium">{headline.caption}</Text>
        <Text variant="secondary" color="textMuted">
          {headline.detail}
        </Text>
      </View>
      {actionLabel !== null && (
        <Button label={actionLabel} onPress={() => router.push(`/pay/run?currency=${amount.currency}`)} />
      )}
      {actionLabel === null && decidableCount > 0 && (
        <Button
          label={t('home.reviewApprovals', { count: decidableCount })}
          onPress={() => router.navigate('/approvals')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ headline: { gap: spacing.xs } });
