body {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1200px;
  height: 100dvh;
  margin: 0 auto;
}

h2 {
  font-size: 1.25rem;
}

.page-header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.page-header img {
  display: block;
}

.mailbox {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 340px minmax(0, 1fr);
  gap: 16px;
  min-height: 0;
}

.mailbox .card {
  padding: 0;
  overflow: auto;
}

.email-list a {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  column-gap: 12px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--control);
  color: inherit;
  text-decoration: none;
}

.email-list a > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.email-list span {
  grid-column: span 2;
}

.email-list a:hover {
  background: var(--control);
}

.email-list a[aria-current='true'] {
  background: color-mix(in srgb, var(--primary) 14%, var(--card));
}

.email {
  display: flex;
  flex-direction: column;
}

.email header,
.email details {
  padding: 16px 20px;
}

.email iframe {
  flex: 1;
  min-height: 320px;
  border: solid var(--control);
  border-width: 1px 0;
}

.email summary {
  cursor: pointer;
}

.email pre {
  margin-top: 12px;
  white-space: pre-wrap;
}

.attachment {
  display: inline-block;
  margin: 12px 8px 0 0;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--background);
  font-size: 0.875rem;
  font-weight: 600;
}

@media (max-width: 760px) {
  .mailbox {
    grid-template: 30% minmax(0, 1fr) / minmax(0, 1fr);
  }
}
