.layout {
  display: flex;
  height: 100%;
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.skipLink {
  position: fixed;
  top: var(--space-sm);
  left: var(--space-sm);
  z-index: 10;
}

.skipLink:not(:focus-within) {
  translate: 0 -200%;
}

.offlineBanner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg);
  background: var(--color-warning-surface);
  color: var(--color-warning);
  font-weight: 500;
}
