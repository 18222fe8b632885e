@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url(/dev/inter.woff2);
}
:root {
  color-scheme: light dark;
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  max-width: 1120px;
  margin: auto;
  padding: 32px 16px;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px Inter,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font: 600 32px/38px Inter;
  letter-spacing: -0.8px;
}
h2 {
  margin: 24px 0 12px;
  font: 600 20px/26px Inter;
}
h3 {
  margin-bottom: 8px;
  font: 600 16px/22px Inter;
}
a {
  color: inherit;
}
code,
.code {
  color: var(--text);
  font: inherit;
  font-weight: 600;
  user-select: all;
}
.code {
  font-size: 20px;
}
main,
form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px 24px;
  align-items: start;
}
form {
  gap: 12px;
  margin-top: 8px;
}
.wide {
  grid-column: 1 / -1;
}
nav,
.row,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row {
  justify-content: space-between;
}
.panel {
  padding: 0 16px;
  border-radius: 16px;
  background: var(--panel);
  list-style: none;
}
.panel > li {
  padding: 12px 0;
}
.panel > li + li {
  border-top: 1px solid var(--divider);
}
.inbox {
  max-height: 588px;
  overflow-y: auto;
}
.muted,
label {
  color: var(--textMuted);
}
.error {
  color: var(--danger);
}
.chip {
  padding: 4px 8px;
  border-radius: 12px;
  background: var(--panelPressed);
  font: 500 12px/16px Inter;
  vertical-align: 1px;
}
.chip.open {
  background: var(--warningSurface);
  color: var(--warning);
}
input,
select {
  width: 100%;
  height: 40px;
  margin-top: 4px;
  padding: 0 12px;
  border: 1px solid var(--controlBorder);
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
  font: inherit;
}
button,
.button {
  padding: 10px 16px;
  border: 0;
  border-radius: 20px;
  background: var(--panelPressed);
  color: inherit;
  font: inherit;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}
.primary {
  background: var(--accent);
  color: var(--onAccent);
}
[aria-current='true'] {
  box-shadow: inset 0 0 0 2px var(--accent);
}
@media (width < 760px) {
  main {
    grid-template-columns: 1fr;
  }
}
