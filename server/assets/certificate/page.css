/* The server prepends the --color-* variables from the design tokens. */
* {
  box-sizing: border-box;
  margin: 0;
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
header {
  background: linear-gradient(135deg, var(--color-gradient-middle), var(--color-gradient-end));
  border-radius: 0 0 28px 28px;
  color: var(--color-on-gradient);
  padding: 8px 0 24px;
}
nav {
  align-items: center;
  display: flex;
  justify-content: space-between;
}
a {
  color: inherit;
  padding: 12px 0;
}
h1 {
  font-size: 1.375rem;
}
h2 {
  font-size: 1.0625rem;
}
.column {
  margin: 0 auto;
  max-width: 560px;
  padding: 0 20px;
}
main.column {
  display: grid;
  gap: 16px;
  padding-block: 20px 32px;
}
.verdict {
  border-radius: 20px;
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 24px 20px;
  text-align: center;
}
.verdict h2 {
  font-size: 1.375rem;
}
.symbol {
  border: 3px solid;
  border-radius: 50%;
  display: grid;
  font-size: 1.75rem;
  font-weight: 700;
  height: 2em;
  place-items: center;
  width: 2em;
}
.success {
  background: var(--color-success-tint);
  color: var(--color-success);
}
.warning {
  background: var(--color-warning-tint);
  color: var(--color-warning);
}
.error {
  background: var(--color-error-tint);
  color: var(--color-error);
}
.card {
  background: var(--color-surface);
  border: 1px solid var(--color-border);
  border-radius: 16px;
  padding: 2px 16px;
}
.row {
  align-items: baseline;
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  justify-content: space-between;
  padding: 12px 0;
}
.row + .row {
  border-top: 1px solid var(--color-border);
}
dd {
  font-weight: 700;
}
dt,
small {
  color: var(--color-muted);
  display: block;
}
