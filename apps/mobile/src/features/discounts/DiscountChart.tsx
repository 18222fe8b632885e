import { spacing, typography } from '@bank/client/design';
import { calculateChartAxis, discountTypeColors, toChartValue, type ChartMonth } from '@bank/client/discounts';
import { usePresentation } from '@bank/client/presentation';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { createStylesHook, fontFamilies, Text, useTheme } from '../../ui';

const PLOT_HEIGHT = 144;
const MAX_BAR_WIDTH = 40;
const BAR_WIDTH_RATIO = 0.65;
const MONTH_LABEL_WIDTH = 38;
const AXIS_CHARACTER_WIDTH = 8;

export function DiscountChart({ months }: { months: ChartMonth[] }) {
  const styles = useStyles();
  const { t, format } = usePresentation();
  const [width, setWidth] = useState(0);
  const spokenMonths = months
    .filter(({ captured }) => captured.minorUnits !== 0)
    .map(({ label, captured }) => `${label}: ${format.formatSpokenMoney(captured)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={[t('discounts.chart'), ...spokenMonths].join('. ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <StackedBars months={months} width={width} />}
    </View>
  );
}

function StackedBars({ months, width }: { months: ChartMonth[]; width: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { format } = usePresentation();
  const { fontScale } = useWindowDimensions();
  const { step, positiveSectionCount, negativeSectionCount } = calculateChartAxis(months);
  const sectionCount = positiveSectionCount + negativeSectionCount;
  const axisWidth = format.formatCount(-step * sectionCount).length * AXIS_CHARACTER_WIDTH * fontScale;
  // The label of the last month is wider than its column.
  const columnWidth = (width - axisWidth - spacing.sm) / months.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const labelWidth = MONTH_LABEL_WIDTH * fontScale;
  const labelInterval = Math.ceil(labelWidth / columnWidth);
  const labelStyle = { width: labelWidth, marginLeft: (columnWidth - labelWidth) / 2 };

  const stackData = months.map(({ shortLabel, segments }, index) => ({
    stacks: segments.map(({ type, amount }) => ({
      value: toChartValue(amount),
      color: colors[discountTypeColors[type]],
    })),
    labelComponent: () =>
      index % labelInterval === 0 && (
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3} style={labelStyle}>
          {shortLabel}
        </Text>
      ),
  }));

  return (
    <BarChart
      stackData={stackData}
      width={width - axisWidth}
      stepValue={step}
      stepHeight={PLOT_HEIGHT / sectionCount}
      maxValue={step * positiveSectionCount}
      noOfSections={positiveSectionCount}
      noOfSectionsBelowXAxis={negativeSectionCount}
      barWidth={barWidth}
      spacing={columnWidth - barWidth}
      initialSpacing={(columnWidth - barWidth) / 2}
      endSpacing={spacing.sm}
      yAxisLabelWidth={axisWidth}
      yAxisThickness={0}
      yAxisTextStyle={styles.axisLabel}
      formatYLabel={(label) => format.formatCount(Number(label))}
      xAxisColor={colors.controlBorder}
      rulesType="solid"
      rulesColor={colors.divider}
      disablePress
      disableScroll
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { minHeight: PLOT_HEIGHT + spacing.xxl, overflow: 'hidden' },
  axisLabel: { color: colors.textMuted, fontFamily: fontFamilies.regular, fontSize: typography.caption.fontSize },
}));
