.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  max-width: 100%;
  min-height: 2.25rem;
  padding: var(--space-xs) var(--space-lg);
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  background: var(--raised-surface, var(--color-panel));
  font: var(--font-secondary);
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
  transition: background-color 0.1s;
}

.button:hover {
  background: var(--color-divider);
}

.button:active {
  opacity: 0.8;
}

.button[data-variant='plain']:not(:hover) {
  background: none;
}

.button[data-variant='danger'] {
  color: var(--color-danger);
}

.button[data-variant='danger']:hover {
  background: var(--color-danger-surface);
}

.button[data-variant='primary'] {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.button[data-variant='primary']:hover {
  background: color-mix(in srgb, var(--color-accent) 82%, var(--color-on-accent));
}

.button[data-size='large'] {
  min-height: 3rem;
  padding-inline: var(--space-xl);
  font: var(--font-body);
  font-weight: 500;
}

.button[data-size='icon'] {
  width: 2.25rem;
  padding: 0;
}

.button.button[aria-disabled='true'] {
  background: var(--raised-surface, var(--color-panel));
  color: var(--color-control-border);
  cursor: not-allowed;
}

.button[data-variant='plain'][aria-disabled='true'] {
  background: none;
}

.spinner {
  animation: rotate 0.9s linear infinite;
}

@keyframes rotate {
  to {
    rotate: 360deg;
  }
}
