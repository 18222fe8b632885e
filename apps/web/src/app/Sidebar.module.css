.sidebar {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: var(--space-xl);
  width: clamp(13.5rem, 17vw, 15.5rem);
  padding: var(--space-xl) var(--space-md) var(--space-lg);
  overflow-y: auto;
  background: var(--color-panel);
}

.business,
.user {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 2.25rem;
  flex: none;
  padding-inline-start: var(--space-sm);
}

.user {
  padding-top: var(--space-lg);
  padding-inline-start: var(--space-md);
  border-top: 1px solid var(--color-divider);
}

.label {
  display: grid;
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}

.link {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-md);
  min-height: 2.5rem;
  padding-inline: var(--space-md);
  border-radius: var(--radius-pill);
  color: var(--color-text-muted);
  font-weight: 500;
  text-decoration: none;
  outline-offset: -2px;
}

.link:hover,
.link[aria-current] {
  background: var(--color-panel-pressed);
  color: var(--color-text);
}

.link[aria-current] {
  font-weight: 600;
}

.badge {
  min-width: 1.25rem;
  padding: 0.125rem 0.375rem;
  border-radius: var(--radius-pill);
  background: var(--color-accent);
  color: var(--color-on-accent);
  font: var(--font-caption);
  font-weight: 600;
  text-align: center;
}

@media (width < 60rem) {
  .sidebar {
    align-items: center;
    gap: var(--space-sm);
    width: 4.25rem;
    padding: var(--space-sm) 0;
  }

  .business,
  .user {
    padding: 0;
    border: 0;
  }

  .label {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }

  .link {
    min-height: 2.25rem;
    padding-inline: 0.625rem;
  }

  .badge {
    position: absolute;
    top: -0.25rem;
    right: -0.375rem;
  }
}
