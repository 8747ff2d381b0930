import type { ImapFlow } from 'imapflow';

import type { CurrentMember, ServiceContext } from '#infrastructure/context';

import { createMissingMailError, type MessageReference } from './mail-queries';
import { findStoredMailbox } from './mailbox-queries';
import { INBOX_PATH, runImapSession } from './protocols/imap-session';

/** Has no session, so that a job can read mail on behalf of a member. */
export type MailOwnerContext = ServiceContext & { member: CurrentMember };

/** Runs `work` on the selected inbox. Throws `not_found` if `work` returns false, or `uid` may name another message. */
export async function runMessageSession<TResult>(
  context: MailOwnerContext,
  { uid, uidValidity }: MessageReference,
  work: (client: ImapFlow, uid: string) => Promise<TResult | false>,
): Promise<TResult> {
  const mailbox = await findStoredMailbox(context, context.member.id);
  if (!mailbox) throw createMissingMailError();

  const result = await runImapSession(context.outbound, mailbox.account, async (client) => {
    const inbox = await client.mailboxOpen(INBOX_PATH);
    return Number(inbox.uidValidity) === uidValidity && work(client, String(uid));
  });
  if (result === false) throw createMissingMailError();
  return result;
}
