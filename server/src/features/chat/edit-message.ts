import {
  ApiError,
  findMentions,
  type Input,
  isWithinEditWindow,
  type Message,
  MESSAGE_EDIT_WINDOW_HOURS,
} from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { MemberContext } from '#infrastructure/context';
import { buildSearchVector } from '#infrastructure/full-text/search-vector';
import { enqueueJob } from '#infrastructure/jobs/job';

import { getEditMentionTargets, retractAgentAnswersJob } from './agent-mentions';
import { assertHasContent } from './message-draft';
import { retractMessageNotifications } from './message-notifications';
import { assertNotDeleted } from './message-queries';
import { updateLastReply } from './thread-followers';
import { lockVisibleMessage, updateMessage } from './update-message';

const ERASE_CONTENT = sql`
  deleted = true, text = '', search_vector = '', mentions = '[]', reactions = '[]', attachment_ids = '{}',
  voice_duration_sec = NULL, voice_waveform = NULL, pinned_at = NULL`;

export function editMessage(context: MemberContext, { messageId, text }: Input<'editMessage'>): Promise<Message> {
  return context.database.runTransaction(async (transaction) => {
    const { message, conversation, viewers } = await lockVisibleMessage(transaction, context.member.id, messageId);
    assertCanChange(context, message);
    assertNotDeleted(message);
    assertHasContent(text, message.attachments);
    if (text === message.text) return message;

    const mentions = findMentions(text, getEditMentionTargets(message, viewers));
    const assignments = sql`
      text = ${text}, search_vector = ${buildSearchVector(text)},
      mentions = ${JSON.stringify(mentions)}, edited_at = ${context.clock.getCurrentTime()}`;
    return updateMessage(context, transaction, conversation, messageId, assignments);
  });
}

export function deleteMessage(context: MemberContext, { messageId }: Input<'deleteMessage'>): Promise<Message> {
  return context.database.runTransaction(async (transaction) => {
    const { message, conversation } = await lockVisibleMessage(transaction, context.member.id, messageId);
    assertCanChange(context, message);
    if (message.deleted) return message;

    await transaction.executeStatement(sql`DELETE FROM message_attachments WHERE message_id = ${messageId}`);
    const deletedMessage = await updateMessage(context, transaction, conversation, messageId, ERASE_CONTENT);
    if (message.parentId) {
      await updateMessage(context, transaction, conversation, message.parentId, sql`reply_count = reply_count - 1`);
      await updateLastReply(transaction, message.parentId);
    }
    await retractMessageNotifications(context, transaction, deletedMessage);
    await enqueueJob(transaction, retractAgentAnswersJob, { messageId });
    return deletedMessage;
  });
}

function assertCanChange({ member, clock }: MemberContext, message: Message): void {
  if (message.authorId !== member.id) throw new ApiError('forbidden', 'You can only change your own messages.');
  if (!isWithinEditWindow(message, clock.getCurrentTime())) {
    throw new ApiError('conflict', `Messages can only be changed for ${MESSAGE_EDIT_WINDOW_HOURS} hours.`);
  }
}
