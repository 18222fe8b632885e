.widget {
  --raised-surface: var(--color-panel-pressed);
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  min-width: 0;
  padding: var(--space-xl);
  border-radius: var(--radius-panel);
  background: var(--color-panel);
}

.link {
  display: flex;
  align-items: center;
  justify-content: space-between;
  outline: none;
  text-decoration: none;
}

.link:not(:hover) > svg {
  color: var(--color-control-border);
}

/* Extends the link over the whole widget. */
.link::after {
  content: '';
  position: absolute;
  inset: 0;
  border-radius: var(--radius-panel);
}

.link:hover::after {
  outline: 1px solid var(--color-divider);
}

.link:focus-visible::after {
  outline: 2px solid var(--color-accent);
}

.widget button {
  position: relative;
}

.rows {
  display: grid;
  gap: var(--space-sm);
  margin-bottom: auto;
}

.rows > li {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-lg);
}
