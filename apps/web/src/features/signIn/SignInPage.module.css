.page {
  display: grid;
  grid-template-rows: auto 1fr;
  gap: var(--space-xl);
  min-height: 100%;
  padding: var(--space-xl) var(--space-xxl);
}

.main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: var(--space-xxl) clamp(var(--space-xl), 10vw - 48px, 6rem);
  place-self: center;
  width: 100%;
  max-width: 58rem;
  padding-bottom: 6vh;
}

.instructions {
  display: grid;
  flex: 1 1 18rem;
  gap: var(--space-xl);
}

.code {
  --raised-surface: var(--color-panel-pressed);
  flex: 0 1 clamp(19rem, 25vw, 22rem);
  padding: clamp(var(--space-xl), 6vh, 3.5rem) var(--space-lg) clamp(var(--space-xl), 4vh, 2.5rem);
  border-radius: var(--radius-panel);
  background: var(--color-panel);
}

.steps {
  display: grid;
  gap: var(--space-lg);
  counter-reset: step;
  font: var(--font-body);
}

.steps > li {
  display: flex;
  align-items: baseline;
  gap: var(--space-md);
  counter-increment: step;
}

.steps > li::before {
  content: counter(step);
  flex: none;
  width: 1.75rem;
  border-radius: 50%;
  background: var(--color-panel);
  font: var(--font-secondary);
  font-weight: 600;
  line-height: 1.75rem;
  text-align: center;
}

.notes {
  display: grid;
  gap: var(--space-sm);
  padding-top: var(--space-xl);
  border-top: 1px solid var(--color-divider);
  color: var(--color-text-muted);
}
