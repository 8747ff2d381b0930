@font-face {
  font-family: Signature;
  src: url('/signature-font.ttf');
  font-display: swap;
}

form.stack {
  gap: 12px;
}

.button.secondary {
  background: var(--control);
  color: var(--foreground);
}

.button.destructive {
  background: var(--danger-fill);
}

[aria-busy='true'] button {
  cursor: progress;
}

/* Only the submit button of a form has no `type`. */
[aria-busy='true'] button:not([type]) {
  grid-auto-flow: column;
  justify-content: center;
  gap: 10px;
}

[aria-busy='true'] button:not([type])::before {
  content: '';
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  [aria-busy='true'] button::before {
    animation: spin 800ms linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.text-button {
  display: grid;
  flex: none;
  place-items: center;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--primary-text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.text-button:active {
  opacity: 0.6;
}

.error,
.status {
  font-size: 0.875rem;
}

.error {
  color: var(--danger-text);
}

.status {
  color: var(--success-text);
}

/* An empty live region stays in the accessibility tree, so that a later message is announced. */
.error:empty,
.status:empty {
  position: absolute;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

.field :is(input, textarea) {
  width: 100%;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--nested);
  color: var(--foreground);
  font-family: inherit;
  font-size: 1rem;
  resize: vertical;
}

.field input.code {
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}

.field input::file-selector-button {
  display: block;
  width: 100%;
  min-height: 44px;
  margin-bottom: 8px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--control);
}

.segments label {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 38px;
  border-radius: 9px;
  color: var(--muted);
  font-size: 0.9375rem;
  font-weight: 600;
}

.segments input {
  position: absolute;
  width: 100%;
  height: 44px;
  opacity: 0;
  cursor: pointer;
}

.segments label:has(:checked) {
  background: var(--selected);
  color: var(--foreground);
}

.field :focus-visible,
.segments label:has(:focus-visible),
label.pad:focus-within {
  outline: 2px solid var(--primary-text);
}

.pad {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  border: 1px solid var(--border);
  border-radius: 16px;
}

.pad :is(svg, input) {
  z-index: 1;
  width: 100%;
  aspect-ratio: 5 / 2;
}

.pad svg {
  fill: none;
  stroke: var(--ink);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 7;
  cursor: crosshair;
  touch-action: none;
}

.pad input {
  padding: 0 20px;
  border: 0;
  outline: none;
  background: none;
  color: var(--ink);
  font:
    min(2.5rem, 10vw) Signature,
    sans-serif;
  text-align: center;
}

/* Its top border is the signature line. Larger text extends the frame downwards, so the line does not move. */
.pad-hint {
  margin: -28px 20px 6px;
  padding-top: 4px;
  border-top: 1px solid var(--border);
  color: var(--muted);
  font-size: 0.75rem;
  text-align: center;
  user-select: none;
}

.pad .text-button {
  position: absolute;
  z-index: 2;
  top: 0;
  right: 4px;
}

.pad svg:empty ~ .text-button {
  display: none;
}

.consent {
  display: flex;
  gap: 12px;
  min-height: 44px;
  font-size: 0.9375rem;
  cursor: pointer;
}

.consent input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}

.terms {
  margin: -12px 0 0 34px;
  font-size: 0.875rem;
}

.terms summary {
  padding: 12px 0;
  color: var(--primary-text);
  font-weight: 600;
  cursor: pointer;
}

.terms p {
  margin-bottom: 8px;
  color: var(--muted);
}
