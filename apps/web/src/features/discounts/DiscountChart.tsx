import { calculateChartAxis, discountTypeColors, toChartValue, type ChartMonth } from '@bank/client/discounts';
import { usePresentation } from '@bank/client/presentation';
import { getColorVariable } from '../../ui/designTokens';
import styles from './DiscountChart.module.css';

const MIN_MONTH_WIDTH_REM = 1.875;

/** Stacks positive amounts upward from zero, and reversals downward. */
function stackSegments(segments: ChartMonth['segments']) {
  let maximum = 0;
  let minimum = 0;
  return segments.map(({ type, amount }) => {
    const value = toChartValue(amount);
    if (value > 0) maximum += value;
    else minimum += value;
    return { type, top: value > 0 ? maximum : minimum - value, size: Math.abs(value) };
  });
}

/** Returns the values of the grid lines, highest first. The axis also covers the bars of missed discounts. */
function listAxisValues(months: ChartMonth[]): number[] {
  const missedBars = months.map((month): ChartMonth => ({
    ...month,
    segments: month.segments.slice(0, 1).map((segment) => ({ ...segment, amount: month.missed })),
  }));
  const { step, positiveSectionCount, negativeSectionCount } = calculateChartAxis([...months, ...missedBars]);
  return Array.from(
    { length: positiveSectionCount + negativeSectionCount + 1 },
    (_, index) => (positiveSectionCount - index) * step,
  );
}

interface DiscountChartProps {
  months: ChartMonth[];
  onHighlightMonth: (month: string | null) => void;
}

export function DiscountChart({ months, onHighlightMonth }: DiscountChartProps) {
  const { t, format } = usePresentation();
  const axisValues = listAxisValues(months);
  const axisMaximum = Math.max(...axisValues);
  const toHeight = (size: number) => `${(100 * size) / (axisMaximum - Math.min(...axisValues))}%`;
  const toY = (value: number) => toHeight(axisMaximum - value);

  function renderMonth({ month, label, shortLabel, segments, missed }: ChartMonth, index: number) {
    const figures = [...segments, { label: t('discounts.missed'), amount: missed }];
    return (
      <svg
        key={month}
        role="img"
        aria-label={`${label}: ${figures.map((figure) => `${figure.label} ${format.formatMoney(figure.amount)}`).join(', ')}`}
        tabIndex={0}
        className={styles.month}
        x={`${(100 * index) / months.length}%`}
        width={`${100 / months.length}%`}
        onFocus={() => onHighlightMonth(month)}
        onMouseEnter={() => onHighlightMonth(month)}
      >
        <rect className={styles.highlight} width="100%" height="100%" rx={6} />
        <svg x="50%" overflow="visible">
          {stackSegments(segments).map(({ type, top, size }) => (
            <rect
              key={type}
              x={-12}
              width={17}
              y={toY(top)}
              height={toHeight(size)}
              fill={getColorVariable(discountTypeColors[type])}
            />
          ))}
          <rect
            className={styles.missed}
            x={7.5}
            width={5}
            y={toY(toChartValue(missed))}
            height={toHeight(toChartValue(missed))}
          />
          <text y="100%" dy="1.5em" textAnchor="middle">
            {shortLabel}
          </text>
        </svg>
      </svg>
    );
  }

  return (
    <div className={styles.chart}>
      <div style={{ minWidth: `${(months.length + 2) * MIN_MONTH_WIDTH_REM}rem` }}>
        <svg
          role="group"
          aria-label={t('discounts.chart')}
          className={styles.plot}
          onBlur={() => onHighlightMonth(null)}
          onMouseLeave={() => onHighlightMonth(null)}
        >
          {axisValues.map((value) => (
            <g key={value} aria-hidden>
              <line x2="100%" y1={toY(value)} y2={toY(value)} shapeRendering="crispEdges" />
              <text x={-8} y={toY(value)} textAnchor="end" dominantBaseline="middle">
                {format.formatCount(value)}
              </text>
            </g>
          ))}
          {months.map(renderMonth)}
        </svg>
      </div>
    </div>
  );
}
