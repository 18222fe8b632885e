.pills {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
}

.pill {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: 2.25rem;
  padding-inline: 14px;
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  background: var(--raised-surface, var(--color-panel));
  color: var(--color-text-muted);
  font-weight: 500;
}

.pill:hover {
  color: var(--color-text);
}

.pill:has(:checked) {
  border-color: var(--color-accent);
  background: var(--color-background);
  color: var(--color-text);
}

.pill:has(:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 1px;
}

.pill > input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.count {
  color: var(--color-text-muted);
  font: var(--font-caption);
  font-variant-numeric: tabular-nums;
}

.switchRow {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: 3.25rem;
  padding-block: var(--space-sm);
}

.switchRow + .switchRow {
  border-top: 1px solid var(--color-divider);
}

.switchRow > label {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--space-md);
  font-weight: 500;
  cursor: pointer;
}

.switchLabel {
  display: grid;
}

.switch {
  flex: none;
  width: 2.5rem;
  height: 1.5rem;
  margin: 0;
  padding: calc(0.1875rem - 1px);
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  background: var(--color-control-border);
  appearance: none;
  cursor: pointer;
}

.switch::before {
  content: '';
  display: block;
  width: 1.125rem;
  border: 0.5625rem solid var(--color-on-accent);
  border-radius: 50%;
  transition: translate 0.12s;
}

.switch:checked {
  background: var(--color-accent);
}

.switch:checked::before {
  translate: 1rem;
}
