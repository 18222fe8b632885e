.region {
  position: fixed;
  /* Above the selection bar. */
  inset: auto 0 5rem;
  z-index: 10;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: flex;
  gap: var(--space-md);
  max-width: min(32rem, 90vw);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-field);
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-weight: 500;
  animation: enter 0.15s ease-out;
}

@keyframes enter {
  from {
    translate: 0 var(--space-lg);
  }
}
