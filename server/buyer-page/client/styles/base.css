/* Every colour is a variable that the page sets from models/palette.ts. */
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}
html {
  scroll-padding: 76px 0 96px;
  -webkit-text-size-adjust: 100%;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    500 0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
h1,
.total {
  font-size: 1.875rem;
  font-weight: 900;
  line-height: 1.2;
  letter-spacing: -0.5px;
}
h2,
h3 {
  font-size: 1.0625rem;
  font-weight: 800;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 500;
}
ul {
  list-style: none;
}
button,
input,
textarea,
fieldset {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
/* iOS zooms in on a field with smaller text. */
input,
textarea {
  font-size: 1rem;
}
::placeholder {
  color: var(--muted);
}
button {
  cursor: pointer;
  touch-action: manipulation;
}
button:active {
  opacity: 0.7;
}
button[aria-disabled='true'] {
  opacity: 0.45;
  cursor: default;
}
:focus-visible {
  outline: 3px solid var(--ink-primary);
  outline-offset: 2px;
}
.label {
  display: block;
  margin-bottom: 6px;
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.typed {
  white-space: pre-line;
}
.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
}
.button {
  min-height: 56px;
  padding: 0 20px;
  border-radius: 12px;
  background: var(--primaryFill);
  color: var(--onFill);
  font-weight: 700;
}
.badge {
  display: inline-block;
  padding: 1px 6px;
  border-radius: 8px;
  background: var(--tint-primary);
  color: var(--ink-primary);
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
}
.notice p {
  font-size: 0.875rem;
}
.warning {
  background: var(--tint-warning);
}
.warning strong {
  color: var(--ink-warning);
}
.danger {
  background: var(--tint-danger);
  color: var(--ink-danger);
  font-weight: 700;
}
.empty {
  display: grid;
  gap: 10px;
  justify-items: center;
  padding: 32px 24px;
  text-align: center;
}
.empty p {
  max-width: 24rem;
  color: var(--muted);
}
.tile {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 18px;
  background: var(--tint-primary);
  color: var(--ink-primary);
  font-size: 36px;
  font-weight: 900;
}
.tile .icon {
  width: 36px;
  height: 36px;
}
.success {
  background: var(--tint-success);
  color: var(--ink-success);
}
.closed {
  width: min(100% - 32px, 440px);
  margin: 20vh auto 0;
  border-radius: 24px;
}
.closed h1 {
  font-size: 1.375rem;
}
