.cards {
  display: flex;
  flex: none;
  gap: var(--space-md);
  overflow-x: auto;
  margin-bottom: var(--space-sm);
}

.card {
  display: flex;
  flex: 1 0 11.5rem;
  flex-direction: column;
  justify-content: space-between;
  gap: var(--space-md);
  max-width: 26rem;
  padding: var(--space-lg);
  border: 1px solid transparent;
  border-radius: var(--radius-panel);
  background: var(--color-panel);
  text-decoration: none;
  outline-offset: -2px;
}

.card:hover {
  background: var(--color-panel-pressed);
}

.card[aria-current] {
  border-color: var(--color-accent);
  background: none;
}
