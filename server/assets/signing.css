@import url('signing-form.css');

:root {
  --primary-tint: #fce9df;
  --success-text: #0b6b49;
  --success-tint: #ddf5e9;
  --danger-text: #b42318;
  --danger-tint: #fdecea;
  --danger-fill: #b42318;
  --warning-text: #7a5200;
  --warning-tint: #fdf1cf;
  --nested: #f2f2f7;
  --selected: #ffffff;
  --ink: #14246e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary-tint: #3a1a0d;
    --success-text: #71dba3;
    --success-tint: #203a30;
    --danger-text: #ff9292;
    --danger-tint: #412829;
    --warning-text: #f5c95b;
    --warning-tint: #372c10;
    --nested: #2c2c2e;
    --selected: #48484a;
    --ink: #c9d4ff;
  }
}

[hidden] {
  display: none !important;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.25;
  outline: none;
}

footer {
  padding: 0 8px 16px;
  text-align: center;
}

.muted {
  color: var(--muted);
}

.stack,
.narrow,
.preview,
.signing {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.narrow {
  max-width: 480px;
  margin: 6vh auto 0;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 700;
}

.narrow .brand {
  justify-content: center;
}

.summary {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 8px 0;
  text-align: center;
  text-wrap: balance;
}

.icon {
  width: 55%;
  height: 55%;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 30%;
}

.tile.large {
  width: 68px;
  height: 68px;
}

.banner {
  padding: 12px 16px;
  border-radius: 14px;
}

.primary {
  background: var(--primary-tint);
  color: var(--primary-text);
}

.success {
  background: var(--success-tint);
  color: var(--success-text);
}

.danger {
  background: var(--danger-tint);
  color: var(--danger-text);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning-text);
}

.neutral {
  background: var(--control);
  color: var(--muted);
}

.details {
  padding: 0 16px;
  border-radius: 16px;
  background: var(--nested);
  font-size: 0.9375rem;
}

.details div {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
  padding: 12px 0;
}

.details div + div {
  border-top: 1px solid var(--border);
}

.details dd {
  color: var(--muted);
}

.details code {
  font-size: 0.8125rem;
}

@media (max-width: 479px) {
  .narrow .details div {
    display: block;
    padding: 10px 0;
  }

  .narrow .details dt {
    color: var(--muted);
    font-size: 0.8125rem;
  }

  .narrow .details dd {
    color: inherit;
  }
}

.signers {
  display: grid;
  gap: 16px;
  padding: 0;
}

.signers li,
.file {
  display: flex;
  align-items: center;
  gap: 12px;
}

.signers p,
.file p {
  display: grid;
  flex: 1 1 8em;
}

.file {
  flex-wrap: wrap;
  row-gap: 0;
  padding: 12px 8px 12px 16px;
  border-radius: 16px;
  background: var(--card);
}

.file .text-button {
  margin-left: auto;
}

.signing {
  max-width: 1200px;
  margin: 0 auto;
}

.intro {
  display: grid;
  gap: 8px;
}

.intro .brand {
  margin-bottom: 16px;
}

.intro blockquote {
  margin-top: 4px;
  padding-left: 12px;
  border-left: 3px solid var(--border);
  white-space: pre-line;
}

.sheet {
  position: relative;
}

.sheet img {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 8px;
  background: #ffffff;
  box-shadow: 0 1px 4px rgb(0 0 0 / 14%);
  color: #5f5f66;
}

.sheet figcaption {
  position: absolute;
  right: 8px;
  bottom: 8px;
  padding: 2px 8px;
  border-radius: 8px;
  background: #1c1c1e;
  color: #ffffff;
  font-size: 0.75rem;
  font-weight: 600;
}

.extracted-text {
  white-space: pre-line;
}

.preview audio {
  width: 100%;
  border: 1px solid var(--border);
  border-radius: 28px;
}

/* It floats over the pages and takes no row of its own. */
.continue {
  position: sticky;
  bottom: 16px;
  margin-top: -66px;
  align-self: end;
  box-shadow: 0 4px 16px rgb(0 0 0 / 25%);
}

.invisible {
  visibility: hidden;
}

.panel {
  padding: 20px;
  scroll-margin: 16px;
}

@media (min-width: 900px) {
  .signing {
    grid-template-columns: minmax(0, 1fr) 400px;
    gap: 24px;
    padding: 16px;
  }

  .intro,
  .signing footer {
    grid-column: 1 / -1;
  }

  .panel {
    position: sticky;
    top: 16px;
    align-self: start;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
  }

  .continue {
    display: none;
  }
}
