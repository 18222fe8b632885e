.status {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}
