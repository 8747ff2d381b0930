import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { resolvePackagePath } from '@paraph/server/infrastructure/package-files';
import express from 'express';
import Handlebars from 'handlebars';

import type { Mailbox } from '../mailbox';
import { type Listener, startListener } from '../network';

const renderTemplate = Handlebars.compile(readFileSync(new URL('./mail-page.hbs', import.meta.url), 'utf8'));
const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });

/** Serves a page that shows the e-mails in `mailbox`. It listens on loopback only, because they hold sign-in codes. */
export function startMailPage(mailbox: Mailbox, port?: number): Promise<Listener> {
  const app = express();
  app.use('/assets', express.static(resolvePackagePath('assets')));
  app.get('/mail-page.css', (_request, response) => response.sendFile('mail-page.css', { root: import.meta.dirname }));
  app.get('/', (_request, response) => response.send(renderMailPage(mailbox, mailbox.emails.length - 1)));
  app.get('/email-count', (_request, response) => response.json(mailbox.emails.length));

  app.get('/emails/:emailIndex', (request, response) => {
    const emailIndex = Number(request.params.emailIndex);
    if (mailbox.emails[emailIndex]) response.send(renderMailPage(mailbox, emailIndex));
    else response.redirect('/');
  });

  app.get('/emails/:emailIndex/attachments/:attachmentIndex', ({ params }, response) => {
    const attachment = mailbox.emails[Number(params.emailIndex)]?.attachments?.[Number(params.attachmentIndex)];
    if (attachment) response.attachment(attachment.filename).type(attachment.contentType).send(attachment.content);
    else response.sendStatus(404);
  });

  return startListener(createServer(app), port);
}

function renderMailPage(mailbox: Mailbox, selectedIndex: number): string {
  const emails = mailbox.emails.map((email, emailIndex) => ({
    ...email,
    path: `/emails/${emailIndex}`,
    time: timeFormat.format(email.receivedAt),
    isSelected: emailIndex === selectedIndex,
  }));
  return renderTemplate({ emails: emails.toReversed(), selectedEmail: emails[selectedIndex] });
}
