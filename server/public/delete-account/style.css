:root {
  color-scheme: light dark;
  --background: light-dark(#f3f4f6, #0f172a);
  --surface: light-dark(#ffffff, #1e293b);
  --text: light-dark(#111827, #f8fafc);
  --text-secondary: light-dark(#5b6472, #94a3b8);
  --primary: light-dark(#047857, #10b981);
  --danger: light-dark(#b91c1c, #f87171);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding: 48px 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
}

main {
  max-width: 420px;
  margin: auto;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

p {
  margin: 8px 0;
  color: var(--text-secondary);
}

a,
.brand {
  color: var(--primary);
  font-weight: 700;
}

form,
section {
  margin-top: 24px;
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
  outline: none;
}

input,
button {
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  padding: 0 12px;
  border-radius: 12px;
  font: inherit;
}

input {
  border: 1px solid var(--text-secondary);
  background: var(--background);
}

label,
button {
  font-weight: 700;
}

button {
  border: 0;
  background: var(--primary);
  color: var(--background);
  cursor: pointer;
}

button.danger {
  background: var(--danger);
}

button:active,
button:disabled {
  opacity: 0.6;
}

[role='alert'] {
  color: var(--danger);
  font-weight: 600;
}
