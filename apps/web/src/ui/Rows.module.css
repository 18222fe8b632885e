.row {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-lg);
  padding-block: 10px;
}

li.row {
  flex-wrap: wrap;
  align-items: center;
  row-gap: var(--space-sm);
}

.row + .row {
  border-top: 1px solid var(--color-divider);
}

.row > dt {
  flex: 1 0 0;
  color: var(--color-text-muted);
}

.row > dd {
  min-width: 0;
  font-variant-numeric: tabular-nums;
  text-align: end;
}

.row[data-total='true'] > * {
  color: var(--color-text);
  font-weight: 600;
}

.footer {
  width: 100%;
}

.leading {
  display: flex;
  flex: 1 1 7rem;
  flex-direction: column;
  align-items: start;
  min-width: 0;
  overflow-wrap: anywhere;
}

.trailing {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: end;
  max-width: 100%;
  text-align: end;
}
