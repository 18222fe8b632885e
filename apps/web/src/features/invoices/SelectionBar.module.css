.bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm) var(--space-lg);
  min-height: 4rem;
  margin-top: auto;
  padding-block: var(--space-sm);
  padding-inline-start: var(--space-md);
  border-top: 1px solid var(--color-divider);
  background: var(--color-background);
}

/* Closes the gap of the page layout. */
:has(> table) + .bar {
  margin-top: calc(-1 * var(--space-lg));
}

.shortcuts {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm) var(--space-lg);
  color: var(--color-text-muted);
  font: var(--font-caption);
}

.shortcuts kbd {
  margin-inline-end: 6px;
  padding: 2px 6px;
  border-radius: var(--radius-control);
  background: var(--color-panel);
  font: inherit;
  font-weight: 500;
}

@media (height < 36rem) {
  .bar:has(.shortcuts) {
    display: none;
  }
}
