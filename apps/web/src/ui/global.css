/* applyDesignTokens() defines the --color, --font, --space and --radius properties. */

*,
*::before,
*::after {
  box-sizing: border-box;
  scrollbar-width: thin;
}

html,
body,
#root {
  height: 100%;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-secondary);
  -webkit-font-smoothing: antialiased;
  overflow-wrap: break-word;
  scrollbar-color: color-mix(in srgb, var(--color-control-border) 60%, transparent) transparent;
}

:where(body, h1, h2, h3, h4, p, dl, dd, ol, ul, figure, fieldset, legend) {
  margin: 0;
  padding: 0;
}

:where(h1, h2, h3, h4, button, input, select, textarea, th) {
  color: inherit;
  font: inherit;
}

:where(ol, ul) {
  list-style: none;
}

:where(fieldset) {
  min-width: 0;
  border: 0;
}

:where(a) {
  color: inherit;
  text-decoration-color: var(--color-control-border);
  text-underline-offset: 3px;
}

:where(a:hover) {
  text-decoration-color: currentColor;
}

:where(svg) {
  flex: none;
}

/* Icons grow with the browser's text size. */
.lucide[width='14'] {
  width: 0.875rem;
  height: 0.875rem;
}

.lucide[width='16'] {
  width: 1rem;
  height: 1rem;
}

.lucide[width='20'] {
  width: 1.25rem;
  height: 1.25rem;
}

.lucide[width='24'] {
  width: 1.5rem;
  height: 1.5rem;
}

:where(:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

:where(h1, h2, main)[tabindex='-1']:focus {
  outline: none;
}

::placeholder {
  color: var(--color-text-muted);
  opacity: 1;
}

[data-tone='neutral'] {
  --tone: var(--color-text-muted);
  --tone-surface: var(--raised-surface, var(--color-panel));
}

[data-tone='positive'] {
  --tone: var(--color-positive);
  --tone-surface: var(--color-positive-surface);
}

[data-tone='warning'] {
  --tone: var(--color-warning);
  --tone-surface: var(--color-warning-surface);
}

[data-tone='danger'] {
  --tone: var(--color-danger);
  --tone-surface: var(--color-danger-surface);
}

.visuallyHidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
  user-select: none;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
