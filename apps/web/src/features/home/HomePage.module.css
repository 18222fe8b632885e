/* As high as its skeleton, so that the widgets do not move when it loads. */
.headline {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: center;
  gap: var(--space-lg);
  min-height: 6.75rem;
}
