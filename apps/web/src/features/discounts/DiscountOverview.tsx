import { calculateCapturedPercent, discountTypeColors, listChartMonths } from '@bank/client/discounts';
import type { DateRange } from '@bank/client/periods';
import { usePresentation } from '@bank/client/presentation';
import type { DiscountReport } from '@bank/contract';
import { DISCOUNT_TYPES, type Money } from '@bank/domain';
import { useState, type ComponentProps } from 'react';
import { AmountText } from '../../ui/AmountText';
import { Card, Inline, Stack } from '../../ui/Layout';
import { getColorVariable } from '../../ui/designTokens';
import { Text } from '../../ui/Text';
import { DiscountChart } from './DiscountChart';
import styles from './DiscountChart.module.css';

function LegendRow({ label, amount, ...swatchProps }: { label: string; amount: Money } & ComponentProps<'rect'>) {
  return (
    <Inline justify="space-between">
      <Text tone="neutral">
        <svg className={styles.swatch} width={10} height={10} aria-hidden>
          <rect {...swatchProps} width={10} height={10} rx={2} />
        </svg>
        {label}
      </Text>
      <AmountText amount={amount} />
    </Inline>
  );
}

/** The figures follow the month under the pointer or the focus, and otherwise cover the period. */
export function DiscountOverview({ report, range }: { report: DiscountReport; range: DateRange }) {
  const presentation = usePresentation();
  const { t, format } = presentation;
  const [highlightedMonth, setHighlightedMonth] = useState<string | null>(null);
  const months = listChartMonths(presentation, report, range);
  const month = months.find((candidate) => candidate.month === highlightedMonth);
  const { captured, missed } = month ?? report.totals;
  const capturedPercent = calculateCapturedPercent(report.totals);
  return (
    <Card padding="large">
      <div className={styles.overview}>
        <div className={styles.figures}>
          <Stack>
            <Stack gap={0}>
              <Text tone="neutral">
                {month ? t('discounts.savedInMonth', { month: month.label }) : t('discounts.saved')}
              </Text>
              <AmountText amount={captured} variant="figure" tone="positive" />
            </Stack>
            <Stack gap={8}>
              {DISCOUNT_TYPES.map((type, index) => (
                <LegendRow
                  key={type}
                  label={t(`discounts.types.${type}`)}
                  amount={month?.segments[index]?.amount ?? report.totals[type]}
                  fill={getColorVariable(discountTypeColors[type])}
                />
              ))}
              <LegendRow label={t('discounts.missed')} amount={missed} className={styles.missed} />
            </Stack>
            {capturedPercent !== null && (
              <div className={styles.capturedShare} data-hidden={month !== undefined}>
                <Inline gap={4} justify="space-between">
                  <Text variant="caption" tone="neutral">
                    {t('discounts.earlyPayment')}
                  </Text>
                  <Text variant="caption">
                    {t('discounts.capturedPercent', { percent: format.formatPercent(String(capturedPercent)) })}
                  </Text>
                </Inline>
                <div className={styles.meter}>
                  <div style={{ width: `${capturedPercent}%` }} />
                </div>
              </div>
            )}
          </Stack>
        </div>
        <DiscountChart months={months} onHighlightMonth={setHighlightedMonth} />
      </div>
    </Card>
  );
}
