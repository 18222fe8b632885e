.dialog {
  --raised-surface: var(--color-panel);
  width: min(34rem, 100vw - var(--space-xxl));
  max-height: calc(100dvh - var(--space-xxl));
  padding: var(--space-xl);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-panel);
  background: var(--color-background);
  color: var(--color-text);
}

.dialog::backdrop {
  background: var(--color-backdrop);
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-lg);
  margin-bottom: var(--space-lg);
}
