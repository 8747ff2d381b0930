import type { Configuration } from '@paraph/server/configuration';
import { createSmtpMailer, type Email } from '@paraph/server/infrastructure/mailer/mailer';
import { expect, it, onTestFinished } from 'vitest';

import { Mailbox } from '../../mailbox';
import { buildLoopbackUrl } from '../../network';
import { startMailPage } from '../mail-page';
import { startSmtpServer } from '../smtp-server';

/** Sends one e-mail over SMTP, and returns the address of the page that shows it. */
async function sendEmail(overrides: Partial<Email>): Promise<string> {
  const mailbox = new Mailbox();
  const smtpServer = await startSmtpServer((email) => mailbox.addEmail(email));
  onTestFinished(() => smtpServer.close());
  const mailPage = await startMailPage(mailbox);
  onTestFinished(() => mailPage.close());

  const configuration = { SMTP_URL: buildLoopbackUrl(smtpServer.port, 'smtp'), MAIL_FROM: 'paraph@paraph.example' };
  const email = { to: 'ada@paraph.example', subject: 'Hello', text: 'Hello', html: '<p>Hello</p>', ...overrides };
  await createSmtpMailer(configuration as Configuration).sendEmail(email);
  return buildLoopbackUrl(mailPage.port);
}

it('shows the subject as text', async () => {
  const pageUrl = await sendEmail({ subject: 'Paweł signed <Lease>' });

  const response = await fetch(pageUrl);

  expect(await response.text()).toContain('<h2>Paweł signed &lt;Lease&gt;</h2>');
});

it('serves the bytes of an attachment', async () => {
  const attachment = { filename: 'Lease.pdf', contentType: 'application/pdf', content: Buffer.from([0, 13, 10, 255]) };
  const pageUrl = await sendEmail({ attachments: [attachment] });

  const response = await fetch(`${pageUrl}/emails/0/attachments/0`);

  expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([0, 13, 10, 255]);
});
