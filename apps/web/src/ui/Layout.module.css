.stack {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  min-width: 0;
}

.card {
  /* Grey controls take the next shade, so that they stay visible on the card. */
  --raised-surface: var(--color-panel-pressed);
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
  padding: var(--space-lg);
  border-radius: var(--radius-panel);
  background: var(--color-panel);
}

.card[data-padding='large'] {
  gap: var(--space-lg);
  padding: var(--space-xl);
}

.card[data-padding='rows'] {
  padding-block: var(--space-xs);
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, max(21rem, 40%)), 1fr));
}

.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr) clamp(18.5rem, 32%, 22rem);
  align-items: start;
  gap: var(--space-xxl);
}

.split > :last-child {
  position: sticky;
  top: var(--space-lg);
}

@container page (width < 60rem) {
  .split {
    gap: var(--space-xl);
  }
}

@container page (width < 47rem) {
  .split {
    grid-template-columns: minmax(0, 1fr);
  }

  .split > :last-child {
    position: static;
  }

  .split[data-summary-first='true'] > :last-child {
    order: -1;
  }
}

.inline:empty {
  display: none;
}
