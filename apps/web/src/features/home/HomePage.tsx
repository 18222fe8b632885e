import { useHome } from '@bank/client/home';
import { useTranslation } from '@bank/client/i18n';
import { useVisibleWidgetKeys } from '@bank/client/preferences';
import { SlidersHorizontal } from 'lucide-react';
import { AmountText } from '../../ui/AmountText';
import { LinkButton } from '../../ui/Button';
import { Grid, Inline, Stack } from '../../ui/Layout';
import { Page } from '../../ui/Page';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import styles from './HomePage.module.css';
import { Widget } from './Widget';

export function HomePage() {
  const { t } = useTranslation();
  const home = useHome();
  const { headline, widgetQueries } = home;
  const widgetKeys = useVisibleWidgetKeys();
  const decidableCount = widgetQueries.approvals.data?.decidableCount ?? 0;
  return (
    <Page
      title={t('common.sections.home')}
      actions={
        <LinkButton href="/settings" variant="plain" icon={SlidersHorizontal}>
          {t('home.customise')}
        </LinkButton>
      }
    >
      <div className={styles.headline}>
        <QueryState query={widgetQueries.invoices} isCompact>
          {() => (
            <Inline gap={16} justify="space-between">
              {headline && (
                <Stack gap={4}>
                  <Text as="p" variant="figure">
                    <AmountText
                      amount={headline.amount}
                      tone={headline.tone === 'neutral' ? undefined : headline.tone}
                    />{' '}
                    {headline.caption}
                  </Text>
                  <Text as="p" variant="body" tone="neutral">
                    {headline.detail}
                  </Text>
                </Stack>
              )}
              <Inline>
                {decidableCount > 0 && (
                  <LinkButton href="/approvals" size="large" variant={headline?.actionLabel ? 'secondary' : 'primary'}>
                    {t('home.reviewApprovals', { count: decidableCount })}
                  </LinkButton>
                )}
                {headline?.actionLabel && (
                  <LinkButton href={`/pay/run?currency=${headline.amount.currency}`} size="large" variant="primary">
                    {headline.actionLabel}
                  </LinkButton>
                )}
              </Inline>
            </Inline>
          )}
        </QueryState>
      </div>
      <Grid>
        {widgetKeys.map((key) => (
          <Widget key={key} widgetKey={key} home={home} />
        ))}
      </Grid>
    </Page>
  );
}
