:root {
  color-scheme: light dark;
  --background: #f2f2f7;
  --card: #ffffff;
  --control: #e5e5ea;
  --foreground: #11181c;
  --muted: #5f5f66;
  --border: #d1d1d6;
  --primary: #cc4a14;
  --primary-text: #b8400e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --card: #1c1c1e;
    --control: #2c2c2e;
    --foreground: #ffffff;
    --muted: #acacb2;
    --border: #3a3a3c;
    --primary-text: #ff8a5c;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding: 16px;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.2;
}

a {
  color: var(--primary-text);
}

.card {
  padding: 24px;
  border-radius: 20px;
  background: var(--card);
}

.notice {
  display: grid;
  justify-items: center;
  gap: 16px;
  max-width: 440px;
  margin: 12vh auto 0;
  text-align: center;
}

.notice p,
.caption {
  color: var(--muted);
}

.caption {
  font-size: 0.875rem;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 50px;
  padding: 8px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: #ffffff;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  /* The browser's blue highlight would turn the orange fill brown. */
  -webkit-tap-highlight-color: transparent;
}

.button:active {
  opacity: 0.8;
}
