.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;
}

.field > :first-child {
  font-weight: 500;
}

.control {
  width: 100%;
  min-height: 2.5rem;
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-field);
  background: var(--color-background);
  text-overflow: ellipsis;
}

.control:focus-visible,
.control:focus-within {
  outline: 2px solid var(--color-accent);
  outline-offset: -1px;
}

.control[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.control[inputmode='decimal'] {
  font-variant-numeric: tabular-nums;
  text-align: end;
}

textarea.control {
  resize: vertical;
}

.select {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
}

.select > * {
  grid-area: 1 / 1;
}

.select > select {
  padding-inline-end: 2.25rem;
  appearance: none;
  cursor: pointer;
}

.select > svg {
  justify-self: end;
  margin-inline-end: var(--space-md);
  pointer-events: none;
}

.message {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
  min-height: 1rem;
  color: var(--color-text-muted);
  font: var(--font-caption);
}

.message > [role='alert'] {
  color: var(--color-danger);
}

.counter {
  flex: none;
  font-variant-numeric: tabular-nums;
}

.fieldRow {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 11rem), 1fr));
  gap: var(--space-sm) var(--space-lg);
}

.fieldRow[data-narrow='true'] {
  max-width: 26rem;
}

.search {
  display: flex;
  flex: 1 1 17rem;
  align-items: center;
  gap: var(--space-sm);
  min-width: 0;
  max-width: 20rem;
  min-height: 2.25rem;
  padding-inline: var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--color-panel);
}

.search:focus-within {
  outline: 2px solid var(--color-accent);
}

.search > svg {
  color: var(--color-text-muted);
}

.search > input {
  width: 100%;
  border: 0;
  outline: none;
  background: none;
  text-overflow: ellipsis;
}
