.frame {
  container: frame / inline-size;
  display: flex;
  flex: 1;
  min-height: 0;
}

.page {
  container: page / inline-size;
  position: relative;
  flex: 1;
  min-width: 0;
  overflow-y: auto;
}

.content {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  max-width: 76rem;
  min-height: 100%;
  margin-inline: auto;
  padding: var(--space-xl) var(--space-xxl) var(--space-xxl);
}

/* The table scrolls instead of the page. */
.content[data-layout='table'] {
  gap: var(--space-lg);
  max-width: none;
  padding-bottom: 0;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
  min-height: 2.25rem;
}

.header > h1 {
  margin-inline-end: auto;
}

.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  width: clamp(25rem, 40%, 34rem);
  border-inline-start: 1px solid var(--color-divider);
  background: var(--color-background);
}

.panelHeader {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: var(--space-xl) var(--space-lg) var(--space-sm) var(--space-xl);
  overflow-wrap: anywhere;
}

.panelBody {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-xl);
  padding: var(--space-sm) var(--space-xl) var(--space-xxl);
  overflow-y: auto;
  outline-offset: -2px;
}

@media (width < 80rem) {
  .content {
    padding-inline: var(--space-lg);
  }
}

/* The panel covers the page. Unlike display: none, this keeps the scroll position of the table. */
@container frame (width < 49rem) {
  .page:has(+ .panel) {
    flex: 0 0 100%;
    margin-inline-end: -100%;
    visibility: hidden;
  }

  /* Screen readers still find the page heading. */
  .header > h1 {
    visibility: visible;
  }

  .panel {
    position: relative;
    width: 100%;
    border: 0;
  }
}
