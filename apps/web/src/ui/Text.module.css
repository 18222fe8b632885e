.text[data-tone] {
  color: var(--tone);
}

.text[data-variant='figure'] {
  font: var(--font-figure);
  font-weight: 600;
  letter-spacing: -0.025em;
  text-wrap: balance;
}

.text[data-variant='title'] {
  font: var(--font-title);
  font-weight: 600;
  letter-spacing: -0.015em;
}

.text[data-variant='heading'] {
  font: var(--font-body);
  font-weight: 600;
}

.text[data-variant='body'] {
  font: var(--font-body);
}

.text[data-variant='strong'] {
  font-weight: 500;
}

.text[data-variant='caption'] {
  font: var(--font-caption);
}

.text[data-multiline='true'] {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.amount {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.chip {
  display: inline-block;
  flex: none;
  max-width: 100%;
  padding: 2px var(--space-sm);
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--tone-surface);
  color: var(--tone);
  font: var(--font-caption);
  font-weight: 500;
  text-overflow: ellipsis;
  vertical-align: middle;
  white-space: nowrap;
}

.cellNote {
  display: -webkit-box;
  overflow: hidden;
  color: var(--tone);
  font: var(--font-caption);
  font-weight: 500;
  white-space: normal;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
