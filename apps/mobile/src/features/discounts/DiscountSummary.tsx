import { radii, spacing, type ColorName } from '@bank/client/design';
import { calculateCapturedPercent, discountTypeColors, listChartMonths } from '@bank/client/discounts';
import type { DateRange } from '@bank/client/periods';
import { usePresentation } from '@bank/client/presentation';
import type { DiscountReport } from '@bank/contract';
import { DISCOUNT_TYPES, type Money } from '@bank/domain';
import { View } from 'react-native';
import { AmountText, createStylesHook, LeadingFigure, Panel, SplitLine, Text, useTheme } from '../../ui';
import { DiscountChart } from './DiscountChart';

export function DiscountSummary({ report, range }: { report: DiscountReport; range: DateRange }) {
  const styles = useStyles();
  const presentation = usePresentation();
  const { t, format } = presentation;
  const { totals } = report;
  const capturedPercent = calculateCapturedPercent(totals);
  return (
    <>
      <LeadingFigure label={t('discounts.saved')} amount={totals.captured} />
      <Panel isPadded>
        <DiscountChart months={listChartMonths(presentation, report, range)} />
        {DISCOUNT_TYPES.map((type) => (
          <LegendRow
            key={type}
            color={discountTypeColors[type]}
            label={t(`discounts.types.${type}`)}
            amount={totals[type]}
          />
        ))}
      </Panel>
      {capturedPercent !== null && (
        <Panel isPadded>
          <Text weight="semibold">
            {t('discounts.capturedShare', { percent: format.formatPercent(String(capturedPercent)) })}
          </Text>
          <View style={styles.meter}>
            {capturedPercent > 0 && <View style={[styles.capturedSegment, { flex: capturedPercent }]} />}
            {capturedPercent < 100 && <View style={[styles.missedSegment, { flex: 100 - capturedPercent }]} />}
          </View>
          <LegendRow color="positive" label={t('discounts.captured')} amount={totals.early_payment} />
          <LegendRow color="chartWarning" label={t('discounts.missed')} amount={totals.missed} />
        </Panel>
      )}
    </>
  );
}

function LegendRow({ color, label, amount }: { color: ColorName; label: string; amount: Money }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible>
      <SplitLine end={<AmountText amount={amount} variant="secondary" />}>
        <View style={styles.legend}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="secondary" color="textMuted" style={styles.legendLabel}>
            {label}
          </Text>
        </View>
      </SplitLine>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  meter: { height: spacing.sm, flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
  capturedSegment: { backgroundColor: colors.positive },
  missedSegment: { backgroundColor: colors.chartWarning },
}));
