import sql from 'sql-template-tag';

import { getMailItem } from '#features/mail/get-mail-item';
import type { MailOwnerContext } from '#features/mail/message-session';
import { getBodyText } from '#features/mail/parsing/body-text';
import { getMemberTimeZone } from '#features/notifications/notification-settings';

import { getReadableFiles } from './message-request';
import type { AgentRequest } from '../agent';

export async function buildMailRequest(context: MailOwnerContext, mailItemId: string): Promise<Required<AgentRequest>> {
  const { database, member } = context;
  const { subject, from, to, receivedAt, body, files } = await getMailItem(context, { mailItemId });
  const { identityKey } = await database.queryRow<{ identityKey: string }>(
    sql`SELECT identity_key FROM mail_items WHERE id = ${mailItemId}`,
  );
  return {
    text: '',
    earlierTexts: [],
    attachments: getReadableFiles({ attachments: files.flatMap(({ attachment }) => attachment ?? []) }),
    timeZone: await getMemberTimeZone(database, member.id),
    sourceMessageIds: [],
    mail: { identityKey, subject, from, to, receivedAt, text: getBodyText(body) },
  };
}
