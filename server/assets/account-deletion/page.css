/* The server prepends the --color-* variables from the design tokens. */
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
.error:empty {
  display: none !important;
}
body {
  background: var(--color-background);
  color: var(--color-foreground);
  color-scheme: light dark;
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  word-break: keep-all;
}
a {
  color: inherit;
  display: inline-block;
  padding: 12px 0;
}
h1 {
  font-size: 1.75rem;
  margin: 20px 0 4px;
}
h2 {
  font-size: 1.0625rem;
}
header {
  background: linear-gradient(135deg, var(--color-gradient-middle), var(--color-gradient-end));
  border-radius: 0 0 28px 28px;
  color: var(--color-on-gradient);
  padding: 12px 0 28px;
}
nav,
.brand {
  align-items: center;
  display: flex;
  gap: 8px;
  justify-content: space-between;
}
.brand {
  font-size: 1.125rem;
  font-weight: 700;
}
.brand img {
  height: 36px;
  width: 36px;
}
.column {
  margin: 0 auto;
  max-width: 560px;
  padding: 0 20px;
}
.card {
  background: var(--color-surface);
  border: 1px solid var(--color-border);
  border-radius: 16px;
  display: grid;
  gap: 16px;
  margin: 20px 0;
  padding: 20px;
}
.muted {
  color: var(--color-muted);
  font-size: 0.875rem;
}
.error {
  color: var(--color-error);
  font-size: 0.875rem;
}
ol {
  counter-reset: effect;
  display: grid;
  gap: 16px;
  padding: 0;
}
li {
  column-gap: 12px;
  display: grid;
  grid-template-columns: 1.75rem 1fr;
}
li::before {
  background: var(--color-primary-tint);
  border-radius: 50%;
  color: var(--color-on-primary-tint);
  content: counter(effect);
  counter-increment: effect;
  font-size: 0.875rem;
  font-weight: 700;
  grid-row: span 2;
  height: 1.75rem;
  line-height: 1.75rem;
  text-align: center;
}
form {
  display: grid;
  gap: 8px;
}
label {
  font-weight: 600;
}
input:not([type='checkbox']),
button {
  border-radius: 16px;
  font: inherit;
  min-height: 52px;
  padding: 0 16px;
  width: 100%;
}
input {
  background: var(--color-surface);
  border: 1px solid var(--color-border-strong);
  color: inherit;
}
input:focus-visible,
button:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 1px;
}
input[aria-invalid='true'] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}
button {
  background: var(--color-primary);
  border: 0;
  color: var(--color-on-primary);
  cursor: pointer;
  font-weight: 700;
  margin-top: 4px;
}
button:active,
button:disabled {
  opacity: 0.6;
}
button.secondary {
  background: var(--color-primary-tint);
  color: var(--color-on-primary-tint);
}
button.destructive {
  background: var(--color-error-tint);
  color: var(--color-error);
}
.consent {
  align-items: center;
  display: flex;
  font-weight: 400;
  gap: 12px;
  min-height: 48px;
}
.consent input {
  accent-color: var(--color-primary);
  flex: none;
  height: 22px;
  width: 22px;
}
#result {
  gap: 12px;
  outline: 0;
  padding: 32px 20px;
  text-align: center;
}
#result svg {
  background: var(--color-primary-tint);
  border-radius: 50%;
  fill: none;
  margin: 0 auto;
  stroke: var(--color-on-primary-tint);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.75;
  width: 64px;
}
[data-amount] {
  background: var(--color-background);
  border-radius: 12px;
  display: flex;
  gap: 16px;
  justify-content: space-between;
  padding: 12px 16px;
  text-align: left;
}
[data-amount] strong {
  flex: none;
}
footer.column {
  padding-bottom: 32px;
}
