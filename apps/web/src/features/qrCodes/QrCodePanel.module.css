.panel {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-md);
  text-align: center;
}

.frame {
  display: grid;
  /* 7 pixels for each of the 33 modules of a version 2 code with its margin. */
  width: 231px;
  min-height: 231px;
  overflow: hidden;
  border-radius: var(--radius-field);
  background: var(--color-background);
}

.message {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-lg);
}

/* Reserves its height, so that a status change does not move the button. */
.manualEntry {
  display: grid;
  min-height: 2.625rem;
}

.code {
  font: var(--font-title);
  font-weight: 600;
  font-variant-numeric: tabular-nums slashed-zero;
  letter-spacing: 0.08em;
  user-select: all;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm) var(--space-md);
  font-variant-numeric: tabular-nums;
}
