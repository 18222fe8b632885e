.message {
  display: grid;
  gap: var(--space-xs);
  margin-inline: var(--space-xl) 0;
  padding: var(--space-md);
  border-radius: var(--radius-field);
  background: var(--color-panel-pressed);
}

.message[data-supplier='true'] {
  margin-inline: 0 var(--space-xl);
  background: var(--color-background);
}
