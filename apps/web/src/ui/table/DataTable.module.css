.container {
  position: relative;
  flex: 1 1 0;
  min-height: 13rem;
  overflow: auto;
  overflow-anchor: none;
  scroll-padding-top: 2.5rem;
}

.container[data-height='content'] {
  flex: none;
  min-height: 0;
  max-height: max(20rem, 100dvh - 17rem);
}

.table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
}

.table :is(th, .row > td) {
  height: 2.5rem;
  padding: 0 var(--space-md);
  overflow: hidden;
  border-bottom: 1px solid var(--color-divider);
  text-align: start;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.table :is(th, .row > td)[data-align='end'] {
  text-align: end;
}

.table th {
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--color-background);
  color: var(--color-text-muted);
  font: var(--font-caption);
  font-weight: 500;
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: 1.75rem;
  padding: 0;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  cursor: pointer;
}

[data-align='end'] > .sortButton {
  flex-direction: row-reverse;
}

.sortButton:hover,
[aria-sort] > .sortButton {
  color: var(--color-text);
}

th:not([aria-sort]) > .sortButton:not(:hover, :focus-visible) > svg {
  opacity: 0.45;
}

.row {
  outline-offset: -2px;
}

.row:focus-visible {
  border-radius: var(--radius-control);
}

.row[data-clickable='true'] {
  cursor: pointer;
}

.row[data-clickable='true']:hover,
.row[aria-selected='true'] {
  --raised-surface: var(--color-panel-pressed);
  background: var(--color-panel);
}

.row.row.row[aria-current='true'] {
  --raised-surface: var(--color-background);
  background: var(--color-panel-pressed);
}

.table tr > .checkboxCell.checkboxCell {
  width: 2.5rem;
  padding: 0;
}

.checkbox {
  display: grid;
  place-items: center;
  height: 100%;
  cursor: pointer;
  user-select: none;
}

.checkbox > * {
  grid-area: 1 / 1;
}

.checkbox > input {
  width: 1.125rem;
  height: 1.125rem;
  margin: 0;
  border: 1.5px solid var(--color-control-border);
  border-radius: 5px;
  appearance: none;
  cursor: inherit;
}

.checkbox > input:is(:checked, :indeterminate) {
  border-color: var(--color-accent);
  background: var(--color-accent);
}

.checkbox:has(:disabled) {
  cursor: not-allowed;
}

.checkbox > input:disabled {
  border-color: var(--color-divider);
  background: var(--color-panel);
}

.checkbox > svg {
  color: var(--color-on-accent);
  pointer-events: none;
}

.footer {
  display: flex;
  justify-content: center;
  padding: var(--space-md);
  color: var(--color-text-muted);
}
