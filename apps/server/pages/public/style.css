:root {
  --page: #ffffff;
  --card: #ffffff;
  --field: #ffffff;
  --text: #1a1a1a;
  --quiet: #666666;
  --border: #e0e0e0;
  --accent: #ef7725;
  --on-accent: #1a1a1a;
  --accent-text: #b8500a;
  --good: #047857;
  --warning: #b45309;
  --bad: #dc2626;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #1e1f22;
    --card: #2b2d31;
    --field: #383a40;
    --text: #f2f3f5;
    --quiet: #b5bac1;
    --border: #3f4147;
    --accent-text: #f59a57;
    --good: #4ade80;
    --warning: #f0b232;
    --bad: #ff8a8d;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  max-width: 26rem;
  margin: 0 auto;
  padding: 48px 20px 32px;
}
header {
  margin-bottom: 24px;
  text-align: center;
}
h1 {
  margin: 12px 0 4px;
  font-size: 1.75rem;
  letter-spacing: -0.02em;
}
header p,
.aside,
.hint {
  color: var(--quiet);
}
header p {
  margin: 0;
}
label {
  display: block;
  margin: 16px 0 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
select {
  width: 100%;
  min-height: 50px;
  padding: 0 14px;
  border: 1px solid var(--quiet);
  border-radius: 12px;
  background: var(--field);
  color: inherit;
  font: inherit;
}

input[aria-invalid='true'] {
  border-color: var(--bad);
}

button {
  width: 100%;
  min-height: 56px;
  margin-top: 24px;
  border: 0;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
a {
  display: inline-block;
  padding: 12px 0;
  color: var(--accent-text);
  font-weight: 600;
}
.aside {
  margin: 8px 0 0;
  font-size: 0.9375rem;
  text-align: center;
}
.hint,
.problem {
  margin: 6px 0 0;
  font-size: 0.875rem;
}
.problem,
.alert {
  color: var(--bad);
}
.alert {
  padding: 12px 14px;
  border: 1px solid;
  border-radius: 12px;
  font-weight: 600;
}
