.notice {
  --raised-surface: var(--color-background);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: var(--space-sm) var(--space-lg);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-field);
  background: var(--tone-surface);
  color: var(--tone);
}

.notice[data-tone='neutral'] {
  outline: 1px solid var(--color-divider);
  outline-offset: -1px;
  color: var(--color-text);
}

.noticeMessage {
  display: flex;
  flex: 1 1 16rem;
  gap: var(--space-md);
  min-width: 0;
  overflow-wrap: anywhere;
}

.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-sm);
  max-width: 26rem;
  margin-inline: auto;
  padding-block: clamp(var(--space-lg), 8vh, 5rem);
  text-align: center;
  text-wrap: balance;
}

.state[data-compact='true'] {
  padding-block: var(--space-lg);
}

.stateIcon {
  display: grid;
  place-items: center;
  width: 3.5rem;
  height: 3.5rem;
  margin-bottom: var(--space-sm);
  border-radius: 50%;
  background: var(--tone-surface);
  color: var(--tone);
}

.stateAction {
  max-width: 100%;
  margin-top: var(--space-sm);
}

.skeleton {
  display: grid;
  gap: var(--space-md);
  animation: pulse 0.9s ease-in-out infinite alternate;
}

.skeleton > div {
  height: 1.75rem;
  border-radius: var(--radius-control);
  background: var(--raised-surface, var(--color-panel));
}

.skeleton > div:last-child {
  width: 60%;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
