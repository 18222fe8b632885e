.overview {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xl) var(--space-xxl);
}

.figures {
  flex: 1 1 14.5rem;
}

.chart {
  flex: 3 1 24rem;
  min-width: 0;
  overflow-x: auto;
}

.chart > div {
  /* The axis labels are drawn in the padding. */
  padding: var(--space-md) 2px var(--space-xl) 3rem;
}

.plot {
  display: block;
  width: 100%;
  height: 13rem;
  overflow: visible;
  fill: var(--color-text-muted);
  font: var(--font-caption);
  font-variant-numeric: tabular-nums;
}

.plot line {
  stroke: var(--color-divider);
}

.month {
  overflow: visible;
  outline: none;
}

.highlight {
  fill: transparent;
}

.month:is(:hover, :focus-visible) > .highlight {
  fill: var(--color-text);
  fill-opacity: 0.06;
}

.month:focus-visible > .highlight {
  stroke: var(--color-accent);
  stroke-width: 2;
}

.missed {
  fill: var(--color-warning-surface);
  stroke: var(--color-warning);
}

.swatch {
  margin-inline-end: var(--space-sm);
  overflow: visible;
}

.capturedShare[data-hidden='true'] {
  visibility: hidden;
}

.meter {
  display: flex;
  height: 6px;
  margin-top: var(--space-sm);
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--color-divider);
}

.meter > div {
  background: var(--color-chart-primary);
}
