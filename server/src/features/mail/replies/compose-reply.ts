import type { MailAddress } from '@paraph/api-schema';
import MailComposer from 'nodemailer/lib/mail-composer';

import { getBodyText } from '../parsing/body-text';
import type { MailContent } from '../parsing/parse-mail';

interface ReplyDraft {
  original: MailContent & { receivedAt: string };
  from: MailAddress;
  to: MailAddress[];
  cc: MailAddress[];
  text: string;
  date: Date;
}

export interface ComposedReply {
  messageId: string;
  recipients: MailAddress[];
  source: Buffer;
}

/** Builds a plain-text reply that quotes `original` and has the threading headers of RFC 5322, section 3.6.4. */
export async function composeReply({ original, text, ...headers }: ReplyDraft): Promise<ComposedReply> {
  const subject = original.subject ?? '';
  const message = new MailComposer({
    ...headers,
    subject: /^re:/i.test(subject) ? subject : `Re: ${subject}`.trim(),
    inReplyTo: original.messageId ?? undefined,
    references: original.messageId ? [...original.references, original.messageId] : original.references,
    text: `${text}\n\n${quoteOriginal(original)}\n`,
    newline: 'windows',
  }).compile();
  return { messageId: message.messageId(), recipients: [...headers.to, ...headers.cc], source: await message.build() };
}

function quoteOriginal({ from, receivedAt, body }: ReplyDraft['original']): string {
  const author = from?.name || from?.address || 'the sender';
  return `On ${new Date(receivedAt).toUTCString()}, ${author} wrote:\n${getBodyText(body).replace(/^/gm, '> ')}`;
}
