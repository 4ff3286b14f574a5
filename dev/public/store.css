:root {
  color-scheme: light dark;
  --accent: light-dark(#6d28d9, #a78bfa);
  --border: light-dark(#c8d0d8, #243049);
}

body {
  margin: 0;
  padding: 24px 16px;
  background: light-dark(#f4f6f8, #070b14);
  color: light-dark(#0c1220, #f4f6f8);
  font:
    16px/1.4 system-ui,
    sans-serif;
}

h1 {
  margin: 0;
  font-size: 20px;
}

p,
dt {
  color: light-dark(#334463, #9aa8bb);
}

dl {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 12px 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: light-dark(#fff, #121a2b);
}

dd {
  margin: 0;
  font-weight: 600;
  text-align: end;
}

button {
  width: 100%;
  min-height: 48px;
  margin-top: 8px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
}

button.primary {
  background: var(--accent);
  color: light-dark(#fff, #070b14);
}

button:active {
  opacity: 0.7;
}
