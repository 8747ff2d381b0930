import type { EmptyOutput, Input } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';

import { publishMailChange } from './mail-events';
import { requireMailItem } from './mail-queries';
import { runMessageSession } from './message-session';
import { requireImapResult, SEEN_FLAG } from './protocols/imap-session';

export async function markMailItem(
  context: MemberContext,
  { mailItemId, isRead }: Input<'markMailItem'>,
): Promise<EmptyOutput> {
  const item = await requireMailItem(context, mailItemId);
  await runMessageSession(context, item, async (client, uid) => {
    const isStored = isRead
      ? await client.messageFlagsAdd(uid, [SEEN_FLAG], { uid: true })
      : await client.messageFlagsRemove(uid, [SEEN_FLAG], { uid: true });
    return requireImapResult('STORE', isStored);
  });

  return context.database.runTransaction(async (transaction) => {
    await transaction.executeStatement(sql`UPDATE mail_items SET is_read = ${isRead} WHERE id = ${mailItemId}`);
    publishMailChange(context, transaction, context.member.id);
    return {};
  });
}
