import { compileTemplate } from '#infrastructure/templates';

import type { Email } from './mailer';

/** Every value is plain text. */
export interface EmailContent {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  details?: { label: string; value: string; url?: string }[];
  action?: { label: string; url: string };
  footnote: string;
}

const renderHtml = compileTemplate<EmailContent>('email');

/** Renders the HTML and plain-text parts in the layout that all of Paraph's e-mails share. */
export function renderEmail(content: EmailContent): Email {
  return { to: content.to, subject: content.subject, html: renderHtml(content), text: renderText(content) };
}

function renderText({ heading, paragraphs, code, details = [], action, footnote }: EmailContent): string {
  const detailLines = details.map(({ label, value, url }) =>
    url ? `${label}: ${value} (${url})` : `${label}: ${value}`,
  );
  const actionLine = action && `${action.label}: ${action.url}`;
  return [heading, ...paragraphs, code, detailLines.join('\n'), actionLine, footnote].filter(Boolean).join('\n\n');
}
