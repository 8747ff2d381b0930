import { generateEmail } from '@paraph/dev/api-actors';
import { FAKE_HOSTS } from '@paraph/dev/fake-hosts';
import type { MailDraft } from '@paraph/dev/mail/mail-provider';
import { startSmtpServer, UNCONFIRMED_DOMAIN } from '@paraph/dev/mail/smtp-server';
import PostalMime from 'postal-mime';
import { describe, expect, it, vi } from 'vitest';

import { OutboundError } from '#infrastructure/outbound/outbound-error';

import { startMailTestServer } from './mail-test-server';

const { server, createMailOwner } = await startMailTestServer();

async function receiveMail(draft: MailDraft = {}) {
  const senderAddress = generateEmail();
  const mailOwner = await createMailOwner({ from: `Jonas <${senderAddress}>`, subject: 'Offer', ...draft });
  const input = { mailItemId: mailOwner.mailItemId, idempotencyKey: 'reply-1', text: 'Agreed.' };
  return { ...mailOwner, senderAddress, input };
}

describe('sendMailReply', () => {
  it('sends the text above the quoted original', async () => {
    const { owner, senderAddress, input } = await receiveMail({ date: new Date('2027-01-04T09:00:00Z') });

    await owner.api.sendMailReply(input);

    expect(server.mailbox.getEmails(senderAddress)).toMatchObject([
      { subject: 'Re: Offer', text: 'Agreed.\n\nOn Mon, 04 Jan 2027 09:00:00 GMT, Jonas wrote:\n> Hello\n' },
    ]);
  });

  it('copies the reply to Sent with its threading headers', async () => {
    const { owner, imapAccount, input } = await receiveMail({
      messageId: '<2@a.example>',
      references: '<1@a.example>',
    });

    await owner.api.sendMailReply(input);
    await server.runJobs();

    expect(await PostalMime.parse(imapAccount.getMessage('Sent', 1, { raw: true }).raw ?? '')).toMatchObject({
      inReplyTo: '<2@a.example>',
      references: '<1@a.example> <2@a.example>',
    });
  });

  it('flags the original as answered', async () => {
    const { owner, imapAccount, input } = await receiveMail();

    await owner.api.sendMailReply(input);
    await server.runJobs();

    expect(imapAccount.getMessage('INBOX', 1).flags).toContain('\\Answered');
  });

  it('sends once for a repeated idempotencyKey', async () => {
    const { owner, senderAddress, input } = await receiveMail();

    await Promise.allSettled([owner.api.sendMailReply(input), owner.api.sendMailReply(input)]);
    await owner.api.sendMailReply(input);

    expect(server.mailbox.getEmails(senderAddress)).toHaveLength(1);
  });

  it('accepts the same idempotencyKey after SMTP has failed', async () => {
    const { owner, senderAddress, input } = await receiveMail();
    await owner.api.getMailItem({ mailItemId: input.mailItemId });
    const error = new OutboundError('unreachable', 'smtp.kestrel.example');
    vi.spyOn(server.services.outbound, 'resolveTarget').mockRejectedValueOnce(error);
    await expect(owner.api.sendMailReply(input)).rejects.toMatchObject({ status: 503 });

    await owner.api.sendMailReply(input);

    expect(server.mailbox.getEmails(senderAddress)).toHaveLength(1);
  });

  it('sends once when the connection closes before the SMTP server confirms the message', async () => {
    const replyTo = `jonas@${UNCONFIRMED_DOMAIN}`;
    const { owner, input } = await receiveMail({ replyTo });

    await expect(owner.api.sendMailReply(input)).rejects.toThrow('it may have been sent');
    await expect(owner.api.sendMailReply(input)).rejects.toThrow('it may have been sent');

    expect(server.mailbox.getEmails(replyTo)).toHaveLength(1);
  });

  it('tries again after the SMTP server has rejected every recipient', async () => {
    const { owner, input } = await receiveMail({ replyTo: 'mira@closed.invalid' });
    await Promise.allSettled([owner.api.sendMailReply(input)]);

    await expect(owner.api.sendMailReply(input)).rejects.toMatchObject({ status: 503 });
  });

  it('reports the failure when the SMTP port accepts no connection', async () => {
    const { owner, input } = await receiveMail();
    await owner.api.getMailItem({ mailItemId: input.mailItemId });
    const closedServer = await startSmtpServer(() => undefined);
    await closedServer.close();
    const { outbound } = server.services;
    const target = await outbound.resolveTarget({ host: FAKE_HOSTS.smtp, port: 587, usesTls: true });
    vi.spyOn(outbound, 'resolveTarget').mockResolvedValueOnce({ ...target, port: closedServer.port });

    await expect(owner.api.sendMailReply(input)).rejects.toMatchObject({ status: 503 });
  });

  it('reports a recipient that the SMTP server rejects', async () => {
    const { owner, input } = await receiveMail({ cc: 'mira@closed.invalid' });

    const reply = await owner.api.sendMailReply({ ...input, isReplyAll: true });

    expect(reply.rejectedAddresses).toEqual(['mira@closed.invalid']);
  });

  it.each([
    [false, ['sales@brandt.example']],
    [true, ['sales@brandt.example', 'mira@brandt.example']],
  ])('selects the recipients for isReplyAll %s', async (isReplyAll, expected) => {
    const { owner, input } = await receiveMail({
      replyTo: 'sales@brandt.example',
      cc: 'mira@brandt.example, Sales@brandt.example',
    });

    const { recipients } = await owner.api.sendMailReply({ ...input, isReplyAll });

    expect(recipients.map(({ address }) => address)).toEqual(expected);
  });

  it('returns 409 for a mail without a sender', async () => {
    const { owner, input } = await receiveMail({ raw: 'Subject: Offer\r\n\r\nHello' });

    await expect(owner.api.sendMailReply(input)).rejects.toMatchObject({ status: 409 });
  });
});
